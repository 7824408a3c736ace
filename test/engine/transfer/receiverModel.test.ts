import fc from 'fast-check';
import { expect, it } from 'vitest';

import { acceptRequest, createWrongPin } from '../../support/transferSteps';
import { PROPERTY_OPTIONS, TEST_OPTIONS } from './propertyOptions';
import { openPendingSession } from './rawSession';
import { ReceiverModel } from './receiverModel';

const FILE_IDS = ['0', '1', '2'];

async function expectResponse(response, expected) {
  const { body } = await response;
  expect(body.error ?? body.status).toBe(expected);
}

const STEPS = {
  async acceptRequest(setup, model) {
    if (model.status !== 'pending') return;
    setup.pin = await acceptRequest(setup.receiver);
    model.acceptRequest();
  },
  async declineRequest({ receiver }, model) {
    if (model.status !== 'pending') return;
    await receiver.engine.declineRequest(receiver.state.incomingTransfer.id);
    model.endSession('declined');
  },
  async advanceClock({ clock }, model, { durationMs }) {
    await clock.advance(durationMs);
    model.advance(durationMs);
  },
  async submitWrongPins({ client, sessionId, pin }, model, { attemptCount }) {
    for (let index = 0; index < attemptCount; index += 1) {
      await expectResponse(
        client.verifyPin(sessionId, createWrongPin(pin)),
        model.verifyPin(false),
      );
    }
  },
  submitPin: ({ client, sessionId, pin }, model) =>
    expectResponse(client.verifyPin(sessionId, pin), model.verifyPin(true)),
  getStatus: ({ client, sessionId }, model) =>
    expectResponse(client.getStatus(sessionId), model.getStatus()),
  uploadFile: ({ client, sessionId }, model, { fileId, body }) =>
    expectResponse(
      client.uploadFile(sessionId, fileId, body),
      model.uploadFile(fileId, body.length === 5),
    ),
  cancelSession: ({ client, sessionId }, model) =>
    expectResponse(client.sendRequest('POST', 'cancel', { sessionId }), model.cancelSession()),
};

function createStepOption(name, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) };
}

const stepArbitrary = fc.oneof(
  createStepOption('acceptRequest', 12),
  createStepOption('declineRequest', 1),
  createStepOption('cancelSession', 1),
  createStepOption('getStatus', 4),
  createStepOption('submitPin', 6),
  createStepOption('submitWrongPins', 6, { attemptCount: fc.integer({ min: 1, max: 6 }) }),
  createStepOption('advanceClock', 8, {
    durationMs: fc.constantFrom(1, 14_999, 14_999, 15_000, 30_000, 60_000, 120_000, 299_999),
  }),
  createStepOption('uploadFile', 16, {
    fileId: fc.constantFrom(...FILE_IDS, 'unknown'),
    body: fc.constantFrom('hello', 'hello', 'hello', '', 'too long'),
  }),
);

it('answers any order of requests, decisions and delays as the protocol says', TEST_OPTIONS, () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const files = FILE_IDS.map((relativePath) => ({ relativePath, size: 5 }));
    const setup = { ...(await openPendingSession(files)), pin: '000000' };
    const model = new ReceiverModel(FILE_IDS);
    for (const step of steps) await STEPS[step.name](setup, model, step);
    await STEPS.getStatus(setup, model);
    expect(setup.receiver.listDownloads()).toEqual(model.listFileIds('done'));
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});
