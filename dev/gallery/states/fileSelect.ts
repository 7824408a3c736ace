import { MAX_TEXT_BYTES, type EngineState, type Peer, type SelectionEntry } from '@sidehop/core';

import { createPendingPromise, rejectWith } from '../engine/scriptedEngine';
import { createPermissions } from '../platformServices';
import {
  createDiscoveredDevice,
  createKnownDevice,
  LONG_NAMED_DEVICE,
  OFFICE_PC,
  STUDIO_MACBOOK,
} from '../samples/devices';
import { createSelectionEntry, SELECTION_ENTRIES, sumSelection } from '../samples/selection';
import { LONG_FILE_NAME } from '../samples/transfers';
import { press, typeText, type Step } from '../steps';
import type { GalleryState, GalleryStates } from '../types';
import { SCANNING_STATE } from './send';

interface FileSelectOptions {
  peer?: Peer;
  state?: Partial<EngineState>;
  /** Performed once File Select is open. */
  steps?: Step[];
}

export function createFileSelectState(
  selectionEntries: SelectionEntry[],
  { peer = STUDIO_MACBOOK, state, steps = [] }: FileSelectOptions = {},
): GalleryState {
  return {
    state: {
      ...SCANNING_STATE,
      discoveredDevices: [createDiscoveredDevice(peer)],
      selection: sumSelection(selectionEntries),
      ...state,
    },
    selectionEntries,
    steps: [press('button', new RegExp(`^${peer.name}, `)), ...steps],
  };
}

function createTrustState(peer: Peer, state?: Partial<EngineState>): GalleryState {
  return createFileSelectState(SELECTION_ENTRIES, {
    peer,
    state,
    steps: [press('button', 'Send 216 files')],
  });
}

function createComposerState(draft: string): GalleryState {
  return createFileSelectState([], {
    steps: [press('button', /^Text,/), typeText('Note or link', draft)],
  });
}

const PHOTOS_STATE = createFileSelectState([], { steps: [press('button', /^Photos,/)] });

export const FILE_SELECT_STATES = {
  'file-select': { ...createFileSelectState(SELECTION_ENTRIES), isMain: true },
  'file-select-empty': createFileSelectState([]),
  'file-select-measuring': createFileSelectState([
    createSelectionEntry('Itinerary.pdf', 842e3),
    createSelectionEntry('Lisbon trip', 0, {
      kind: 'directory',
      status: 'measuring',
      fileCount: 0,
    }),
  ]),
  'file-select-left-out': createFileSelectState(
    [
      createSelectionEntry('Website', 48e6, { kind: 'directory', fileCount: 1204, linkCount: 4 }),
      createSelectionEntry(LONG_FILE_NAME, 2.1e6),
      createSelectionEntry('Tax papers 2026.zip', 0, {
        status: 'failed',
        errorCode: 'source_unreadable',
        fileCount: 0,
      }),
    ],
    { peer: LONG_NAMED_DEVICE },
  ),
  'file-select-over-limit': createFileSelectState([
    createSelectionEntry('Backups', 412e9, { kind: 'directory', fileCount: 231_904 }),
  ]),
  'file-select-preparing-photos': {
    ...PHOTOS_STATE,
    services: {
      pickPhotos(onProgress) {
        onProgress({ preparedCount: 1240, totalCount: 2000 });
        return createPendingPromise();
      },
    },
  },
  'file-select-photos-denied': {
    ...PHOTOS_STATE,
    services: {
      permissions: {
        ...createPermissions('granted'),
        requestPermission: () => Promise.resolve('denied'),
      },
    },
  },
  'file-select-photos-no-storage': {
    ...PHOTOS_STATE,
    services: { pickPhotos: rejectWith('insufficient_storage') },
  },
  'file-select-discard': createFileSelectState(SELECTION_ENTRIES, {
    steps: [press('button', 'Close')],
  }),
  'compose-text': {
    ...createComposerState('Dinner is at 8. Here’s the place:\nhttps://example.com/taberna'),
    isMain: true,
  },
  'compose-text-too-long': createComposerState('Minutes '.repeat(MAX_TEXT_BYTES / 8 + 1)),
  'trust-new': { ...createTrustState(OFFICE_PC), isMain: true },
  'trust-untrusted': createTrustState(LONG_NAMED_DEVICE, {
    knownDevices: [createKnownDevice(LONG_NAMED_DEVICE, { trusted: false })],
  }),
  'trust-changed': createTrustState(OFFICE_PC, {
    knownDevices: [createKnownDevice({ ...OFFICE_PC, fingerprint: LONG_NAMED_DEVICE.fingerprint })],
  }),
} satisfies GalleryStates;
