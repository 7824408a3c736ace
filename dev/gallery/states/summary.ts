import type { ErrorCode, FileRow, OutgoingTransferState } from '@sidehop/core';

import { LONG_NAMED_DEVICE } from '../samples/devices';
import { getRelativeTime, SAMPLE_NOW } from '../samples/time';
import {
  createDirectoryRow,
  createFileRow,
  createIncomingTransfer,
  createOutgoingTransfer,
  LONG_FILE_NAME,
} from '../samples/transfers';
import type { GalleryState, GalleryStates } from '../types';

const TIMES = { startedAt: getRelativeTime(-27), endedAt: SAMPLE_NOW };
const COMPLETED = { ...TIMES, status: 'completed', doneCount: 216, sentBytes: 2.3e9 } as const;
const PARTIAL = { ...TIMES, status: 'partial', doneCount: 214, failedCount: 2 } as const;

function createDoneRows(photoCount: number, savedPath: string | null = null) {
  return [
    createFileRow('Harbour timelapse.mov', 1.2e9, { status: 'done' }),
    createFileRow('Itinerary.pdf', 842e3, { status: 'done', savedPath }),
    createDirectoryRow('Lisbon trip', 1.1e9, photoCount),
  ];
}

/** The last two photos have `result`, and everything else arrived. */
function createPartialRows(result: Partial<FileRow>) {
  const names = ['IMG_2253.heic', 'IMG_2254.heic'];
  return {
    unfinished: names.map((name) => createFileRow(`Lisbon trip/${name}`, 4.4e6, result)),
    done: createDoneRows(212),
  };
}

function createSenderState(
  overrides: Partial<OutgoingTransferState>,
  transferRows?: GalleryState['transferRows'],
): GalleryState {
  return {
    state: { outgoingTransfer: createOutgoingTransfer({ endedAt: SAMPLE_NOW, ...overrides }) },
    transferRows,
  };
}

function createRefusalState(errorCode: ErrorCode): GalleryState {
  return createSenderState({ status: 'failed', errorCode });
}

export const SUMMARY_STATES = {
  'summary-sent': createSenderState(COMPLETED, { done: createDoneRows(214) }),
  'summary-received': {
    state: { incomingTransfer: createIncomingTransfer(COMPLETED) },
    transferRows: { done: createDoneRows(214, 'Itinerary (1).pdf') },
    isMain: true,
  },
  'summary-received-text': {
    state: {
      incomingTransfer: createIncomingTransfer({
        ...COMPLETED,
        fileCount: 1,
        doneCount: 1,
        totalBytes: 27,
      }),
    },
    transferRows: {
      done: [
        createFileRow('Text 2026-03-18 09.40.12.txt', 27, {
          status: 'done',
          isText: true,
          receivedFileId: 'text',
        }),
      ],
    },
    commands: () => ({ readReceivedText: () => 'https://example.com/taberna' }),
  },
  'summary-partial': {
    ...createSenderState(
      { ...PARTIAL, errorCode: 'connection_lost' },
      createPartialRows({ status: 'failed', errorCode: 'connection_lost' }),
    ),
    isMain: true,
  },
  'summary-not-enough-storage': {
    state: {
      incomingTransfer: createIncomingTransfer({ ...PARTIAL, errorCode: 'insufficient_storage' }),
    },
    transferRows: createPartialRows({ status: 'failed', errorCode: 'insufficient_storage' }),
  },
  'summary-failed': createSenderState(
    { ...TIMES, status: 'failed', errorCode: 'source_changed', fileCount: 1, failedCount: 1 },
    {
      unfinished: [
        createFileRow(LONG_FILE_NAME, 2.1e6, { status: 'failed', errorCode: 'source_changed' }),
      ],
    },
  ),
  'summary-cancelled': createSenderState(
    { ...TIMES, status: 'cancelled', cancelledBy: 'peer', doneCount: 214, cancelledCount: 2 },
    createPartialRows({ status: 'cancelled' }),
  ),
  'summary-declined': createSenderState({ status: 'declined' }),
  'summary-no-answer': createSenderState({
    status: 'declined',
    isDecisionTimeout: true,
    peer: LONG_NAMED_DEVICE,
  }),
  'summary-expired': createSenderState({ status: 'expired' }),
  'summary-busy': createRefusalState('busy'),
  'summary-identity-mismatch': createRefusalState('identity_mismatch'),
  'summary-unreachable': createRefusalState('unreachable'),
} satisfies GalleryStates;
