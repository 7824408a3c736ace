import { existsSync, statSync } from 'node:fs';

import { MIB } from '@sidehop/core';
import { requestTransfer } from '@sidehop/dev/device/driver';
import { expect, vi } from 'vitest';

import { writeTree } from './files';
import { startDevicePair } from './testLan';

const TRANSFER_TIMEOUT_MS = 240_000;

export const LARGE_FILE_BYTES = 128 * MIB;
/** `startSlowTransfer` resolves when this much of `2-large.bin` has arrived. */
export const ARRIVED_BYTES = 24 * MIB;

export function waitUntil(isSatisfied) {
  return vi.waitUntil(isSatisfied, { interval: 5, timeout: TRANSFER_TIMEOUT_MS });
}

export function waitForDownload(receiver, relativePath) {
  return waitUntil(() => existsSync(receiver.getDownloadPath(relativePath)));
}

/** Resolves with the result of `promise`, and the time from this call until then. */
export async function measureDuration(promise) {
  const startedAt = performance.now();
  const result = await promise;
  return { result, durationMs: performance.now() - startedAt };
}

/** Offers everything in the sender's source directory. */
export function sendRequest(sender, { address, driver: { fingerprint } }) {
  const sourcePaths = sender.listSourcePaths();
  sender.sendCommand('sendFiles', { ...address, fingerprint, sourcePaths });
}

/** Request and Accept. Resolves with the PIN. */
export function obtainPin(sender, receiver) {
  return requestTransfer(
    sender.driver,
    receiver.driver,
    receiver.address,
    sender.listSourcePaths(),
  );
}

/** Adds `files` to the sender's source directory, then Request, Accept and PIN. */
export async function startTransfer(sender, receiver, files = {}) {
  writeTree(sender.sourceDirectory, files);
  sender.sendCommand('submitPin', { pin: await obtainPin(sender, receiver) });
}

export async function waitForTransferEnd(sender, receiver) {
  const [outgoing, incoming] = await Promise.all(
    [sender, receiver].map((device) =>
      device.waitForEvent('transferEnded', { timeoutMs: TRANSFER_TIMEOUT_MS }),
    ),
  );
  return { outgoing, incoming };
}

export async function transferFiles(sender, receiver, files) {
  await startTransfer(sender, receiver, files);
  return waitForTransferEnd(sender, receiver);
}

/** Two devices in the second of three files, on a link that needs five more seconds for it. */
export async function startSlowTransfer() {
  const setup = await startDevicePair({ receiver: { volumeBytes: 2 * LARGE_FILE_BYTES } });
  const { sender, receiver } = setup;
  await sender.host.limitRate(160);
  await startTransfer(sender, receiver, {
    '1-first.txt': 'first',
    '2-large.bin': LARGE_FILE_BYTES,
    '3-last.txt': 'last',
  });
  const getSize = (path) =>
    statSync(receiver.getDownloadPath(path), { throwIfNoEntry: false })?.size;
  await waitUntil(() => receiver.listDownloads().some((path) => getSize(path) >= ARRIVED_BYTES));
  return setup;
}

export function expectOnBothSides({ outgoing, incoming }, expected) {
  expect(incoming).toMatchObject(expected);
  expect(outgoing).toEqual(incoming);
}

/** The download directory holds exactly `paths`, by default every source, and each is intact. */
export function expectDownloads(sender, receiver, paths) {
  expect(receiver.hashDownloads()).toEqual(sender.hashSources(paths));
}
