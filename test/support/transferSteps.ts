import { PIN_LENGTH, type PickedSource } from '@sidehop/core';
import { FileData } from '@sidehop/dev/memory/fileData';

import type { TestDevice } from './testDevice';

export const SOURCE_PATH = '/sources';

/** Content by relative path. A number is a synthetic file's size; `null` is an empty directory. */
export type FileTree = Record<string, string | Uint8Array | number | null>;

/** Writes `files` below `SOURCE_PATH`, and adds each top-level entry to the selection. */
export async function selectFiles(sender: TestDevice, files: FileTree) {
  for (const [relativePath, content] of Object.entries(files)) {
    const path = `${SOURCE_PATH}/${relativePath}`;
    if (content === null) sender.disk.createDirectory(path);
    else if (typeof content === 'number')
      sender.disk.writeFile(path, FileData.createSynthetic(content));
    else sender.disk.writeFile(path, content);
  }
  const names = new Set(Object.keys(files).map((relativePath) => relativePath.split('/')[0]));
  const sources = [...names].map((name): PickedSource => {
    const uri = `${SOURCE_PATH}/${name}`;
    return { uri, name, kind: sender.disk.findFile(uri) ? 'file' : 'directory' };
  });
  await sender.clock.advanceUntilSettled(sender.engine.addSources(sources));
}

/** Sends the selection plus `files`, choosing Trust. Resolves with the receiver's pending request. */
export async function sendRequest(sender: TestDevice, receiver: TestDevice, files: FileTree = {}) {
  await selectFiles(sender, files);
  await sender.clock.advanceUntilSettled(sender.engine.sendFiles(receiver.peer, true));
  return receiver.waitForIncoming('pending');
}

/** Chooses Trust if the receiver asks, then Accept. Resolves with the PIN. */
export async function acceptRequest(receiver: TestDevice) {
  const { id, trust } = await receiver.waitForIncoming('pending');
  if (trust.level !== 'trusted' && trust.level !== 'unverified') {
    await receiver.clock.advanceUntilSettled(receiver.engine.trustSender(id));
  }
  return receiver.clock.advanceUntilSettled(receiver.engine.acceptRequest(id));
}

/** Waits until the sender asks for the PIN, and submits `pin`. Rejects as `submitPin` does. */
export async function enterPin(sender: TestDevice, pin: string) {
  await sender.waitForOutgoing('awaitingPin');
  await sender.clock.advanceUntilSettled(sender.engine.submitPin(pin));
}

export function createWrongPin(pin: string): string {
  return String((Number(pin) + 1) % 10 ** PIN_LENGTH).padStart(PIN_LENGTH, '0');
}

/** Request, Accept and PIN. Bytes take no time in memory, so only a fault keeps it from ending. */
export async function startTransfer(sender: TestDevice, receiver: TestDevice, files?: FileTree) {
  await sendRequest(sender, receiver, files);
  await enterPin(sender, await acceptRequest(receiver));
}

export async function waitForTransferEnd(sender: TestDevice, receiver: TestDevice) {
  const outgoing = await sender.waitForOutgoing('ended');
  const incoming = await receiver.waitForIncoming('ended');
  return { outgoing, incoming };
}

/** A whole transfer. Resolves with the final state of both sides. */
export async function transferFiles(sender: TestDevice, receiver: TestDevice, files?: FileTree) {
  await startTransfer(sender, receiver, files);
  return waitForTransferEnd(sender, receiver);
}
