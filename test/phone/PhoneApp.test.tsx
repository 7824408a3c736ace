import { phoneWindow } from './native/interfaceFakes';

import { createScriptedEngine } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { GALLERY_SERVICES } from '@sidehop/dev/gallery/platformServices';
import { createOutgoingTransfer } from '@sidehop/dev/gallery/samples/transfers';
import { render } from '@testing-library/react-native';
import { processColor, useColorScheme } from 'react-native';

import { PhoneApp } from '../../mobile/PhoneApp';
import { FakeCrashReporter } from '../support/fakeCrashReporter';
import { advanceTime, updateState } from '../ui/renderApp';

async function renderPhoneApp(state = {}) {
  jest.useFakeTimers();
  phoneWindow.isSplashVisible = true;
  const engine = createScriptedEngine({ state });
  render(
    <PhoneApp
      engine={engine}
      platformServices={GALLERY_SERVICES}
      crashReporter={new FakeCrashReporter()}
    />,
  );
  await advanceTime(0);
  return engine;
}

it.each([
  [{ status: 'loading' }, true],
  [{ status: 'creatingIdentity' }, false],
  [{ status: 'failed', errorCode: 'secret_store_unavailable' }, false],
  [{ status: 'ready' }, false],
])('at start-up %j, shows the splash screen: %s', async (startup, expected) => {
  await renderPhoneApp({ startup });

  expect(phoneWindow.isSplashVisible).toBe(expected);
});

it.each([
  ['light', '#F2F2F7'],
  ['dark', '#000000'],
])('gives the window the %s background', async (colorScheme, color) => {
  useColorScheme.mockReturnValue(colorScheme);

  await renderPhoneApp();

  expect(phoneWindow.backgroundColor).toBe(processColor(color));
});

it('keeps the screen on until the transfer ends', async () => {
  const transfer = createOutgoingTransfer({ status: 'transferring', startedAt: Date.now() });
  const engine = await renderPhoneApp({ outgoingTransfer: transfer });
  expect(phoneWindow.keepAwakeTags.size).toBe(1);

  await updateState(engine, { outgoingTransfer: { ...transfer, status: 'completed' } });

  expect(phoneWindow.keepAwakeTags.size).toBe(0);
});
