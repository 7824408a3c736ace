import { readFileSync } from 'node:fs';

import { expect } from 'vitest';

import { WAIT_OPTIONS } from './support/deviceScreen';
import { runEarlierTransfer } from './support/earlierTransfer';
import { PNG_BYTES } from './support/files';
import { it } from './support/fixtures';
import { completeTransfer, sendRequest } from './support/steps';

const FILES = { 'tram.png': PNG_BYTES, 'backup.zip': 2000, 'Café menu.pdf': 3000 };

async function showReceivedFiles(preview, receiver, contents) {
  await runEarlierTransfer(preview, contents);
  await receiver.openTab('Received Files');
}

it('receives only the files that stay selected', async ({ sender, receiver }) => {
  await sendRequest(sender, receiver, FILES);

  await receiver.press(/^backup\.zip, /, 'checkbox');
  await receiver.expectText(/2 files selected · 3(\.1)? KB/);
  await completeTransfer(sender, receiver, 2);

  expect(Object.keys(receiver.hashDownloads()).sort()).toEqual(['Café menu.pdf', 'tram.png']);
});

it('skips the files that it already has, on request', async ({ preview, sender, receiver }) => {
  await runEarlierTransfer(preview, { 'old.txt': 'old' });
  const files = await sendRequest(sender, receiver, { 'old.txt': 'old', 'new.txt': 'new' });

  await receiver.press(/^Skip 1 you already have/, 'switch');
  await completeTransfer(sender, receiver, 1);

  expect(receiver.hashDownloads()).toEqual(files.hashes);
});

it('lists received files newest first, and only the zip under Archives', async ({
  preview,
  receiver,
}) => {
  await showReceivedFiles(preview, receiver, FILES);
  await receiver.expectFileRows(['Café menu.pdf', 'backup.zip', 'tram.png']);

  await receiver.press('Archives', 'radio');

  await receiver.expectFileRows(['backup.zip']);
});

it('searches received files, ignoring case and accents', async ({ preview, receiver }) => {
  await showReceivedFiles(preview, receiver, FILES);

  await receiver.press('Search');
  await receiver.typeText('Search received files', 'CAFE');

  await receiver.expectFileRows(['Café menu.pdf']);
});

it('deletes several selected files', async ({ preview, receiver }) => {
  await showReceivedFiles(preview, receiver, FILES);
  await receiver.chooseFromMenu(/^backup\.zip, /, 'Select');
  await receiver.press(/^Café menu\.pdf, /, 'checkbox');

  await receiver.press('Delete');
  await receiver.expectText('Delete 2 files?');
  await receiver.press('Delete');

  await receiver.expectFileRows(['tram.png']);
  expect(Object.keys(receiver.hashDownloads())).toEqual(['tram.png']);
});

it('shows the thumbnail of a received image', async ({ preview, receiver }) => {
  await showReceivedFiles(preview, receiver, { 'tram.png': PNG_BYTES });

  const image = receiver.getByRole('button', /^tram\.png, /).locator('img');

  await expect.poll(() => image.evaluate((element) => element.naturalWidth), WAIT_OPTIONS).toBe(1);
});

it('shares a received file under its own name', async ({ preview, receiver }) => {
  await showReceivedFiles(preview, receiver, { "año's #1 (100%).txt": 'Pack light.' });

  const [download] = await Promise.all([
    receiver.page.waitForEvent('download'),
    receiver.chooseFromMenu(/^año/, 'Share'),
  ]);

  expect(download.suggestedFilename()).toBe("año's #1 (100%).txt");
  expect(readFileSync(await download.path(), 'utf8')).toBe('Pack light.');
});

it.for([
  ['page.html', '<script>window.hasRun = true</script>'],
  [
    'image.svg',
    '<svg xmlns="http://www.w3.org/2000/svg"><script>window.hasRun = true</script></svg>',
  ],
])(
  'opens %s without running its script',
  async ([name, content], { preview, receiver, context, errors }) => {
    await showReceivedFiles(preview, receiver, { [name]: content });

    const [openedPage] = await Promise.all([
      context.waitForEvent('page'),
      receiver.press(new RegExp(`^${name}, `)),
    ]);
    await openedPage.waitForURL(/\/file\?/);

    expect(await openedPage.evaluate('[window.hasRun, window.origin]')).toEqual([
      undefined,
      'null',
    ]);
    expect(errors.splice(0)).toContainEqual(expect.stringContaining('Blocked script execution'));
  },
);
