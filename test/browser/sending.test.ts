import { mkdirSync, readdirSync } from 'node:fs';

import { SidehopError } from '@sidehop/core';
import { expect, vi } from 'vitest';

import { WAIT_OPTIONS } from './support/deviceScreen';
import { createFiles, PNG_BYTES } from './support/files';
import { it } from './support/fixtures';
import {
  acceptAndEnterPin,
  completeTransfer,
  RECEIVER_ROW,
  sendRequest,
  sendSelection,
} from './support/steps';

async function sendText(sender, receiver, text) {
  await sender.press(RECEIVER_ROW);
  await sender.press(/^Text/);
  await sender.typeText('Note or link', text);
  await sender.press('Add');
  await sendSelection(sender, receiver, 1);
  await completeTransfer(sender, receiver, 1);
}

/** Drags `paths` from outside the browser onto `target`. */
async function dropPaths(target, paths) {
  const { x, y, width, height } = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  const data = { items: [], files: paths, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', {
      type,
      data,
      x: x + width / 2,
      y: y + height / 2,
    });
  }
}

it('sends photos unchanged under their names, and leaves no copy', async ({ sender, receiver }) => {
  const files = createFiles({ 'IMG_0042.PNG': PNG_BYTES, 'IMG_0043.HEIC': 50_000 });
  await sender.press(RECEIVER_ROW);

  await sender.pickPaths('Photos', files.paths);
  await sendSelection(sender, receiver, 2);
  await completeTransfer(sender, receiver, 2);
  await sender.press('Done');

  expect(receiver.hashDownloads()).toEqual(files.hashes);
  await expect
    .poll(() => readdirSync(sender.device.uploadStore.directory), WAIT_OPTIONS)
    .toEqual([]);
});

it('sends a directory that is dropped on a device, with its empty directories', async ({
  sender,
  receiver,
}) => {
  const files = createFiles({ 'site/index.html': 100, 'site/img/logo.bin': 100 });
  mkdirSync(files.getPath('site/logs'));

  await dropPaths(sender.getByRole('button', RECEIVER_ROW), [files.getPath('site')]);
  await sendSelection(sender, receiver, 2);
  await completeTransfer(sender, receiver, 2);

  const listTree = (directory) => readdirSync(directory, { recursive: true }).sort();
  expect(listTree(receiver.device.defaultDownloadDirectory)).toEqual(listTree(files.directory));
});

it('shows received text as plain text, and copies it', async ({ sender, receiver }) => {
  const text = '<b>Gate 12</b> & año 🙂';

  await sendText(sender, receiver, text);

  await receiver.expectText(text);
  await receiver.press('Copy');
  await expect
    .poll(() => receiver.page.evaluate('navigator.clipboard.readText()'), WAIT_OPTIONS)
    .toBe(text);
  expect(Object.keys(receiver.hashDownloads())).toEqual([expect.stringMatching(/^Text .*\.txt$/)]);
});

it('opens a received link', async ({ sender, receiver, context, preview }) => {
  const link = `${preview.origin}/api/devices?from=link`;
  await sendText(sender, receiver, link);

  const [openedPage] = await Promise.all([context.waitForEvent('page'), receiver.press('Open')]);

  await expect.poll(() => openedPage.url(), WAIT_OPTIONS).toBe(link);
});

it('reaches a device by a typed address, and remembers it', async ({ sender, receiver }) => {
  await sender.press('Enter an address');
  await sender.typeText('IP address', ' https://192,168,1,31:48620 ');
  await sender.press('Connect');

  await sender.pickPaths('Files', createFiles({ 'notes.txt': 100 }).paths);
  await sendSelection(sender, receiver, 1);
  await completeTransfer(sender, receiver, 1);
  await sender.press('Done');

  await sender.press('Reconnect to Pixel 9');
  await sender.expectRole('dialog', 'Send to Pixel 9');
});

it('offers only the remaining files after a partial transfer', async ({ sender, receiver }) => {
  // Only a large file is written through `createPart`.
  vi.spyOn(receiver.device.adapters.downloadStorage, 'createPart').mockRejectedValueOnce(
    new SidehopError('write_failed', 'Simulated I/O error.'),
  );
  const files = await sendRequest(sender, receiver, { 'notes.txt': 100, 'film.mkv': 9_000_000 });
  await acceptAndEnterPin(sender, receiver);

  await sender.press('Send the remaining 1');

  await receiver.expectFileRows(['film.mkv'], 'checkbox');
  await completeTransfer(sender, receiver, 1);
  expect(receiver.hashDownloads()).toEqual(files.hashes);
});
