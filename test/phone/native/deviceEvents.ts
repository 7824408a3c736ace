import { setImmediate } from 'node:timers';

import { DeviceEventEmitter } from 'react-native';

/** Native events reach JavaScript in order, each in a task of its own. */
export function emitDeviceEvent(name: string, body: object) {
  setImmediate(() => DeviceEventEmitter.emit(name, body));
}
