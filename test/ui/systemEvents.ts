import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

/** A hardware keyboard. Hand `subscribeToKeys` to the app as a platform service. */
export function createKeyboard() {
  const listeners = new Set<(key: string) => void>();
  return {
    subscribeToKeys(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressKey: (key: 'Enter' | 'Escape') =>
      act(async () => [...listeners].forEach((listener) => listener(key))),
  };
}

export async function pressAndroidBackButton() {
  await act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
}

/** The user comes back from another app. React Native's preset makes `addEventListener` a spy. */
export async function returnToApp() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}
