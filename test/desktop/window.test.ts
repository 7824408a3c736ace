import { getClient } from '@sentry/react-native';
import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { app, registerDesktopApp, resizeWindow } from './desktopApp';
import { nativeHostFake } from './native/nativeHost';
import { pressControl } from './steps';

function getSheet() {
  return screen.root.find(({ type, props }) => type === 'RCTView' && props.role === 'dialog');
}

registerDesktopApp();

it('does not start Sentry without a DSN', () => {
  expect(getClient()).toBeUndefined();
});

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
