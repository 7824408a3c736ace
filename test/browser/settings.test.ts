import { expect } from 'vitest';

import { hashFiles } from '../support/diskFiles';
import { runEarlierTransfer } from './support/earlierTransfer';
import { createFiles } from './support/files';
import { it, openScreen } from './support/fixtures';
import { completeTransfer, sendRequest } from './support/steps';

/** Restarts the engines on their saved data, and resolves with the device's Settings tab. */
async function restartDevice(screen, launchPreview) {
  await Promise.all(
    screen.page
      .context()
      .pages()
      .map((page) => page.close()),
  );
  const { origin, devices } = await launchPreview();
  const device = devices.find(({ id }) => id === screen.device.id);
  const restartedScreen = await openScreen(screen.page.context(), origin, device);
  await restartedScreen.openTab('Settings');
  return restartedScreen;
}

async function chooseDownloadDirectory(screen, name) {
  const directory = createFiles({}).getPath(name);
  screen.page.once('dialog', (dialog) => dialog.accept(directory));
  await screen.press(/^Download folder, /);
  await screen.press('Choose another folder');
  await screen.expectText(name);
  await screen.press('Close');
  return directory;
}

it('keeps the settings across a restart', async ({ sender, launchPreview }) => {
  await sender.openTab('Settings');
  await sender.press('Travel iPhone, Device name');
  await sender.typeText('Name', 'Kitchen <iPad> 🍋');
  await sender.press('Save');
  await sender.press('Scan duration, 25 s');
  await sender.press('Longer');
  await sender.press('Done');
  await chooseDownloadDirectory(sender, 'Inbox');

  const screen = await restartDevice(sender, launchPreview);

  await screen.expectRole('button', 'Kitchen <iPad> 🍋, Device name');
  await screen.expectRole('button', 'Scan duration, 30 s');
  await screen.expectRole('button', 'Download folder, Inbox');
});

it('keeps the identity, saved devices and history across a restart', async ({
  preview,
  receiver,
  launchPreview,
}) => {
  const { fingerprint } = receiver.state.profile;
  await runEarlierTransfer(preview, { 'notes.txt': 100 });

  const screen = await restartDevice(receiver, launchPreview);

  expect(await screen.readCode('Fingerprint')).toBe(fingerprint);
  await screen.expectRole('button', /^Travel iPhone, .*Trusted/);
  await screen.openTab('Received Files');
  await screen.expectFileRows(['notes.txt']);
});

it('saves files to the chosen download directory', async ({ sender, receiver }) => {
  await receiver.openTab('Settings');
  const directory = await chooseDownloadDirectory(receiver, 'Inbox');

  const files = await sendRequest(sender, receiver);
  await completeTransfer(sender, receiver, 1);

  expect(hashFiles(directory)).toEqual(files.hashes);
});

it('closes a sheet on Escape while its text field has the focus', async ({ sender }) => {
  await sender.openTab('Settings');
  await sender.press('Travel iPhone, Device name');

  await sender.getByRole('textbox', 'Name').press('Escape');

  await sender.expectRole('button', 'Travel iPhone, Device name');
});
