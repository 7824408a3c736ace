import type { IncomingTransferState, TransferRow } from '@sidehop/core';

import { createKnownDevice, LONG_NAMED_DEVICE, OFFICE_PC, WORK_IPHONE } from '../samples/devices';
import { getRelativeTime } from '../samples/time';
import {
  createDirectoryRow,
  createFileRow,
  createIncomingTransfer,
  createOutgoingTransfer,
  createPhotoRows,
  LONG_FILE_NAME,
  REQUEST_ROWS,
  SAMPLE_PIN,
} from '../samples/transfers';
import { openTab, press } from '../steps';
import type { GalleryState, GalleryStates } from '../types';
import { RECEIVER_ON } from './receive';

const RECEIVE_STEPS = [openTab('Receive'), press('switch', 'Ready to receive')];

/** The request arrives as soon as receive mode is turned on. */
export function createRequestState(
  overrides?: Partial<IncomingTransferState>,
  rows = REQUEST_ROWS,
): GalleryState {
  const incomingTransfer = createIncomingTransfer(overrides);
  return {
    commands: ({ setState }) => ({
      startReceiving: () => setState({ receiver: RECEIVER_ON, incomingTransfer }),
    }),
    transferRows: { request: rows },
    steps: RECEIVE_STEPS,
  };
}

/** `overrides` describe the transfer after Accept. */
function createPinState(overrides: Partial<IncomingTransferState>): GalleryState {
  const requestState = createRequestState();
  const incomingTransfer = createIncomingTransfer({ status: 'awaitingPin', ...overrides });
  return {
    ...requestState,
    commands: (engine) => ({
      ...requestState.commands?.(engine),
      acceptRequest() {
        engine.setState({ incomingTransfer });
        return SAMPLE_PIN;
      },
    }),
    steps: [...RECEIVE_STEPS, press('button', 'Accept')],
  };
}

const PARTLY_SELECTED_ROWS = REQUEST_ROWS.map((row): TransferRow => {
  if (row.kind === 'directory') return { ...row, selectionStatus: 'mixed' };
  const isDeselected = ['Harbour timelapse.mov', 'IMG_2041.heic'].includes(row.name);
  return isDeselected ? { ...row, selectionStatus: 'unselected' } : row;
});

const PREVIOUS_OFFICE_PC = createKnownDevice(OFFICE_PC, { fingerprint: WORK_IPHONE.fingerprint });

export const INCOMING_REQUEST_STATES = {
  request: { ...createRequestState(), isMain: true },
  'request-selection': createRequestState(
    { fileCount: 214, offeredFileCount: 216, totalBytes: 1.1e9, existingFileCount: 38 },
    PARTLY_SELECTED_ROWS,
  ),
  'request-unverified': createRequestState({
    peer: OFFICE_PC,
    trust: { level: 'unverified', hasConflict: false },
  }),
  'request-conflict': createRequestState({ trust: { level: 'unverified', hasConflict: true } }),
  'request-low-storage': createRequestState({ fileCount: 1, totalBytes: 96.4e9 }, [
    createFileRow('Wedding master.mov', 96.4e9),
  ]),
  'request-long-names': createRequestState(
    { peer: LONG_NAMED_DEVICE, fileCount: 2, emptyDirectoryCount: 1, totalBytes: 3.2e6 },
    [
      createFileRow(LONG_FILE_NAME, 2.1e6),
      createDirectoryRow('Projects/Harbour redevelopment/Planning application', 1.1e6, 1),
      createFileRow('Projects/Harbour redevelopment/Planning application/Site plan.pdf', 1.1e6),
      createDirectoryRow('Scans', 0, 0),
    ],
  ),
  'request-many-files': createRequestState(
    { fileCount: 10_000, totalBytes: 51.5e9 },
    createPhotoRows('Camera', 10_000),
  ),
  'request-trust-new': createRequestState({ peer: OFFICE_PC, trust: { level: 'new' } }),
  'request-trust-changed': createRequestState({
    peer: OFFICE_PC,
    trust: { level: 'changed', previousDevice: PREVIOUS_OFFICE_PC },
  }),
  'request-missed': createRequestState({ status: 'declined', isDecisionTimeout: true }),
  'request-cancelled': createRequestState({ status: 'cancelled', cancelledBy: 'peer' }),
  'pin-display': { ...createPinState({ pinExpiresAt: getRelativeTime(300) }), isMain: true },
  'pin-display-wrong-attempt': createPinState({
    pinExpiresAt: getRelativeTime(272),
    remainingAttemptCount: 4,
  }),
  'pin-display-locked': createPinState({
    status: 'locked',
    pinExpiresAt: getRelativeTime(221),
    lockoutUntil: getRelativeTime(27),
    remainingAttemptCount: 0,
  }),
  'pin-display-both-directions': {
    state: {
      incomingTransfer: createIncomingTransfer(),
      outgoingTransfer: createOutgoingTransfer({
        status: 'awaitingPin',
        pinExpiresAt: getRelativeTime(272),
      }),
    },
    steps: [press('button', 'Accept')],
  },
  'pin-display-after-reload': createRequestState({
    status: 'awaitingPin',
    pinExpiresAt: getRelativeTime(184),
  }),
  'pin-display-expired': createRequestState({ status: 'expired', errorCode: 'expired' }),
} satisfies GalleryStates;
