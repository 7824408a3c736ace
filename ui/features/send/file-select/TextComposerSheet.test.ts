import { MAX_TEXT_BYTES } from '@sidehop/core';
import { createFileSelectState } from '@sidehop/dev/gallery/states/fileSelect';
import { SUMMARY_STATES } from '@sidehop/dev/gallery/states/summary';
import { press, typeText } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp, updateState } from '@sidehop/test/ui/renderApp';
import { screen } from '@testing-library/react-native';

const getField = () => screen.getByLabelText('Note or link');

function composeText(draft, services?) {
  const steps = [press('button', /^Text,/), typeText('Note or link', draft)];
  return renderApp({ ...createFileSelectState([], { steps }), services });
}

it('adds the text unchanged, as a file named after the time', async () => {
  const { engine } = await composeText('  two\nlines ');

  await performSteps(press('button', 'Add'));

  expect(engine.addText).toHaveBeenCalledWith(
    expect.stringMatching(/^Text 2026-03-18 09\.41\.\d\d\.txt$/),
    '  two\nlines ',
  );
});

it('pastes after what was typed', async () => {
  await composeText('See: ', { readClipboard: async () => 'https://example.com' });

  await performSteps(press('button', 'Paste'));

  expect(getField()).toHaveDisplayValue('See: https://example.com');
});

it('accepts exactly 64 KiB', async () => {
  await composeText('a'.repeat(MAX_TEXT_BYTES));

  expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
});

it('measures the limit in bytes, not characters', async () => {
  await composeText('é'.repeat(MAX_TEXT_BYTES / 2 + 1));

  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  expect(screen.getByText(/more than 64 KB/)).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await composeText('Draft');

  await performSteps(press('button', 'Close'), press('button', 'Keep editing'));

  expect(getField()).toHaveDisplayValue('Draft');
});

it('keeps typed text while an incoming transfer takes the screen', async () => {
  const { engine } = await composeText('Draft');
  await updateState(engine, SUMMARY_STATES['summary-received'].state);

  await performSteps(press('button', 'Done'));

  expect(getField()).toHaveDisplayValue('Draft');
});
