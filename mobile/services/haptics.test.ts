import ExpoHaptics from 'expo-haptics/src/ExpoHaptics';

import { playHaptic } from './haptics';

it.each([
  ['toggle', 'selectionAsync', []],
  ['deviceFound', 'impactAsync', ['light']],
  ['error', 'notificationAsync', ['error']],
  ['success', 'notificationAsync', ['success']],
])('plays %s with the native %s', (kind, methodName, expectedArguments) => {
  playHaptic(kind);

  expect(ExpoHaptics[methodName]).toHaveBeenLastCalledWith(...expectedArguments);
});
