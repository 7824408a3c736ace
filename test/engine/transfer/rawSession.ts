import { waitForDuration } from '@sidehop/core';

import { formatRequestHead } from '../../support/testClient';
import { createTestNetwork } from '../../support/testNetwork';
import { acceptRequest } from '../../support/transferSteps';

const ONE_FILE = [{ relativePath: 'a.txt', size: 5 }];

/** A receiver, and a client that shares no code with the app's sender. */
export async function startReceiverWithClient() {
  const testNetwork = createTestNetwork();
  const receiver = await testNetwork.startReceiver();
  return { ...testNetwork, receiver, client: testNetwork.createClient(receiver.peer) };
}

export async function openPendingSession(files = ONE_FILE) {
  const setup = await startReceiverWithClient();
  const { body } = await setup.client.prepareFiles(files);
  return { ...setup, sessionId: body.sessionId };
}

export async function openAcceptedSession(files = ONE_FILE) {
  const setup = await openPendingSession(files);
  return { ...setup, pin: await acceptRequest(setup.receiver) };
}

export async function openVerifiedSession(files = ONE_FILE) {
  const setup = await openAcceptedSession(files);
  await setup.client.verifyPin(setup.sessionId, setup.pin);
  const formatUploadHead = (fileId, headers) =>
    formatRequestHead('PUT', `upload?sessionId=${setup.sessionId}&fileId=${fileId}`, headers);
  return { ...setup, formatUploadHead };
}

export function createRefusal(statusCode, error, details = {}) {
  return { statusCode, body: { error, ...details } };
}

export function delayCalls(clock, adapter, methodName, delayMs) {
  const callMethod = adapter[methodName].bind(adapter);
  adapter[methodName] = (...args) =>
    waitForDuration(clock, delayMs).then(() => callMethod(...args));
}
