import { isEndedStatus, MIB, SidehopError } from '@sidehop/core';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { startDevicePair } from '../../support/testNetwork';
import { createWrongPin, selectFiles, SOURCE_PATH } from '../../support/transferSteps';
import { PROPERTY_OPTIONS, TEST_OPTIONS } from './propertyOptions';

/** Longer than the decision timeout and the PIN's lifetime together. */
const SETTLE_TIMEOUT_MS = 8 * 60_000;
const FILES = { 'd/a': 100, 'd/b': 3 * MIB, 'd/c': 0, 'd/d': MIB, 'd/e': 5000, 'd/empty': null };

/** A session moves only forward through these stages. Every ended status comes after them. */
const STAGE_BY_STATUS = { pending: 0, awaitingPin: 1, locked: 1, transferring: 2 };
const getStage = (status) => STAGE_BY_STATUS[status] ?? Infinity;

const getIncomingId = ({ receiver }) => receiver.state.incomingTransfer?.id ?? 'none';
const getOutgoingId = ({ sender }) => sender.state.outgoingTransfer?.id ?? 'none';

const USER_ACTIONS = {
  async sendFiles({ sender, receiver }) {
    await sender.engine.addSources([{ uri: `${SOURCE_PATH}/d`, kind: 'directory', name: 'd' }]);
    await sender.engine.sendFiles(receiver.peer, true);
  },
  async acceptRequest(setup) {
    await setup.receiver.engine.trustSender(getIncomingId(setup));
    setup.pin = await setup.receiver.engine.acceptRequest(getIncomingId(setup));
  },
  submitPin: ({ sender, pin }) => sender.engine.submitPin(pin),
  submitFiveWrongPins: ({ sender, pin }) =>
    Promise.all(Array.from({ length: 5 }, () => sender.engine.submitPin(createWrongPin(pin)))),
  sendRemaining: ({ sender }) => sender.engine.sendRemaining(),
  declineRequest: (setup) => setup.receiver.engine.declineRequest(getIncomingId(setup)),
  cancelOutgoing: (setup) => setup.sender.engine.cancelTransfer(getOutgoingId(setup)),
  cancelIncoming: (setup) => setup.receiver.engine.cancelTransfer(getIncomingId(setup)),
  startReceiving: ({ receiver }) => receiver.engine.startReceiving(),
  stopReceiving: ({ receiver }) => receiver.engine.stopReceiving(),
};

const DISK_FAULTS = {
  fillDisk: ({ receiver }) => (receiver.disk.freeBytes = 0),
  failNextWrite({ receiver }) {
    const error = new SidehopError('write_failed', 'Injected');
    vi.spyOn(receiver.adapters.downloadStorage, 'createPart').mockRejectedValueOnce(error);
  },
  deleteLargeSource: ({ sender }) => sender.disk.deleteEntry(`${SOURCE_PATH}/d/b`),
  deleteSmallSource: ({ sender }) => sender.disk.deleteEntry(`${SOURCE_PATH}/d/e`),
  pauseDisk({ receiver, clock }) {
    receiver.disk.pauseWrites();
    clock.startTimer(7000, () => receiver.disk.resumeWrites());
  },
};

const NETWORK_FAULTS = {
  dropConnections: ({ faults }) => faults.dropConnection(),
  stallConnections: ({ faults }) => faults.stallConnection(),
  stallNetworkBriefly: ({ faults }) => faults.stallNetwork({ durationMs: 7000 }),
  stallNetwork: ({ faults }) => faults.stallNetwork(),
};

const ACTIONS = { ...USER_ACTIONS, ...DISK_FAULTS, ...NETWORK_FAULTS };

/** A transfer's steps with random ones between them. One with `afterBytes` waits for the upload. */
function createStepsArbitrary(actionNames) {
  const stepArbitrary = fc.record({
    actionName: fc.constantFrom(...actionNames),
    afterBytes: fc.option(fc.integer({ min: 1, max: 4 * MIB }), { nil: undefined, freq: 2 }),
    advanceMs: fc.constantFrom(0, 0, 0, 0, 100, 300, 300, 5000, 31_000, 301_000),
  });
  const createSegment = (actionName, maxLength) =>
    fc
      .array(stepArbitrary, { maxLength })
      .map((steps) => [...steps, { actionName, advanceMs: 300 }]);
  return fc
    .tuple(
      createSegment('sendFiles', 0),
      createSegment('acceptRequest', 1),
      createSegment('submitPin', 3),
      fc.array(stepArbitrary, { maxLength: 4 }),
    )
    .map((segments) => segments.flat());
}

function recordStates(device, key) {
  const states = [];
  device.engine.subscribe((changes) => changes[key] && states.push(changes[key]));
  return states;
}

/** Runs `steps`, and then advances the clock until both sides have ended. */
async function runSteps(steps) {
  const setup = { ...(await startDevicePair()), pin: '000000' };
  const { sender, receiver, faults, clock } = setup;
  await selectFiles(sender, FILES);
  const sourceHashes = sender.hashFiles(SOURCE_PATH);
  const stateLists = [
    recordStates(sender, 'outgoingTransfer'),
    recordStates(receiver, 'incomingTransfer'),
  ];
  const rejections = [];
  for (const { actionName, afterBytes, advanceMs } of steps) {
    faults.scheduleFault({ afterBytes }, () =>
      Promise.resolve(setup)
        .then(ACTIONS[actionName])
        .catch((error) => rejections.push(error)),
    );
    await clock.advance(advanceMs);
  }
  const hasEnded = (states) => states.length === 0 || isEndedStatus(states.at(-1).status);
  await clock.advanceUntil(() => stateLists.every(hasEnded), SETTLE_TIMEOUT_MS);
  await Promise.all([sender.shutDown(), receiver.shutDown()]);
  return { ...setup, sourceHashes, stateLists, rejections };
}

function expectForwardTransitions(states) {
  for (const [index, state] of states.entries()) {
    const previous = states[index - 1];
    if (previous?.id !== state.id) continue;
    if (isEndedStatus(previous.status)) expect(getResult(state)).toEqual(getResult(previous));
    expect(getStage(state.status)).toBeGreaterThanOrEqual(getStage(previous.status));
    expect(state.doneCount).toBeGreaterThanOrEqual(previous.doneCount);
  }
}

function getResult({ status, errorCode, doneCount, failedCount, cancelledCount }) {
  return { status, errorCode, doneCount, failedCount, cancelledCount };
}

function countDoneFiles(states) {
  const doneCounts = new Map(states.map(({ id, doneCount }) => [id, doneCount]));
  return [...doneCounts.values()].reduce((sum, doneCount) => sum + doneCount, 0);
}

function expectOnlyDoneFiles({ receiver, sourceHashes, stateLists }) {
  const savedFiles = Object.entries(receiver.hashFiles());
  for (const [path, hash] of savedFiles)
    expect(hash).toBe(sourceHashes[path.replace(/ \(\d\)$/, '')]);
  const [sentCount, receivedCount] = stateLists.map(countDoneFiles);
  expect(savedFiles).toHaveLength(receivedCount);
  expect(sentCount).toBeLessThanOrEqual(receivedCount);
}

function assertProperty(actions, checkRun) {
  const stepsArbitrary = createStepsArbitrary(Object.keys(actions));
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    checkRun(await runSteps(steps)),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

it(
  'ends every session cleanly, whatever the users, the disks and the network do',
  TEST_OPTIONS,
  () =>
    assertProperty(ACTIONS, (run) => {
      expect(run.rejections.filter((error) => !(error instanceof SidehopError))).toEqual([]);
      expect(
        [run.sender, run.receiver].flatMap((device) => device.crashReporter.takeErrors()),
      ).toEqual([]);
      run.stateLists.forEach(expectForwardTransitions);
      expectOnlyDoneFiles(run);
      expect(run.sender.fileSource.openReaderCount).toBe(0);
      expect(run.network.links.size).toBe(0);
    }),
);

it('gives both sides the same result while the network works', TEST_OPTIONS, () =>
  assertProperty({ ...USER_ACTIONS, ...DISK_FAULTS }, ({ stateLists }) => {
    const findFirstResult = (states) =>
      getResult(states.find(({ status }) => isEndedStatus(status)));
    const [outgoing, incoming] = stateLists.map(findFirstResult);
    expect(outgoing).toEqual(incoming);
  }),
);
