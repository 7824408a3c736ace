import { randomBytes } from 'node:crypto';
import { readFileSync, truncateSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { app, peer, registerDesktopApp } from './desktopApp';
import { dropOnTopmostTarget, emitWindowsDrag } from './drags';
import { hostProcess, nativeHostFake } from './native/nativeHost';
import {
  acceptRequest,
  enterText,
  pressControl,
  pressKey,
  transferFile,
  waitForStatus,
} from './steps';

const SPARSE_FILE_BYTES = 2 ** 31;

function findSendButton(fileCountText) {
  return screen.findByRole('button', { name: `Send ${fileCountText}`, disabled: false });
}

async function pickFile(path) {
  nativeHostFake.pickFiles.mockResolvedValueOnce([{ path, kind: 'file' }]);
  await pressControl(/^Files/);
  await findSendButton('1 file');
}

async function sendFile(path) {
  await pickFile(path);
  await pressControl('Send 1 file');
  await enterText('PIN', await acceptRequest(peer));
}

registerDesktopApp();
beforeAll(() => transferFile(app, peer, 'first-contact.txt'));

beforeEach(async () => {
  await pressControl('Reconnect to Laptop');
  await screen.findByRole('button', { name: /^Files/ });
});

it('sends a picked file through the sidecar', async () => {
  const content = randomBytes(3_000_000);

  await sendFile(app.files.writeFile('Résumé #1 (final).pdf', content));

  expect(await screen.findByText('1 file sent')).toBeOnTheScreen();
  const receivedContent = readFileSync(peer.files.getPath('downloads/Résumé #1 (final).pdf'));
  expect(receivedContent.equals(content)).toBe(true);
});

it('filters the file picker for Photos', async () => {
  await pressControl(/^Photos/);

  await waitFor(() => expect(nativeHostFake.pickFiles).toHaveBeenCalledWith(true));
});

it('pastes text from the clipboard', async () => {
  nativeHostFake.readClipboard.mockResolvedValueOnce('https://example.com');

  await pressControl(/^Text/);
  await pressControl('Paste');

  await waitFor(() =>
    expect(screen.UNSAFE_getAllByProps({ text: 'https://example.com' })).not.toEqual([]),
  );
});

it('sends the selection on Enter', async () => {
  await pickFile(app.files.writeFile('notes.txt', 'abc'));

  pressKey('Enter');

  await waitForStatus(peer, 'incomingTransfer', 'pending');
});

it('closes File Select on Escape', async () => {
  pressKey('Escape');

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Files/ })).toBeNull());
});

it('selects the files of a dropped directory', async () => {
  app.files.writeFile('Trip/a.jpg', 'a');
  app.files.writeFile('Trip/b.jpg', 'b');
  const item = { path: app.files.getPath('Trip'), kind: 'directory' };
  nativeHostFake.readDraggedItems.mockResolvedValueOnce([item]);

  dropOnTopmostTarget();

  expect(await findSendButton('2 files')).toBeOnTheScreen();
});

if (Platform.OS === 'windows') {
  it.each([
    { phase: 'hover', x: 150, y: 150 },
    { phase: 'drop', x: 99, y: 150 },
    { phase: 'drop', x: 200, y: 150 },
    { phase: 'drop', x: 150, y: 99 },
    { phase: 'drop', x: 150, y: 200 },
  ])('reads no files for a $phase at $x, $y', (drag) => {
    emitWindowsDrag(drag);

    expect(nativeHostFake.readDraggedItems).not.toHaveBeenCalled();
  });
}

describe('when the sidecar is killed during an upload', () => {
  let killedSidecar;
  let fingerprint;

  beforeEach(async () => {
    const path = app.files.writeFile('video.mp4', '');
    truncateSync(path, SPARSE_FILE_BYTES);
    killedSidecar = hostProcess.sidecars.at(-1);
    fingerprint = app.state.profile.fingerprint;
    const unsubscribe = app.engine.subscribe(({ outgoingTransfer }) => {
      if (outgoingTransfer?.status === 'transferring') killedSidecar.child.kill('SIGKILL');
    });
    await sendFile(path);
    await waitForStatus(app, 'outgoingTransfer', 'failed');
    unsubscribe();
  });

  it('says that the transfer failed', async () => {
    expect(await screen.findByText('Sidehop stopped unexpectedly')).toBeOnTheScreen();
  });

  it('starts a new sidecar that sends with the same identity', async () => {
    await pressControl('Done');
    await pressControl('Reconnect to Laptop');

    await sendFile(app.files.writeFile('after-restart.txt', 'abc'));

    expect(await screen.findByText('1 file sent')).toBeOnTheScreen();
    expect(hostProcess.sidecars.at(-1)).not.toBe(killedSidecar);
    expect(peer.state.incomingTransfer.peer.fingerprint).toBe(fingerprint);
  });

  it('sets the exit warning for the upload, and clears it afterwards', () => {
    expect(nativeHostFake.setExitWarning.mock.calls).toEqual([
      ['A transfer is still running. Quit Sidehop and stop it?'],
      [''],
    ]);
  });
});
