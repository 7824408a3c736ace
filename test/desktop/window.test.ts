import { getClient } from '@sentry/react-native';
import { act, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { cancelAnimation, makeMutable, withTiming } from 'react-native-reanimated';

import { version } from '../../package.json';
import { app, mountApp, registerDesktopApp, resizeWindow } from './desktopApp';
import { nativeHostFake } from './native/nativeHost';
import { pressControl } from './steps';

function getSheet() {
  return screen.root.find(({ type, props }) => type === 'RCTView' && props.role === 'dialog');
}

registerDesktopApp();

it('does not start Sentry without a DSN', () => {
  expect(getClient()).toBeUndefined();
});

if (Platform.OS === 'windows') {
  it.each([true, false])('skips animations if reduced motion is on: %s', async (isReduced) => {
    const { isReduceMotionEnabled } = NativeModules.AccessibilityInfo;
    isReduceMotionEnabled.mockImplementationOnce((onResult) => onResult(isReduced));
    // In development, Reanimated warns that its setting is overridden.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    screen.unmount();
    mountApp();
    await act(async () => undefined);
    const progress = makeMutable(0);

    progress.set(withTiming(1, { duration: 60_000 }));
    cancelAnimation(progress);

    expect(progress.get() === 1).toBe(isReduced);
  });
}

describe('a sheet', () => {
  beforeEach(() => pressControl('Enter an address'));

  it('is a centered card in a wide window', () => {
    expect(getSheet()).toHaveStyle({ width: 480 });
  });

  it('fills the width after the window becomes narrow', () => {
    resizeWindow(400, 768);

    expect(getSheet()).toHaveStyle({ width: '100%' });
  });
});

describe('Settings', () => {
  beforeEach(() => pressControl('Settings', 'tab'));

  it('shows the version of the root package', () => {
    expect(screen.getByText(version, { exact: false })).toBeOnTheScreen();
  });

  it('copies the fingerprint to the clipboard', async () => {
    await pressControl(/Copy/);

    expect(nativeHostFake.writeClipboard).toHaveBeenCalledWith(app.state.profile.fingerprint);
  });
});
