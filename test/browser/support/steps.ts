import type { DeviceScreen } from './deviceScreen';
import { createFiles, type FileContents } from './files';

export const RECEIVER_ROW = /^Pixel 9, /;

function formatFileCount(fileCount: number): string {
  return fileCount === 1 ? '1 file' : `${fileCount} files`;
}

/** Opens File Select for the receiver, and picks new files with `contents`. */
export async function selectFiles(sender: DeviceScreen, contents: FileContents) {
  const files = createFiles(contents);
  await sender.press(RECEIVER_ROW);
  await sender.pickPaths('Files', files.paths);
  return files;
}

/** Presses Send, and chooses Trust on both devices if they have not met. */
export async function sendSelection(
  sender: DeviceScreen,
  receiver: DeviceScreen,
  fileCount: number,
) {
  const isFirstContact = receiver.state.knownDevices.length === 0;
  await sender.press(`Send ${formatFileCount(fileCount)}`);
  if (!isFirstContact) return;
  await sender.press('Trust');
  await receiver.press('Trust');
}

/** Ends with Incoming Request on the receiver's screen. */
export async function sendRequest(
  sender: DeviceScreen,
  receiver: DeviceScreen,
  contents: FileContents = { 'notes.txt': 100 },
) {
  const files = await selectFiles(sender, contents);
  await sendSelection(sender, receiver, files.paths.length);
  return files;
}

export async function acceptAndEnterPin(sender: DeviceScreen, receiver: DeviceScreen) {
  await receiver.press('Accept');
  await sender.typeText('PIN', await receiver.readCode('PIN'));
}

/** Accepts the request, enters the PIN, and waits for both summaries. */
export async function completeTransfer(
  sender: DeviceScreen,
  receiver: DeviceScreen,
  fileCount: number,
) {
  await acceptAndEnterPin(sender, receiver);
  await sender.expectText(`${formatFileCount(fileCount)} sent`);
  await receiver.expectText(`${formatFileCount(fileCount)} received`);
}
