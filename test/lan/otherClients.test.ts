import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { API_PREFIX, MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { formatRequestHead } from '../support/testClient';
import { writeTree } from './support/files';
import { startReceiverWithClient } from './support/testLan';

/** The sources are named by their file IDs. */
async function openSession(sizes) {
  const setup = await startReceiverWithClient();
  const { client, receiver } = setup;
  writeTree(receiver.sourceDirectory, { ...sizes });
  const sessionId = await client.openSession(
    sizes.map((size, index) => ({ relativePath: String(index), size })),
  );
  const uploads = sizes.map((_, index) => {
    const path = receiver.getSourcePath(String(index));
    return {
      path,
      body: readFileSync(path),
      target: `upload?sessionId=${sessionId}&fileId=${index}`,
    };
  });
  return { ...setup, uploads };
}

describe('the receiver', () => {
  it.each(['TLSv1.2', 'TLSv1.3'])(
    'answers pipelined uploads over %s after the client half-closes',
    async (maxVersion) => {
      const { client, receiver, uploads } = await openSession([100, 3 * MIB, 0]);
      const socket = await client.openTlsSocket({ maxVersion });
      for (const { target, body } of uploads) {
        socket.write(formatRequestHead('PUT', target, { 'Content-Length': body.length }));
        socket.write(body);
      }
      const responseText = await text(socket.end());
      expect(responseText.match(/HTTP\/1\.1 \d+/g)).toEqual(Array(3).fill('HTTP/1.1 200'));
      expect(receiver.hashDownloads()).toEqual(receiver.hashSources());
    },
  );

  it('takes parallel chunked uploads that each name offset 0', async () => {
    const { client, receiver, uploads } = await openSession(Array(4).fill(8 * MIB));
    const responses = await Promise.all(
      uploads.map(({ target, body }) =>
        client.sendRequest('PUT', `${target}&offset=0`, body, { 'Transfer-Encoding': 'chunked' }),
      ),
    );
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 200]);
    expect(receiver.hashDownloads()).toEqual(receiver.hashSources());
  });

  it('takes a large upload from curl', async () => {
    const { client, receiver, uploads } = await openSession([8 * MIB]);
    const [{ path, target }] = uploads;
    const url = `https://${receiver.address.ip}:${receiver.address.port}${API_PREFIX}/${target}`;
    await client.host.runCommand('curl', '--fail', '--insecure', '--noproxy', '*', '-T', path, url);
    expect(receiver.hashDownloads()).toEqual(receiver.hashSources());
  });

  it('delivers a refusal to a client that is still writing', async () => {
    const { client, uploads } = await openSession([100]);
    expect(await client.sendRequest('PUT', uploads[0].target, Buffer.alloc(32 * MIB))).toEqual({
      statusCode: 400,
      body: { error: 'size_mismatch' },
    });
  });

  it('refuses TLS 1.1', async () => {
    const { client } = await startReceiverWithClient();
    const options = { minVersion: 'TLSv1.1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' };
    await expect(client.openTlsSocket(options)).rejects.toMatchObject({
      code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION',
    });
  });
});
