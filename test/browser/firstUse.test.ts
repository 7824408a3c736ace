import { statSync } from 'node:fs';
import path from 'node:path';

import { expect } from 'vitest';

import { MODIFIED_AT } from '../support/diskFiles';
import { DeviceScreen } from './support/deviceScreen';
import { createFiles } from './support/files';
import { it, openScreen } from './support/fixtures';
import { completeTransfer, RECEIVER_ROW, sendRequest, sendSelection } from './support/steps';

/** Resolves with the screens inside the overview's two frames. Unlike the others, they animate. */
async function openOverview(context, preview) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 1440, height: 940 });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.goto('/');
  return Promise.all(
    preview.devices.map(async (device) => {
      const frameElement = await page.getByTitle(device.label).elementHandle();
      return new DeviceScreen(await frameElement.contentFrame(), device);
    }),
  );
}

async function startReceiving(receiver) {
  await receiver.press('Continue');
  await receiver.openTab('Receive');
  await receiver.press('Ready to receive', 'switch');
  await receiver.expectText('Visible on this network');
}

async function requestThreeFilesAndDirectory(sender, receiver) {
  const files = createFiles({
    'Harbour.mov': 9_000_000,
    'Track #3 100%.mp3': 400_000,
    'año 🙂.txt': 0,
    'Lisbon/tram.pdf': 100_000,
    'Lisbon/Day 2/castle.pdf': 200_000,
  });
  await sender.press(RECEIVER_ROW);
  await sender.pickPaths('Files', files.paths.slice(0, 3));
  await sender.expectText('3 items');
  await sender.pickPaths('Folder', [files.getPath('Lisbon')]);
  await sendSelection(sender, receiver, 5);
  return files;
}

it('sends three files and a folder between two fresh devices, side by side', async ({
  context,
  preview,
}) => {
  const [sender, receiver] = await openOverview(context, preview);
  await startReceiving(receiver);
  await sender.press('Continue');

  const files = await requestThreeFilesAndDirectory(sender, receiver);
  await completeTransfer(sender, receiver, 5);
  await receiver.press('View received files');

  await receiver.expectRole('button', /^Harbour\.mov, /);
  expect(receiver.hashDownloads()).toEqual(files.hashes);
  const receivedPath = path.join(receiver.device.defaultDownloadDirectory, 'Lisbon/tram.pdf');
  expect(statSync(receivedPath).mtimeMs).toBe(MODIFIED_AT);
});

it('starts with no received files and a fingerprint of 64 hex characters', async ({
  context,
  preview,
}) => {
  const screen = await openScreen(context, preview.origin, preview.devices[0]);
  await screen.press('Continue');

  await screen.openTab('Received Files');
  await screen.expectText('Nothing received yet');
  await screen.openTab('Settings');
  expect(await screen.readCode('Fingerprint')).toMatch(/^[0-9a-f]{64}$/);
});

it('lists every path and the total size in the request', async ({ sender, receiver }) => {
  await requestThreeFilesAndDirectory(sender, receiver);

  await receiver.expectText(/9\.7 MB/);
  for (const rowName of [
    /^Harbour\.mov, /,
    /^Track #3 100%\.mp3, /,
    /^año 🙂\.txt, /,
    /^tram\.pdf, Lisbon, /,
    /^castle\.pdf, Lisbon\/Day 2, /,
  ]) {
    await receiver.expectRole('checkbox', rowName);
  }
});

it('shows a 6-digit PIN and its countdown after Accept', async ({ sender, receiver }) => {
  await sendRequest(sender, receiver);

  await receiver.press('Accept');

  expect(await receiver.readCode('PIN')).toMatch(/^\d{6}$/);
  await receiver.expectText(/^Expires in (5:00|4:\d\d)$/);
});

it('stops receiving and shows a banner when Wi-Fi goes off', async ({ context, preview }) => {
  const [, receiver] = await openOverview(context, preview);
  await startReceiving(receiver);

  await receiver.page
    .getByRole('region', { name: 'Android' })
    .getByRole('switch', { name: 'Wi-Fi' })
    .click();

  await receiver.expectText('You left the network');
  expect(receiver.state.receiver).toEqual({ status: 'off', stopReason: 'networkLost' });
});
