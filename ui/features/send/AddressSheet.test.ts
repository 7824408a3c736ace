import { rejectWith } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { OFFICE_PC } from '@sidehop/dev/gallery/samples/devices';
import { SEND_STATES } from '@sidehop/dev/gallery/states/send';
import { press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp } from '@sidehop/test/ui/renderApp';
import { act, screen } from '@testing-library/react-native';

async function submitAddress(probeAddress) {
  const app = await renderApp({
    ...SEND_STATES['enter-address'],
    commands: () => ({ probeAddress }),
  });
  await performSteps(press('button', 'Connect'));
  return app;
}

it('opens File Select for the device at the typed address', async () => {
  const { engine } = await submitAddress(() => OFFICE_PC);

  expect(engine.probeAddress.mock.calls).toEqual([['10.20.3.9']]);
  expect(screen.getByLabelText('Send to Office PC')).toBeOnTheScreen();
});

it.each([
  ['invalid_address', /^That isn’t a local IP address/],
  ['unreachable', /^Can’t reach the device/],
])('explains %s and keeps the typed address', async (errorCode, expected) => {
  await submitAddress(rejectWith(errorCode));

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('IP address')).toHaveDisplayValue('10.20.3.9');
});

it('ignores an answer that arrives after the sheet was closed', async () => {
  let resolveProbe;
  await submitAddress(() => new Promise((resolve) => (resolveProbe = resolve)));
  await performSteps(press('button', 'Close'), press('button', 'Discard'));

  await act(async () => resolveProbe(OFFICE_PC));

  expect(screen.queryByLabelText('Send to Office PC')).toBeNull();
});
