import type { SessionStatus, TransferState } from '@sidehop/core';

import {
  formatByteProgress,
  formatBytes,
  formatContentCount,
  formatCount,
  formatSpeed,
  joinDetails,
} from '../format';
import { common } from './common';
import { errors } from './errors';

type TextByStatus = Record<
  SessionStatus,
  (peerName: string, transfer: TransferState) => { title: string; body: string }
>;

function describeProgress({ sentBytes, totalBytes, bytesPerSecond }: TransferState): string {
  return joinDetails(formatByteProgress(sentBytes, totalBytes), formatSpeed(bytesPerSecond));
}

function describeDoneCount({ doneCount, fileCount }: TransferState): string {
  return common.partOfTotal(formatCount(doneCount), common.fileCount(fileCount));
}

function describeError({ errorCode }: TransferState): string {
  return errorCode ? errors[errorCode].title : 'Open Sidehop to see what arrived.';
}

const eitherDirection = {
  locked: (peerName) => ({
    title: 'Too many wrong PINs',
    body: `The transfer with ${peerName} is locked for now.`,
  }),
  cancelled: (peerName, transfer) => ({
    title: transfer.cancelledBy === 'peer' ? `${peerName} cancelled` : 'Transfer cancelled',
    body: `${describeDoneCount(transfer)} arrived.`,
  }),
  expired: (peerName) => ({
    title: errors.expired.title,
    body: `The transfer with ${peerName} didn’t start.`,
  }),
} satisfies Partial<TextByStatus>;

const send: TextByStatus = {
  ...eitherDirection,
  pending: (peerName) => ({
    title: `Waiting for ${peerName}`,
    body: 'Accept the request on that device.',
  }),
  awaitingPin: (peerName) => ({
    title: `${peerName} accepted`,
    body: 'Open Sidehop to enter the PIN.',
  }),
  transferring: (peerName, transfer) => ({
    title: `Sending to ${peerName}`,
    body: describeProgress(transfer),
  }),
  completed: (peerName, transfer) => ({
    title: `Sent ${formatContentCount(transfer)} to ${peerName}`,
    body: formatBytes(transfer.totalBytes),
  }),
  partial: (peerName, transfer) => ({
    title: `Sent ${describeDoneCount(transfer)} to ${peerName}`,
    body: describeError(transfer),
  }),
  failed: (peerName, transfer) => ({
    title: `Couldn’t send to ${peerName}`,
    body: describeError(transfer),
  }),
  declined: (peerName, { isDecisionTimeout }) => ({
    title: isDecisionTimeout ? `No answer from ${peerName}` : `${peerName} declined`,
    body: 'Nothing was sent.',
  }),
};

const receive: TextByStatus = {
  ...eitherDirection,
  pending: (peerName, transfer) => ({
    title: `${peerName} wants to send ${formatContentCount(transfer)}`,
    body: joinDetails(formatBytes(transfer.totalBytes), 'Open Sidehop to accept or decline.'),
  }),
  awaitingPin: (peerName) => ({
    title: `Waiting for ${peerName}`,
    body: 'Open Sidehop to see the PIN.',
  }),
  transferring: (peerName, transfer) => ({
    title: `Receiving from ${peerName}`,
    body: describeProgress(transfer),
  }),
  completed: (peerName, transfer) => ({
    title: `Received ${formatContentCount(transfer)} from ${peerName}`,
    body: formatBytes(transfer.totalBytes),
  }),
  partial: (peerName, transfer) => ({
    title: `Received ${describeDoneCount(transfer)} from ${peerName}`,
    body: describeError(transfer),
  }),
  failed: (peerName, transfer) => ({
    title: `Couldn’t receive from ${peerName}`,
    body: describeError(transfer),
  }),
  declined: (peerName, { isDecisionTimeout }) => ({
    title: `${isDecisionTimeout ? 'Missed' : 'Declined'} a request from ${peerName}`,
    body: 'Nothing was received.',
  }),
};

/** The text of system notifications. A lock screen shows it, so it has no PIN and no file name. */
export const notificationText = {
  alertChannel: 'Requests and results',
  ongoingChannel: 'Receive mode and progress',
  cancel: common.cancel,
  turnOff: 'Turn off',
  unverifiedName: (claimedName: string) => `Unverified device “${claimedName}”`,
  ready: (deviceName: string) => ({
    title: 'Ready to receive',
    body: `Nearby devices see you as ${deviceName}.`,
  }),
  send,
  receive,
  receivingStopped: {
    networkLost: { title: 'Receiving stopped', body: 'This device left the network.' },
    listenFailed: { title: 'Receiving stopped', body: 'Open Sidehop to turn it on again.' },
  },
  androidTimeLimit: {
    title: 'Sidehop stopped in the background',
    body: 'Android allows about 6 hours. Open Sidehop to continue.',
  },
  iosTimeLimit: {
    title: 'Open Sidehop to keep the transfer going',
    body: 'iOS is about to pause it.',
  },
};
