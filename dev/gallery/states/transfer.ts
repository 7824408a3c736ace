import type { OutgoingTransferState, TransferState } from '@sidehop/core';

import { LONG_NAMED_DEVICE, OFFICE_PC } from '../samples/devices';
import { getRelativeTime } from '../samples/time';
import {
  createFileRow,
  createIncomingTransfer,
  createOutgoingTransfer,
  createPhotoRows,
  LONG_FILE_NAME,
} from '../samples/transfers';
import { press, typeText } from '../steps';
import type { GalleryState, GalleryStates } from '../types';
import { SCANNING_STATE } from './send';

const AWAITING_PIN = { status: 'awaitingPin', pinExpiresAt: getRelativeTime(272) } as const;

const TRANSFERRING = {
  status: 'transferring',
  startedAt: getRelativeTime(-17),
  sentBytes: 1.48e9,
  doneCount: 1,
  bytesPerSecond: 86.4e6,
} satisfies Partial<TransferState>;

const PROGRESS_ROWS = {
  progress: [
    createFileRow('Itinerary.pdf', 842e3, { status: 'done' }),
    createFileRow('Harbour timelapse.mov', 1.8e9, { status: 'active', receivedBytes: 1.48e9 }),
    ...createPhotoRows('Lisbon trip', 214).slice(1),
  ],
};

function createSenderState(overrides?: Partial<OutgoingTransferState>): GalleryState {
  return {
    state: { ...SCANNING_STATE, outgoingTransfer: createOutgoingTransfer(overrides) },
    transferRows: PROGRESS_ROWS,
  };
}

export const TRANSFER_STATES = {
  'transfer-connecting': createSenderState({ peer: LONG_NAMED_DEVICE, decisionExpiresAt: null }),
  'transfer-waiting': { ...createSenderState(), isMain: true },
  'pin-entry': { ...createSenderState(AWAITING_PIN), isMain: true },
  'pin-wrong': {
    ...createSenderState({ ...AWAITING_PIN, remainingAttemptCount: 4 }),
    steps: [typeText('PIN', '48')],
  },
  'pin-locked': createSenderState({
    ...AWAITING_PIN,
    status: 'locked',
    remainingAttemptCount: 0,
    lockoutUntil: getRelativeTime(27),
  }),
  'transfer-sending': { ...createSenderState(TRANSFERRING), isMain: true },
  'transfer-receiving': {
    state: { incomingTransfer: createIncomingTransfer(TRANSFERRING) },
    transferRows: PROGRESS_ROWS,
  },
  'transfer-reconnecting': {
    ...createSenderState({
      ...TRANSFERRING,
      peer: LONG_NAMED_DEVICE,
      fileCount: 1,
      doneCount: 0,
      bytesPerSecond: 0,
      isReconnecting: true,
    }),
    transferRows: {
      progress: [createFileRow(LONG_FILE_NAME, 2.3e9, { status: 'active', receivedBytes: 1.48e9 })],
    },
  },
  'transfer-cancel-confirmation': {
    ...createSenderState(TRANSFERRING),
    steps: [press('button', 'Cancel')],
  },
  'transfer-hidden': {
    ...createSenderState(TRANSFERRING),
    steps: [press('button', 'Hide transfer')],
  },
  'transfer-both-directions': {
    state: {
      outgoingTransfer: createOutgoingTransfer(TRANSFERRING),
      incomingTransfer: createIncomingTransfer({
        ...TRANSFERRING,
        peer: OFFICE_PC,
        sentBytes: 0.5e9,
      }),
    },
    transferRows: PROGRESS_ROWS,
  },
} satisfies GalleryStates;
