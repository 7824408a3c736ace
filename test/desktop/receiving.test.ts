import { readFileSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { app, peer, registerDesktopApp } from './desktopApp';
import { nativeHostFake } from './native/nativeHost';
import { pressControl, requestTransfer, transferFile, waitForStatus } from './steps';

const PHOTO_ROW = /^photo\.jpg, /;

function getPhotoPath() {
  return app.files.getPath('downloads/photo.jpg');
}

async function openContextMenu() {
  const eventName = Platform.OS === 'macos' ? 'touchStart' : 'pointerDown';
  const row = await screen.findByRole('button', { name: PHOTO_ROW });
  fireEvent(row, eventName, { nativeEvent: { button: 2, pageX: 300, pageY: 200 } });
}

registerDesktopApp();
beforeAll(() => transferFile(peer, app, 'photo.jpg'));

it('receives a file through the sidecar', async () => {
  await requestTransfer(peer, app, 'report.pdf');

  await pressControl('Accept');
  const pinGroup = await screen.findByLabelText(/^PIN \d/);
  await waitForStatus(peer, 'outgoingTransfer', 'awaitingPin');
  await act(() => peer.engine.submitPin(pinGroup.props.accessibilityLabel.replace(/\D/g, '')));

  expect(await screen.findByText('1 file received')).toBeOnTheScreen();
  expect(readFileSync(app.files.getPath('downloads/report.pdf'), 'utf8')).toBe('abc');
});

it("requests the user's attention once for an incoming request", async () => {
  await requestTransfer(peer, app, 'notes.pdf');

  await pressControl(/^notes\.pdf, /, 'checkbox');
  await screen.findByRole('checkbox', { name: /^notes\.pdf, /, checked: false });

  expect(nativeHostFake.requestAttention).toHaveBeenCalledTimes(1);
});

describe('Received Files', () => {
  beforeEach(() => pressControl(/^Received/, 'tab'));

  it('opens a file with the default app', async () => {
    await pressControl(PHOTO_ROW);

    await waitFor(() => expect(nativeHostFake.openFile).toHaveBeenCalledWith(getPhotoPath()));
  });

  it('shows a file in its directory from the right-click menu', async () => {
    await openContextMenu();

    await pressControl('Show in folder', 'menuitem');

    await waitFor(() => expect(nativeHostFake.revealFile).toHaveBeenCalledWith(getPhotoPath()));
  });

  it('shares a file from the right-click menu', async () => {
    await openContextMenu();

    await pressControl('Share', 'menuitem');

    await waitFor(() => expect(nativeHostFake.shareFiles).toHaveBeenCalledWith([getPhotoPath()]));
  });

  it("shows the system's thumbnail of a photo", async () => {
    const image = await waitFor(() => screen.UNSAFE_getByType(Image));

    expect(nativeHostFake.loadThumbnail).toHaveBeenCalledWith(getPhotoPath(), 132);
    expect(image.props.source.uri).toBe(await nativeHostFake.loadThumbnail.mock.results[0].value);
  });
});
