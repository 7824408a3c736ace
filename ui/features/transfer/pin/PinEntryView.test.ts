import { rejectWith } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { TRANSFER_STATES } from '@sidehop/dev/gallery/states/transfer';
import { typeText } from '@sidehop/dev/gallery/steps';
import { advanceTime, performSteps, renderApp } from '@sidehop/test/ui/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

it('submits once, when the sixth digit is typed', async () => {
  const { engine } = await renderApp(TRANSFER_STATES['pin-entry']);

  await userEvent.type(screen.getByLabelText('PIN'), '0829077');

  expect(engine.submitPin.mock.calls).toEqual([['082907']]);
});

it.each(['482 907', ' 482-907\n', 'PIN: 482907', '４８２９０７', '٤٨٢٩٠٧'])(
  'reads the PIN from the pasted text %j',
  async (pastedText) => {
    const { engine } = await renderApp(TRANSFER_STATES['pin-entry']);

    await performSteps(typeText('PIN', pastedText));

    expect(engine.submitPin).toHaveBeenCalledWith('482907');
  },
);

it('clears the boxes and plays a haptic after a wrong PIN', async () => {
  const commands = () => ({ submitPin: rejectWith('wrong_pin') });
  const { services } = await renderApp({ ...TRANSFER_STATES['pin-entry'], commands });

  await performSteps(typeText('PIN', '000000'));

  expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
  expect(services.playHaptic).toHaveBeenLastCalledWith('error');
});

it('shows the attempts that are left', async () => {
  await renderApp(TRANSFER_STATES['pin-wrong']);

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 4 attempts left.');
});

it('says why a PIN could not be checked', async () => {
  const commands = () => ({ submitPin: rejectWith('connection_lost') });
  await renderApp({ ...TRANSFER_STATES['pin-entry'], commands });

  await performSteps(typeText('PIN', '482907'));

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
});

it('counts down to the PIN’s expiry', async () => {
  await renderApp(TRANSFER_STATES['pin-entry']);

  await advanceTime(2000);

  expect(screen.getByRole('timer')).toHaveTextContent('Expires in 4:30');
});

it('disables the boxes and shows a timer during a lockout', async () => {
  await renderApp(TRANSFER_STATES['pin-locked']);

  expect(screen.getByLabelText('PIN')).toBeDisabled();
  expect(screen.getByText('0:27')).toBeOnTheScreen();
});
