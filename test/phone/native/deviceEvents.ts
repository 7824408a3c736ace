import { setImmediate } from 'node:timers';

import { DeviceEventEmitter } from 'react-native';

let isStopped = false;

/** Native events reach JavaScript in order, each in a task of its own. */
export function emitDeviceEvent(name: string, body: object) {
  setImmediate(() => {
    if (!isStopped) DeviceEventEmitter.emit(name, body);
  });
}

/** Delivers the queued events and drops later ones, which could follow Jest's teardown. */
export async function stopDeviceEvents() {
  await new Promise(setImmediate);
  isStopped = true;
}
