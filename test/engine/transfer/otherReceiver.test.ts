import { DEFAULT_PORT } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { startDevicePair } from '../../support/testNetwork';
import { enterPin, selectFiles } from '../../support/transferSteps';

const ACCEPTED = {
  status: 'accepted',
  pinExpiresInMs: 300_000,
  remainingAttemptCount: 5,
  lockoutRemainingMs: 0,
};

const formatSized = (statusCode, text, headerLines = '') =>
  `HTTP/1.1 ${statusCode} X\r\n${headerLines}Content-Length: ${text.length}\r\n\r\n${text}`;

const KEEP_ALIVE = { formatResponse: formatSized, isClosing: false };

/** Takes the place of the app's receiver, and answers each request from `responsesByEndpoint`. */
async function replaceReceiver({ receiver, clock }, framing, responsesByEndpoint) {
  const { transport } = receiver.host;
  const listen = transport.listen.bind(transport);
  let statusResponse = [200, ACCEPTED];

  async function serveRequests(connection) {
    for (let chunks; (chunks = await connection.read());) {
      const [, endpoint] = /\/api\/v1\/(\w+)/.exec(Buffer.concat(chunks).toString());
      if (endpoint === 'verify') statusResponse = responsesByEndpoint.status;
      const [statusCode, body] =
        endpoint === 'status' ? statusResponse : responsesByEndpoint[endpoint];
      const response = framing.formatResponse(statusCode, JSON.stringify(body));
      await connection.write([Buffer.from(response)]);
      if (framing.isClosing) connection.close();
    }
  }

  transport.listen = (options) => listen({ ...options, onConnection: serveRequests });
  await clock.advanceUntilSettled(receiver.engine.restartListener());
}

async function requestSession(framing, responsesByEndpoint) {
  const setup = await startDevicePair();
  const { sender, receiver } = setup;
  await replaceReceiver(setup, framing, {
    info: [200, { ...receiver.peer, v: 1, port: DEFAULT_PORT, fp: receiver.peer.fingerprint }],
    prepare: [202, { sessionId: 'session' }],
    verify: [200, { status: 'transferring' }],
    upload: [200, { status: 'done' }],
    status: [200, { status: 'completed', items: [{ id: '0', status: 'done', receivedBytes: 1 }] }],
    ...responsesByEndpoint,
  });
  await selectFiles(sender, { 'a.txt': 'a' });
  await sender.engine.sendFiles(receiver.peer, true);
  return sender;
}

async function sendToOtherReceiver(framing, responsesByEndpoint) {
  const sender = await requestSession(framing, responsesByEndpoint);
  await enterPin(sender, '123456');
  return sender.waitForOutgoing('ended');
}

describe('the sender, with another implementation of the receiver', () => {
  it.each([
    { title: 'keeps its connections', ...KEEP_ALIVE },
    {
      title: 'closes after each response',
      formatResponse: (statusCode, text) => formatSized(statusCode, text, 'Connection: close\r\n'),
      isClosing: true,
    },
    {
      title: 'ends each body by closing',
      formatResponse: (statusCode, text) => `HTTP/1.0 ${statusCode} X\r\n\r\n${text}`,
      isClosing: true,
    },
    {
      title: 'sends chunked bodies',
      formatResponse: (statusCode, text) =>
        `HTTP/1.1 ${statusCode} X\r\nTransfer-Encoding: chunked\r\n\r\n` +
        `${text.length.toString(16)}\r\n${text}\r\n0\r\n\r\n`,
      isClosing: false,
    },
    {
      title: 'sends interim responses',
      formatResponse: (statusCode, text) =>
        `HTTP/1.1 100 Continue\r\n\r\n${formatSized(statusCode, text)}`,
      isClosing: false,
    },
  ])('completes a transfer to one that $title', async (framing) => {
    expect((await sendToOtherReceiver(framing)).status).toBe('completed');
  });

  it('takes the result of a refused upload from the status', async () => {
    const result = await sendToOtherReceiver(KEEP_ALIVE, {
      upload: [500, { error: 'write_failed' }],
    });
    expect(result).toMatchObject({ status: 'completed', failedCount: 0, errorCode: null });
  });

  it('refuses a sessionId that no URI can hold', async () => {
    const sender = await requestSession(KEEP_ALIVE, { prepare: [202, { sessionId: '\ud800' }] });
    const result = await sender.waitForOutgoing('ended');
    expect(result).toMatchObject({ status: 'failed', errorCode: 'invalid_response' });
  });

  it('follows no redirect', async () => {
    const result = await sendToOtherReceiver(KEEP_ALIVE, { upload: [307, {}] });
    expect(result).toMatchObject({ status: 'failed', errorCode: 'invalid_response' });
  });
});
