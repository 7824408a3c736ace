import { readFileSync, rmSync } from 'node:fs';

import { MIB } from '@sidehop/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { writeTree } from './support/files';
import {
  countFileDescriptors,
  measureLiveBytes,
  MEMORY_PROBE_PREFIX,
} from './support/processUsage';
import { SOAK_FAULTS, VOLUME_BYTES } from './support/soakFaults';
import { startDevicePair } from './support/testLan';
import { obtainPin, waitForTransferEnd, waitUntil } from './support/transferSteps';

const SEED = Number(process.env.SOAK_SEED ?? 48620);
const TRANSFER_COUNT = Number(process.env.SOAK_COUNT ?? 30);
const TIMEOUT_MS = 120_000 + TRANSFER_COUNT * 10_000;
/** Compiled code, and for each transfer its history records and the session that still answers. */
const MAX_MEMORY_GROWTH_BYTES = 6 * MIB + TRANSFER_COUNT * 32 * 1024;

const planArbitrary = fc.record({
  sizes: fc.array(
    fc.oneof({ arbitrary: fc.nat(MIB / 4), weight: 9 }, { arbitrary: fc.nat(6 * MIB), weight: 1 }),
    { minLength: 10, maxLength: 60, size: 'max' },
  ),
  faultName: fc.oneof(
    ...Object.entries(SOAK_FAULTS).map(([name, { weight }]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  faultAtPercent: fc.integer({ min: 5, max: 99 }),
});

/** The first file's name is already taken on the receiver. */
async function runTransfer(sender, receiver, { sizes, faultName, faultAtPercent }) {
  const paths = sizes.map((_, index) => `soak/${String(index).padStart(2, '0')}`);
  writeTree(
    sender.sourceDirectory,
    Object.fromEntries(paths.map((path, index) => [path, sizes[index]])),
  );
  writeTree(receiver.getDownloadPath(), { 'soak/00': 'existing' });
  const sourceHashes = sender.hashSources();
  const totalBytes = sizes.reduce((sum, size) => sum + size);

  const pin = await obtainPin(sender, receiver);
  const faultAtBytes = sender.host.countSentBytes() + (totalBytes * faultAtPercent) / 100;
  sender.sendCommand('submitPin', { pin });
  await waitUntil(() => sender.host.countSentBytes() >= faultAtBytes);
  const sourcePath = sender.getSourcePath(paths[sizes.indexOf(Math.max(...sizes))]);
  const endFault = await SOAK_FAULTS[faultName].applyFault({ sender, receiver, sourcePath });
  const result = await waitForTransferEnd(sender, receiver);
  await endFault?.();
  return { ...result, sourceHashes };
}

function expectNoDataLoss(receiver, { outgoing, incoming, sourceHashes }, { faultName }) {
  expect(readFileSync(receiver.getDownloadPath('soak/00'), 'utf8')).toBe('existing');
  rmSync(receiver.getDownloadPath('soak/00'));
  const savedHashes = receiver.hashDownloads();
  expect({ ...sourceHashes, 'soak/00 (1)': sourceHashes['soak/00'] }).toMatchObject(savedHashes);
  expect(Object.keys(savedHashes)).toHaveLength(incoming.doneCount);
  // A cut link loses the responses that were on their way.
  if (faultName === 'cutLink') expect(outgoing.doneCount).toBeLessThanOrEqual(incoming.doneCount);
  else expect(outgoing).toEqual(incoming);
  if (SOAK_FAULTS[faultName].isRecoverable) expect(incoming.status).toBe('completed');
}

async function measureUsage(device) {
  return {
    device,
    liveBytes: await measureLiveBytes(device),
    descriptorCount: countFileDescriptors(device),
  };
}

async function expectUsageRestored({ device, descriptorCount, liveBytes }) {
  await expect
    .poll(() => countFileDescriptors(device), { timeout: 20_000 })
    .toBeLessThanOrEqual(descriptorCount);
  expect((await measureLiveBytes(device)) - liveBytes).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
}

it(
  `loses and leaks nothing in ${TRANSFER_COUNT} transfers with random faults (seed ${SEED})`,
  { timeout: TIMEOUT_MS },
  async () => {
    const { sender, receiver } = await startDevicePair({
      sender: { commandPrefix: MEMORY_PROBE_PREFIX },
      receiver: { commandPrefix: MEMORY_PROBE_PREFIX, volumeBytes: VOLUME_BYTES },
    });
    await sender.host.limitRate(300);
    const initialUsages = await Promise.all([sender, receiver].map(measureUsage));

    const plans = fc.sample(planArbitrary, { seed: SEED, numRuns: TRANSFER_COUNT, unbiased: true });
    for (const [index, plan] of plans.entries()) {
      try {
        expectNoDataLoss(receiver, await runTransfer(sender, receiver, plan), plan);
      } catch (cause) {
        throw new Error(`Transfer ${index} failed: ${JSON.stringify(plan)}`, { cause });
      }
      rmSync(sender.getSourcePath('soak'), { recursive: true });
      rmSync(receiver.getDownloadPath('soak'), { recursive: true });
    }
    await Promise.all(initialUsages.map(expectUsageRestored));
  },
);
