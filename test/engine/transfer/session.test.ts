import { describe, expect, it } from 'vitest';

import { createWrongPin } from '../../support/transferSteps';
import {
  createRefusal,
  openAcceptedSession,
  openPendingSession,
  openVerifiedSession,
  startReceiverWithClient,
} from './rawSession';

async function submitWrongPins({ client, sessionId, pin }, attemptCount) {
  const responses = [];
  for (let index = 0; index < attemptCount; index += 1) {
    responses.push(await client.verifyPin(sessionId, createWrongPin(pin)));
  }
  return responses;
}

describe('a pending session', () => {
  it('answers its status with 202', async () => {
    const { client, sessionId } = await openPendingSession();
    expect(await client.getStatus(sessionId)).toEqual({
      statusCode: 202,
      body: { status: 'pending' },
    });
  });

  it('refuses a PIN', async () => {
    const { client, sessionId } = await openPendingSession();
    expect(await client.verifyPin(sessionId, '000000')).toEqual(
      createRefusal(409, 'invalid_state'),
    );
  });

  it('is declined after 120 s', async () => {
    const { client, sessionId, clock } = await openPendingSession();
    await clock.advance(120_000);
    expect(await client.getStatus(sessionId)).toEqual(
      createRefusal(403, 'declined', { isTimeout: true }),
    );
  });

  it('answers every request with declined after Decline', async () => {
    const { client, sessionId, receiver } = await openPendingSession();
    await receiver.engine.declineRequest(receiver.state.incomingTransfer.id);
    const responses = [
      await client.getStatus(sessionId),
      await client.verifyPin(sessionId, '000000'),
      await client.uploadFile(sessionId, '0', 'hello'),
    ];
    expect(responses).toEqual(Array(3).fill(createRefusal(403, 'declined')));
  });
});

describe('an accepted session', () => {
  it('reports the time left on the PIN', async () => {
    const { client, sessionId, clock } = await openAcceptedSession();
    await clock.advance(60_000);
    expect((await client.getStatus(sessionId)).body).toEqual({
      status: 'accepted',
      pinExpiresInMs: 240_000,
      remainingAttemptCount: 5,
      lockoutRemainingMs: 0,
    });
  });

  it('refuses an upload and writes nothing', async () => {
    const { client, sessionId, receiver } = await openAcceptedSession();
    expect(await client.uploadFile(sessionId, '0', 'hello')).toEqual(
      createRefusal(403, 'not_verified'),
    );
    expect(receiver.listDownloads()).toEqual([]);
  });

  it('counts down four wrong PINs and locks at the fifth', async () => {
    expect(await submitWrongPins(await openAcceptedSession(), 5)).toEqual([
      ...[4, 3, 2, 1].map((remainingAttemptCount) =>
        createRefusal(401, 'wrong_pin', { remainingAttemptCount }),
      ),
      createRefusal(429, 'locked', { lockoutRemainingMs: 30_000 }),
    ]);
  });

  it('refuses the correct PIN while it is locked', async () => {
    const setup = await openAcceptedSession();
    await submitWrongPins(setup, 5);
    expect((await setup.client.verifyPin(setup.sessionId, setup.pin)).body.error).toBe('locked');
  });

  it('expires during a lockout', async () => {
    const setup = await openAcceptedSession();
    await setup.clock.advance(290_000);
    await submitWrongPins(setup, 5);
    await setup.clock.advance(10_000);
    expect(await setup.client.verifyPin(setup.sessionId, setup.pin)).toEqual(
      createRefusal(410, 'expired'),
    );
  });

  it('expires while the device sleeps', async () => {
    const { client, sessionId, pin, clock } = await openAcceptedSession();
    clock.shiftSystemTime(300_000);
    expect(await client.verifyPin(sessionId, pin)).toEqual(createRefusal(410, 'expired'));
  });

  it('does not count a malformed PIN as an attempt', async () => {
    const { client, sessionId } = await openAcceptedSession();
    expect(await client.verifyPin(sessionId, '12')).toEqual(createRefusal(400, 'invalid_request'));
    expect((await client.getStatus(sessionId)).body.remainingAttemptCount).toBe(5);
  });

  it('keeps the PIN and the sessionId out of the state and the stored records', async () => {
    const { receiver, pin, sessionId } = await openAcceptedSession();
    const text = JSON.stringify(receiver.state) + [...receiver.keyValueStore.items.values()].join();
    expect([`"${pin}"`, sessionId].filter((secret) => text.includes(secret))).toEqual([]);
  });
});

describe('a verified session', () => {
  it('answers a repeated correct PIN the same way', async () => {
    const { client, sessionId, pin } = await openVerifiedSession();
    expect(await client.verifyPin(sessionId, pin)).toEqual({
      statusCode: 200,
      body: { status: 'transferring', skippedFileIds: [] },
    });
  });

  it('outlives the PIN while requests keep arriving between files', async () => {
    const { client, sessionId, clock } = await openVerifiedSession();
    for (let index = 0; index < 31; index += 1) {
      await clock.advance(10_000);
      await client.getStatus(sessionId);
    }
    expect((await client.uploadFile(sessionId, '0', 'hello')).statusCode).toBe(200);
  });

  it('fails after 15 s without a request', async () => {
    const { receiver, clock } = await openVerifiedSession();
    await clock.advance(15_000);
    expect(receiver.state.incomingTransfer).toMatchObject({
      status: 'failed',
      errorCode: 'connection_lost',
    });
  });

  it('reports its items with the refusal after a cancel', async () => {
    const { client, sessionId } = await openVerifiedSession();
    await client.sendRequest('POST', 'cancel', { sessionId });
    const items = [{ id: '0', status: 'cancelled', receivedBytes: 0 }];
    expect(await client.getStatus(sessionId)).toEqual(createRefusal(410, 'cancelled', { items }));
  });

  it.each([
    { elapsedMs: 299_999, expectedStatusCode: 200 },
    { elapsedMs: 300_000, expectedStatusCode: 404 },
  ])(
    'answers with $expectedStatusCode $elapsedMs ms after its end',
    async ({ elapsedMs, expectedStatusCode }) => {
      const { client, sessionId, clock } = await openVerifiedSession();
      await client.uploadFile(sessionId, '0', 'hello');
      await clock.advance(elapsedMs);
      expect((await client.getStatus(sessionId)).statusCode).toBe(expectedStatusCode);
    },
  );
});

describe('a request outside any session', () => {
  it.each([
    ['GET', 'missing', 404, 'not_found'],
    ['POST', 'info', 404, 'not_found'],
    ['GET', 'status?sessionId=unknown', 404, 'unknown_session'],
    ['GET', 'status', 400, 'invalid_request'],
    ['GET', 'status?sessionId=%zz', 400, 'invalid_request'],
  ])('%s %s gets %i %s', async (method, target, statusCode, error) => {
    const { client } = await startReceiverWithClient();
    expect(await client.sendRequest(method, target)).toEqual(createRefusal(statusCode, error));
  });
});
