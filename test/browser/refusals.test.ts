import { setTimeout } from 'node:timers/promises';

import { PIN_LIFETIME_MS } from '@sidehop/core';
import { expect, vi } from 'vitest';

import { createWrongPin } from '../support/transferSteps';
import { it } from './support/fixtures';
import { acceptAndEnterPin, sendRequest } from './support/steps';

async function showPin(sender, receiver) {
  await sendRequest(sender, receiver);
  await receiver.press('Accept');
  return receiver.readCode('PIN');
}

/** Starts a transfer that would take a quarter of an hour, because its source is slow to read. */
async function startSlowTransfer(sender, receiver) {
  const { fileSource } = sender.device.adapters;
  const { openFile } = fileSource;
  vi.spyOn(fileSource, 'openFile').mockImplementation(async (uri, offset) => {
    const reader = await openFile(uri, offset);
    return {
      ...reader,
      read: (buffer) => setTimeout(100).then(() => reader.read(buffer.subarray(0, 1000))),
    };
  });
  await sendRequest(sender, receiver, { 'film.mkv': 9_000_000 });
  await acceptAndEnterPin(sender, receiver);
  await sender.expectRole('progressbar', 'Overall progress');
  await receiver.expectRole('progressbar', 'Overall progress');
}

async function cancelTransfer(screen) {
  await screen.press('Cancel');
  await screen.press('Cancel transfer');
  await screen.expectText('You cancelled the transfer.');
}

it('tells the sender that its request was declined', async ({ sender, receiver }) => {
  await sendRequest(sender, receiver);

  await receiver.press('Decline');

  await sender.expectText('Pixel 9 declined');
  expect(receiver.hashDownloads()).toEqual({});
});

it('counts a wrong PIN on both screens, then takes the correct one', async ({
  sender,
  receiver,
}) => {
  const pin = await showPin(sender, receiver);

  await sender.typeText('PIN', createWrongPin(pin));
  await sender.expectText('Wrong PIN. 4 attempts left.');
  await receiver.expectText('Wrong PIN entered. 4 attempts left.');

  await sender.typeText('PIN', pin);
  await sender.expectText('1 file sent');
});

it('disables the PIN boxes and shows a timer after five wrong PINs', async ({
  sender,
  receiver,
}) => {
  const wrongPin = createWrongPin(await showPin(sender, receiver));
  for (const attemptText of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await sender.typeText('PIN', wrongPin);
    await sender.expectText(`Wrong PIN. ${attemptText} left.`);
  }

  await sender.typeText('PIN', wrongPin);

  const lockoutTimer = sender.getByRole('timer').filter({ hasText: 'Try again in' });
  expect(await lockoutTimer.innerText()).toMatch(/0:[0-3]\d$/);
  expect(await sender.getByRole('textbox', 'PIN').isEditable()).toBe(false);
  await receiver.expectText(/^Next try in 0:[0-3]\d$/);
});

it('says on both screens that the PIN expired', async ({ sender, receiver }) => {
  const startTimer = vi.spyOn(receiver.device.adapters.clock, 'startTimer');
  await showPin(sender, receiver);
  const [, expirePin] = startTimer.mock.calls.find(([delayMs]) => delayMs === PIN_LIFETIME_MS);

  expirePin();

  await sender.expectText('PIN expired');
  await receiver.expectText('PIN expired');
});

it('fails a running transfer, leaving no .part file, when the sender loses Wi-Fi', async ({
  sender,
  receiver,
}) => {
  await startSlowTransfer(sender, receiver);

  sender.device.loopbackHost.host.leaveNetwork();

  await receiver.expectRole('heading', 'Connection lost');
  expect(receiver.hashDownloads()).toEqual({});
});

it('stops a running transfer when the sender cancels', async ({ sender, receiver }) => {
  await startSlowTransfer(sender, receiver);

  await cancelTransfer(sender);

  await receiver.expectText('Travel iPhone cancelled the transfer.');
  expect(receiver.hashDownloads()).toEqual({});
});

it('stops a running transfer when the receiver cancels', async ({ sender, receiver }) => {
  await startSlowTransfer(sender, receiver);

  await cancelTransfer(receiver);

  await sender.expectText('Pixel 9 cancelled the transfer.');
  expect(receiver.hashDownloads()).toEqual({});
});
