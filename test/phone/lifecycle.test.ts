import './native/fileFakes';
import {
  notificationCenter,
  pressNotificationAction,
  resetNotificationCenter,
} from './native/notifee';

import { ENGINE_COMMAND_NAMES, systemClock } from '@sidehop/core';
import { createScriptedEngine, rejectWith } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { STUDIO_MACBOOK } from '@sidehop/dev/gallery/samples/devices';
import {
  createIncomingTransfer,
  createOutgoingTransfer,
} from '@sidehop/dev/gallery/samples/transfers';
import { AppState, NativeModules, Platform } from 'react-native';

import { startLifecycle } from '../../mobile/lifecycle/startLifecycle';
import { FakeCrashReporter } from '../support/fakeCrashReporter';
import { phoneSystem, resetPhoneSystem } from './native/sidehopNative';

const HOUR_MS = 3_600_000;
const RECEIVER_ON = { receiver: { status: 'on', ip: '192.168.1.10', port: 48620 } };
const RECEIVER_OFF = { receiver: { status: 'off', stopReason: 'user' } };
const REQUEST = { incomingTransfer: createIncomingTransfer() };

let engine;
let crashReporter;

function createSending(fields = {}) {
  return {
    outgoingTransfer: createOutgoingTransfer({
      status: 'transferring',
      totalBytes: 100,
      ...fields,
    }),
  };
}

async function setEngineState(changes) {
  engine.setState(changes);
  await jest.advanceTimersByTimeAsync(0);
}

async function setAppState(...appStates) {
  for (const appState of appStates) {
    AppState.currentState = appState;
    const [, onChange] = AppState.addEventListener.mock.lastCall;
    onChange(appState);
    await jest.advanceTimersByTimeAsync(0);
  }
}

function getNotification(id) {
  return notificationCenter.notifications.get(id);
}

function getServiceNotification() {
  return getNotification(notificationCenter.serviceNotificationId);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNotificationCenter();
  resetPhoneSystem();
  AppState.currentState = 'active';
  engine = createScriptedEngine({});
  for (const name of ENGINE_COMMAND_NAMES) jest.spyOn(engine, name);
  crashReporter = new FakeCrashReporter();
  startLifecycle(engine, { clock: systemClock, crashReporter });
});

afterEach(() => {
  jest.clearAllTimers();
  expect(crashReporter.takeErrors()).toEqual([]);
});

describe('alerts', () => {
  it('notifies of a request that arrives in the background', async () => {
    await setAppState('background');
    await setEngineState(REQUEST);

    expect(getNotification('receive').title).toBe('Studio MacBook wants to send 216 files');
  });

  it('does not notify of a request that arrived on screen', async () => {
    await setEngineState(REQUEST);
    await setAppState('background');

    expect(getNotification('receive')).toBeUndefined();
  });

  it('removes them on return', async () => {
    await setAppState('background');
    await setEngineState(REQUEST);
    await setAppState('active');

    expect(getNotification('receive')).toBeUndefined();
  });

  it('keeps markup in a device name as text', async () => {
    const peer = { ...STUDIO_MACBOOK, name: '<b>R&D</b>' };
    const expectedName = Platform.select({ android: '&lt;b&gt;R&amp;D&lt;/b&gt;', ios: peer.name });

    await setAppState('background');
    await setEngineState({ incomingTransfer: createIncomingTransfer({ peer }) });

    expect(getNotification('receive').title).toBe(`${expectedName} wants to send 216 files`);
  });

  it('posts none without the permission', async () => {
    notificationCenter.authorizationStatus = 0;

    await setAppState('background');
    await setEngineState(REQUEST);

    expect(getNotification('receive')).toBeUndefined();
  });

  it('reports a native failure', async () => {
    const error = new Error('The notification service is unavailable');
    jest.spyOn(NativeModules.NotifeeApiModule, 'displayNotification').mockRejectedValueOnce(error);

    await setAppState('background');
    await setEngineState(REQUEST);

    expect(crashReporter.takeErrors()).toEqual([error]);
  });
});

it('reads the network again on return', async () => {
  await setAppState('background', 'active');

  expect(engine.refreshNetwork).toHaveBeenCalledTimes(1);
});

function describeAndroid() {
  it('runs a dataSync service in receive mode', async () => {
    await setEngineState(RECEIVER_ON);

    expect(getServiceNotification()).toMatchObject({
      title: 'Ready to receive',
      android: { foregroundServiceTypes: [1], smallIcon: 'ic_notification' },
    });
  });

  it('holds the wake locks while the service runs', async () => {
    await setEngineState(createSending());

    expect(phoneSystem.hasWakeLocks).toBe(true);
  });

  it.each([
    ['receive mode', RECEIVER_ON, RECEIVER_OFF],
    ['a send', createSending(), createSending({ status: 'completed' })],
  ])('releases everything after %s', async (_, start, end) => {
    await setEngineState(start);
    await setAppState('background');
    await setEngineState(end);

    expect(getServiceNotification()).toBeUndefined();
    expect(phoneSystem.hasWakeLocks).toBe(false);
  });

  it("ends the service's headless task, so that timers stop in the background", async () => {
    await setEngineState(RECEIVER_ON);
    phoneSystem.hasHeadlessTask = true;

    await setEngineState(RECEIVER_OFF);

    expect(phoneSystem.hasHeadlessTask).toBe(false);
  });

  it('waits for the foreground before it starts the service', async () => {
    await setAppState('background');
    await setEngineState(RECEIVER_ON);
    expect(getServiceNotification()).toBeUndefined();

    await setAppState('active');
    expect(getServiceNotification()).toBeDefined();
  });

  it('updates the progress once a second', async () => {
    const shownPercents = new Set();
    for (let sentBytes = 0; sentBytes < 30; sentBytes += 1) {
      await setEngineState(createSending({ sentBytes }));
      shownPercents.add(getServiceNotification().android.progress.current);
      await jest.advanceTimersByTimeAsync(100);
    }

    expect([...shownPercents]).toEqual([0, 10, 20]);
  });

  it.each(['active', 'background'])('cancels from the notification while %s', async (appState) => {
    await setEngineState(createSending());

    pressNotificationAction(getServiceNotification(), appState);

    expect(engine.cancelTransfer).toHaveBeenCalledWith('outgoing-transfer');
  });

  it('ignores a Cancel that was meant for an earlier transfer', async () => {
    await setEngineState(createSending());
    const staleNotification = getServiceNotification();
    await setEngineState(createSending({ id: 'next-transfer' }));

    pressNotificationAction(staleNotification, 'background');

    expect(engine.cancelTransfer).not.toHaveBeenCalled();
  });

  it('turns receive mode off from the notification', async () => {
    await setEngineState(RECEIVER_ON);

    pressNotificationAction(getServiceNotification(), 'background');

    expect(engine.stopReceiving).toHaveBeenCalled();
  });

  it.each([
    [34, true],
    [35, false],
  ])('on API level %i, has a service just before six hours: %s', async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    await setEngineState({ ...RECEIVER_ON, ...createSending() });

    await setAppState('background');
    await jest.advanceTimersByTimeAsync(5.9 * HOUR_MS);

    expect(getServiceNotification() !== undefined).toBe(expected);
  });

  it('counts the six hours from the last time on screen', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
    await setEngineState(RECEIVER_ON);

    await setAppState('background');
    await jest.advanceTimersByTimeAsync(5 * HOUR_MS);
    await setAppState('active', 'background');
    await jest.advanceTimersByTimeAsync(5 * HOUR_MS);

    expect(engine.stopReceiving).not.toHaveBeenCalled();
  });
}

function describeIos() {
  it.each([
    ['a send', createSending(), true],
    ['receive mode', RECEIVER_ON, true],
    ['no work', {}, false],
  ])('decides on background time for %s', async (_, changes, expected) => {
    await setEngineState(changes);
    await setAppState('inactive');

    expect(phoneSystem.hasBackgroundTime).toBe(expected);
  });

  it('gives the background time back when the transfer ends', async () => {
    await setEngineState(createSending());
    await setAppState('inactive', 'background');
    await setEngineState(createSending({ status: 'completed' }));

    expect(phoneSystem.hasBackgroundTime).toBe(false);
  });

  it('warns before a running transfer is suspended', async () => {
    await setEngineState(createSending());
    await setAppState('inactive', 'background');
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getNotification('send').title).toBe('Open Sidehop to keep the transfer going');
  });

  it('listens again on return from the background', async () => {
    await setAppState('inactive', 'background', 'inactive', 'active');

    expect(engine.restartListener).toHaveBeenCalledTimes(1);
  });

  it('keeps the listener through a system prompt', async () => {
    await setAppState('inactive', 'active');

    expect(engine.restartListener).not.toHaveBeenCalled();
  });

  it('does not report a failed listen as a crash', async () => {
    engine.restartListener.mockImplementation(rejectWith('listen_failed'));

    await setAppState('background', 'active');

    expect(crashReporter.takeErrors()).toEqual([]);
  });
}

describe('background execution', Platform.select({ android: describeAndroid, ios: describeIos }));
