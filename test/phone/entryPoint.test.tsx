import './native/networkFakes';
import { setInterfaces } from './native/fileFakes';
import { phoneWindow } from './native/interfaceFakes';
import { notificationCenter } from './native/notifee';

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState, Platform } from 'react-native';

import { pressWhenUnlocked } from '../ui/pressWhenUnlocked';

// Loading the Sentry SDK starts an interval, which would delay Jest's exit.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

// The real function, observed so that the test can shut the engine down.
jest.mock('@sidehop/core/engine', () => ({
  createEngine: jest.fn(jest.requireActual('@sidehop/core/engine').createEngine),
}));

const WIFI_INTERFACE = { name: 'wlan0', kind: 'wifi', ip: '192.168.1.10', prefixLength: 24 };
const WAIT_OPTIONS = { timeout: 60_000 };

let RootComponent;
let engine;

/** Mounts the root component again, as Android does for a new activity, and passes Welcome. */
async function openApp() {
  render(<RootComponent />);
  await act(() => engine.completeWelcome());
}

async function pressControl(role, name) {
  await pressWhenUnlocked(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

describe('the phone entry point', () => {
  beforeAll(() => {
    // The real engine and real timers update the interface outside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    AppState.currentState = 'active';
    setInterfaces([WIFI_INTERFACE]);
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../../mobile/index');
    const [, getComponent] = registerComponent.mock.lastCall;
    RootComponent = getComponent();
    engine = jest.requireMock('@sidehop/core/engine').createEngine.mock.results[0].value;
  });

  afterAll(() => engine.shutDown());

  it('goes from a fresh install through Welcome to the Send tab', async () => {
    render(<RootComponent />);

    await pressControl('button', 'Continue');

    expect(await screen.findByRole('tab', { name: 'Send' }, WAIT_OPTIONS)).toBeSelected();
  });

  it("shows the system's device name and the app's version in Settings", async () => {
    await openApp();

    await pressControl('tab', 'Settings');

    expect(screen.getByText('Test phone')).toBeOnTheScreen();
    expect(screen.getByText(/1\.2\.3/)).toBeOnTheScreen();
  });

  it("installs quick-crypto as the global `crypto`, which node-forge's generator needs", () => {
    expect(globalThis.crypto).toBe(jest.requireActual('react-native-quick-crypto').default);
  });

  it('copies the fingerprint to the clipboard', async () => {
    await openApp();

    await pressControl('tab', 'Settings');
    await pressControl('button', 'Copy fingerprint');

    expect(phoneWindow.clipboardText).toBe(engine.getState().profile.fingerprint);
  });

  it('turns receive mode on, with a foreground service on Android', async () => {
    await openApp();

    await pressControl('tab', 'Receive');
    await pressControl('switch', 'Ready to receive');

    await waitFor(() => {
      expect(engine.getState().receiver.status).toBe('on');
      expect(notificationCenter.serviceNotificationId !== null).toBe(Platform.OS === 'android');
    }, WAIT_OPTIONS);
  });
});
