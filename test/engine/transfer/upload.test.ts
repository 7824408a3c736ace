import { MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { createRefusal, delayCalls, openVerifiedSession } from './rawSession';

const DONE = { statusCode: 200, body: { status: 'done' } };
const CHUNKED = { 'Transfer-Encoding': 'chunked' };
const TWO_FILES = [
  { relativePath: 'a.txt', size: 5 },
  { relativePath: 'b.txt', size: 5 },
];

async function startPartialUpload(size, bytes) {
  const setup = await openVerifiedSession([{ relativePath: 'a.txt', size }]);
  const connection = setup.client.openConnection();
  await connection.write(setup.formatUploadHead('0', { 'Content-Length': size }), bytes);
  await setup.receiver.waitForState(
    ({ incomingTransfer }) => incomingTransfer.sentBytes === bytes.length,
  );
  return { ...setup, connection };
}

describe('PUT /upload', () => {
  it('accepts a chunked body', async () => {
    const { client, receiver, formatUploadHead } = await openVerifiedSession();
    const connection = client.openConnection();
    await connection.write(formatUploadHead('0', CHUNKED), '2\r\nhe\r\n3\r\nllo\r\n0\r\n\r\n');
    expect(await connection.readResponse()).toEqual(DONE);
    expect(receiver.disk.readText('/downloads/a.txt')).toBe('hello');
  });

  it('answers Expect with 100 before the body', async () => {
    const { client, formatUploadHead } = await openVerifiedSession();
    const connection = client.openConnection();
    await connection.write(formatUploadHead('0', { 'Content-Length': 5, Expect: '100-continue' }));
    expect((await connection.readResponse()).statusCode).toBe(100);
    await connection.write('hello');
    expect(await connection.readResponse()).toEqual(DONE);
  });

  it('answers pipelined uploads in order, past a refusal', async () => {
    const { client, formatUploadHead } = await openVerifiedSession(TWO_FILES);
    const connection = client.openConnection();
    await connection.write(
      ...['0', 'missing', '1'].map((id) => `${formatUploadHead(id, { 'Content-Length': 5 })}hello`),
    );
    const responses = [
      await connection.readResponse(),
      await connection.readResponse(),
      await connection.readResponse(),
    ];
    expect(responses).toEqual([DONE, createRefusal(404, 'unknown_file'), DONE]);
  });

  it('refuses a second upload of a done file', async () => {
    const { client, sessionId, receiver } = await openVerifiedSession(TWO_FILES);
    await client.uploadFile(sessionId, '0', 'hello');
    expect(await client.uploadFile(sessionId, '0', 'other')).toEqual(
      createRefusal(409, 'invalid_state'),
    );
    expect(receiver.listDownloads()).toEqual(['a.txt']);
  });

  it.each([
    { framing: 'sized', size: 5, bodyLength: 4 },
    { framing: 'sized', size: 5, bodyLength: 6 },
    { framing: 'chunked', size: 5, bodyLength: 4 },
    { framing: 'chunked', size: 5, bodyLength: 6 },
    { framing: 'chunked', size: MIB, bodyLength: MIB - 1 },
    { framing: 'chunked', size: MIB, bodyLength: MIB + 1 },
  ])(
    'fails a $framing body of $bodyLength bytes for a size of $size',
    async ({ framing, size, bodyLength }) => {
      const { client, receiver, formatUploadHead } = await openVerifiedSession([
        { relativePath: 'a.txt', size },
      ]);
      const body = 'x'.repeat(bodyLength);
      const connection = client.openConnection();
      await connection.write(
        framing === 'sized'
          ? formatUploadHead('0', { 'Content-Length': bodyLength }) + body
          : `${formatUploadHead('0', CHUNKED)}${bodyLength.toString(16)}\r\n${body}\r\n0\r\n\r\n`,
      );
      expect(await connection.readResponse()).toEqual(createRefusal(400, 'size_mismatch'));
      expect(await receiver.waitForIncoming('failed')).toMatchObject({
        errorCode: 'size_mismatch',
      });
      expect(receiver.listDownloads()).toEqual([]);
    },
  );

  it('continues with the next file after a failed one', async () => {
    const { client, sessionId } = await openVerifiedSession(TWO_FILES);
    await client.uploadFile(sessionId, '0', 'too long');
    await client.uploadFile(sessionId, '1', 'hello');
    expect((await client.getStatus(sessionId)).body).toEqual({
      status: 'partial',
      items: [
        { id: '0', status: 'failed', receivedBytes: 0, error: 'size_mismatch' },
        { id: '1', status: 'done', receivedBytes: 5 },
      ],
    });
  });
});

describe('a slow disk', () => {
  it('does not time the session out while it reports its free space', async () => {
    const { client, sessionId, receiver, clock } = await openVerifiedSession();
    delayCalls(clock, receiver.adapters.downloadStorage, 'getFreeBytes', 20_000);
    expect(await client.uploadFile(sessionId, '0', 'hello')).toEqual(DONE);
  });

  it('leaves the client its 15 s after a late 100 Continue', async () => {
    const { client, receiver, clock, formatUploadHead } = await openVerifiedSession();
    delayCalls(clock, receiver.adapters.downloadStorage, 'openRoot', 14_000);
    const connection = client.openConnection();
    await connection.write(formatUploadHead('0', { 'Content-Length': 5, Expect: '100-continue' }));
    await connection.readResponse();
    await clock.advance(14_000);
    await connection.write('hello');
    expect(await connection.readResponse()).toEqual(DONE);
  });
});

describe('an interrupted upload', () => {
  it.each([
    { offset: 6, body: 'ghij' },
    { offset: 2, body: 'XXXXghij' },
  ])('continues from offset $offset and discards any overlap', async ({ offset, body }) => {
    const { client, sessionId, receiver } = await startPartialUpload(10, 'abcdef');
    expect(await client.uploadFile(sessionId, '0', body, offset)).toEqual(DONE);
    expect(receiver.disk.readText('/downloads/a.txt')).toBe('abcdefghij');
  });

  it('closes the old connection when it continues', async () => {
    const { client, sessionId, connection, clock } = await startPartialUpload(10, 'abcdef');
    await client.uploadFile(sessionId, '0', 'ghij', 6);
    const continuedAt = clock.getTime();
    expect(await connection.readResponse()).toBeNull();
    expect(clock.getTime()).toBe(continuedAt);
  });

  it('leaves the connection of a parallel upload open when it continues', async () => {
    const { client, sessionId, formatUploadHead } = await openVerifiedSession(TWO_FILES);
    const connections = [client.openConnection(), client.openConnection()];
    for (const [index, connection] of connections.entries()) {
      await connection.write(formatUploadHead(index, { 'Content-Length': 5 }), 'he');
    }
    await client.uploadFile(sessionId, '0', 'llo', 2);
    await connections[1].write('llo');
    expect(await connections[1].readResponse()).toEqual(DONE);
  });

  it('refuses an offset past the received bytes and changes nothing', async () => {
    const { client, sessionId } = await startPartialUpload(10, 'abcdef');
    expect(await client.uploadFile(sessionId, '0', 'hij', 7)).toEqual(
      createRefusal(409, 'offset_mismatch'),
    );
    expect((await client.getStatus(sessionId)).body.items).toEqual([
      { id: '0', status: 'active', receivedBytes: 6 },
    ]);
  });

  it('keeps the bytes of a large file in a .part file', async () => {
    const { receiver } = await startPartialUpload(4 * MIB, new Uint8Array(2 * MIB));
    expect(receiver.listDownloads()).toEqual([expect.stringMatching(/\.part$/)]);
  });

  it('fails 15 s after its last byte, however often the status is read', async () => {
    const { client, sessionId, receiver, clock } = await startPartialUpload(
      4 * MIB,
      new Uint8Array(MIB),
    );
    await clock.advance(14_000);
    expect((await client.getStatus(sessionId)).body.status).toBe('transferring');
    await clock.advance(1000);
    expect((await client.getStatus(sessionId)).body.status).toBe('failed');
    expect(receiver.listDownloads()).toEqual([]);
  });
});
