import { expect } from 'vitest';

import { WAIT_OPTIONS } from './support/deviceScreen';
import { runEarlierTransfer } from './support/earlierTransfer';
import { it } from './support/fixtures';
import { completeTransfer, selectFiles } from './support/steps';

it("shows the receiver's fingerprint on first contact", async ({ sender, receiver }) => {
  await selectFiles(sender, { 'notes.txt': 100 });

  await sender.press('Send 1 file');

  await sender.expectText('Trust Pixel 9?');
  expect(await sender.readCode('Fingerprint')).toBe(receiver.state.profile.fingerprint);
});

it("lets the receiver compare the sender's fingerprint with the sender's screen", async ({
  sender,
  receiver,
}) => {
  await selectFiles(sender, { 'notes.txt': 100 });
  await sender.press('Send 1 file');

  await sender.press('Trust');

  await sender.expectText('Waiting for Pixel 9');
  await receiver.expectText('Trust Travel iPhone?');
  expect(await sender.readCode('Fingerprint')).toBe(await receiver.readCode('Fingerprint'));
});

it('sends no request when Trust is cancelled', async ({ sender, receiver }) => {
  await selectFiles(sender, { 'notes.txt': 100 });
  await sender.press('Send 1 file');

  await sender.press('Cancel');

  await sender.expectRole('button', 'Send 1 file');
  expect(sender.state).toMatchObject({ outgoingTransfer: null, knownDevices: [] });
  expect(receiver.state.incomingTransfer).toBeNull();
});

it('warns of a changed identity, and sends once it is trusted', async ({
  preview,
  sender,
  receiver,
}) => {
  await runEarlierTransfer(preview, { 'first.txt': 100 });
  await receiver.openTab('Settings');
  const oldFingerprint = await receiver.readCode('Fingerprint');
  await receiver.press('Regenerate identity');
  await receiver.press('Regenerate');
  await expect.poll(() => receiver.readCode('Fingerprint'), WAIT_OPTIONS).not.toBe(oldFingerprint);
  await sender.device.engine.startScan();

  await selectFiles(sender, { 'second.txt': 100 });
  await sender.press('Send 1 file');

  await sender.expectText('Pixel 9’s identity changed');
  expect(await sender.readCode('Fingerprint')).toBe(receiver.state.profile.fingerprint);
  await sender.press('Trust new identity');
  await completeTransfer(sender, receiver, 1);
});
