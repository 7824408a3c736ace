import { OFFICE_PC } from '@sidehop/dev/gallery/samples/devices';
import { FILE_SELECT_STATES } from '@sidehop/dev/gallery/states/fileSelect';
import { press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp } from '@sidehop/test/ui/renderApp';
import { createKeyboard } from '@sidehop/test/ui/systemEvents';
import { screen } from '@testing-library/react-native';

it('shows the fingerprint as 16 groups of 4 characters', async () => {
  await renderApp(FILE_SELECT_STATES['trust-new']);

  const groups = '74B8 E101 3FCA 92D6 A80C 5E73 D149 B62F 0EA7 C385 916D FB20 48C3 A75E 2B90 D61F';
  expect(screen.getByText(groups)).toBeOnTheScreen();
});

it('sends once the user chooses Trust', async () => {
  const { engine } = await renderApp(FILE_SELECT_STATES['trust-new']);

  await performSteps(press('button', 'Trust'));

  expect(engine.sendFiles.mock.calls).toEqual([[expect.objectContaining(OFFICE_PC), true]]);
});

it('returns to File Select without a request on Cancel', async () => {
  const { engine } = await renderApp(FILE_SELECT_STATES['trust-new']);

  await performSteps(press('button', 'Cancel'));

  expect(engine.sendFiles).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Send 216 files' })).toBeEnabled();
});

it('asks again for a device that the user untrusted', async () => {
  await renderApp(FILE_SELECT_STATES['trust-untrusted']);

  expect(screen.getByText(/^You stopped trusting this device/)).toBeOnTheScreen();
});

describe('a changed identity', () => {
  it('warns with the date of the earlier trust', async () => {
    await renderApp(FILE_SELECT_STATES['trust-changed']);

    expect(screen.getByRole('heading', { name: 'Office PC’s identity changed' })).toBeOnTheScreen();
    expect(screen.getByText(/you trusted on 12 March\./)).toBeOnTheScreen();
  });

  it('is trusted by a deliberate press', async () => {
    const { engine } = await renderApp(FILE_SELECT_STATES['trust-changed']);

    await performSteps(press('button', 'Trust new identity'));

    expect(engine.sendFiles).toHaveBeenCalledWith(expect.objectContaining(OFFICE_PC), true);
  });
});

it.each(['trust-new', 'trust-changed'])('does not trust on Enter in %s', async (stateName) => {
  const { subscribeToKeys, pressKey } = createKeyboard();
  const { engine } = await renderApp({
    ...FILE_SELECT_STATES[stateName],
    services: { subscribeToKeys },
  });

  await pressKey('Enter');

  expect(engine.sendFiles).not.toHaveBeenCalled();
});
