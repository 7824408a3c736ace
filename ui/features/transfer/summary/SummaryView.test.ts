import { RIGHT_TO_LEFT_DEVICE } from '@sidehop/dev/gallery/samples/devices';
import { createOutgoingTransfer } from '@sidehop/dev/gallery/samples/transfers';
import { SUMMARY_STATES } from '@sidehop/dev/gallery/states/summary';
import { press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp } from '@sidehop/test/ui/renderApp';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

it.each([
  ['summary-sent', '216 files sent'],
  ['summary-received', '216 files received'],
  ['summary-partial', '214 of 216 files sent'],
  ['summary-failed', 'Changed while sending'],
  ['summary-cancelled', 'Transfer cancelled'],
  ['summary-declined', 'Studio MacBook declined'],
  ['summary-no-answer', 'No answer from Meeting room Wolfgang MacBook M4'],
  ['summary-busy', 'Studio MacBook is busy'],
  ['summary-expired', 'PIN expired'],
  ['summary-identity-mismatch', 'Device identity mismatch'],
  ['summary-unreachable', 'Can’t reach Studio MacBook'],
])('shows and announces %s as "%s"', async (stateName, title) => {
  await renderApp(SUMMARY_STATES[stateName]);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(title),
  );
});

it('counts the done, failed and cancelled files', async () => {
  await renderApp(SUMMARY_STATES['summary-partial']);

  for (const label of ['Done: 214', 'Failed: 2', 'Cancelled: 0']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('gives the reason for each failed file', async () => {
  await renderApp(SUMMARY_STATES['summary-not-enough-storage']);

  expect(screen.getAllByText('Not enough storage')).toHaveLength(2);
});

it('shows the name that a file was saved under', async () => {
  await renderApp(SUMMARY_STATES['summary-received']);

  expect(screen.getByText('Saved as Itinerary (1).pdf')).toBeOnTheScreen();
});

it('displays received text', async () => {
  await renderApp(SUMMARY_STATES['summary-received-text']);

  expect(screen.getByText('https://example.com/taberna')).toBeOnTheScreen();
});

it('plays one haptic on success', async () => {
  const { services } = await renderApp(SUMMARY_STATES['summary-sent']);

  expect(services.playHaptic.mock.calls).toEqual([['success']]);
});

it('waits for the receiver again after Send the remaining', async () => {
  const outgoingTransfer = createOutgoingTransfer({ id: 'second-transfer', fileCount: 2 });
  const commands = ({ setState }) => ({ sendRemaining: () => setState({ outgoingTransfer }) });
  await renderApp({ ...SUMMARY_STATES['summary-partial'], commands });

  await performSteps(press('button', 'Send the remaining 2'));

  expect(screen.getByRole('heading', { name: 'Waiting for Studio MacBook' })).toBeOnTheScreen();
});

it.each(['summary-failed', 'summary-expired'])(
  'offers everything again in %s',
  async (stateName) => {
    const { engine } = await renderApp(SUMMARY_STATES[stateName]);

    await performSteps(press('button', 'Send again'));

    expect(engine.sendRemaining).toHaveBeenCalledTimes(1);
  },
);

it.each(['identity_mismatch', 'engine_unavailable'])(
  'does not offer to send again after %s',
  async (errorCode) => {
    await renderApp({
      state: { outgoingTransfer: createOutgoingTransfer({ status: 'failed', errorCode }) },
    });

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
  },
);

it.each([
  ['Done', 'Send'],
  ['Close', 'Send'],
  ['View received files', 'Received Files'],
])('dismisses the transfer on %s and shows the %s tab', async (label, tabName) => {
  const { engine } = await renderApp(SUMMARY_STATES['summary-received']);

  await performSteps(press('button', label));

  expect(engine.dismissTransfer.mock.calls).toEqual([['incoming-transfer']]);
  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
});

it('leads to a new scan after an identity mismatch', async () => {
  const { engine } = await renderApp(SUMMARY_STATES['summary-identity-mismatch']);
  engine.startScan.mockClear();

  await performSteps(press('button', 'Scan again'));

  expect(engine.startScan).toHaveBeenCalledTimes(1);
});

it('keeps a right-to-left name apart from the size after it', async () => {
  const { outgoingTransfer } = SUMMARY_STATES['summary-sent'].state;
  await renderApp({
    state: { outgoingTransfer: { ...outgoingTransfer, peer: RIGHT_TO_LEFT_DEVICE } },
  });

  expect(
    screen.getByText(`To \u200e${RIGHT_TO_LEFT_DEVICE.name}\u200e · 2.3 GB in 27 s`),
  ).toBeOnTheScreen();
});
