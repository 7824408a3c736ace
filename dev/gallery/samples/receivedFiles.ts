import { getFileCategory, type Peer, type ReceivedFile } from '@sidehop/core';

import { OFFICE_PC, STUDIO_MACBOOK, WORK_IPHONE } from './devices';
import { getPastTime } from './time';

export const SAMPLE_LINK = 'https://example.com/trips/lisbon/day-2?stop=belem-tower';

/** The record's `id` is its `name`. */
export function createReceivedFile(
  name: string,
  size: number,
  sender: Peer,
  receivedAt: number,
): ReceivedFile {
  return {
    id: name,
    localUri: `file:///Download/Sidehop/${encodeURIComponent(name)}`,
    name,
    relativePath: name,
    size,
    category: getFileCategory(name),
    isText: false,
    senderName: sender.name,
    senderFingerprint: sender.fingerprint,
    receivedAt,
  };
}

export const RECEIVED_FILES: ReceivedFile[] = [
  createReceivedFile('IMG_2254.heic', 4.4e6, STUDIO_MACBOOK, getPastTime(0, 9, 38)),
  createReceivedFile('IMG_2253.heic', 5.1e6, STUDIO_MACBOOK, getPastTime(0, 9, 38)),
  createReceivedFile('Harbour timelapse.mov', 1.2e9, STUDIO_MACBOOK, getPastTime(0, 9, 37)),
  createReceivedFile('Itinerary (1).pdf', 842e3, STUDIO_MACBOOK, getPastTime(0, 9, 37)),
  createReceivedFile('Tax papers 2026.zip', 38e6, OFFICE_PC, getPastTime(1, 17, 2)),
  createReceivedFile('Rehearsal take 3.m4a', 12e6, WORK_IPHONE, getPastTime(1, 11, 20)),
  createReceivedFile('Kitchen.skp', 6.7e6, OFFICE_PC, getPastTime(1, 8, 15)),
];

export const RECEIVED_TEXT_FILE: ReceivedFile = {
  ...createReceivedFile('Text.txt', SAMPLE_LINK.length, WORK_IPHONE, getPastTime(0, 9, 40)),
  isText: true,
};
