import { DEFAULT_PORT, type Address, type ErrorCode, type Peer } from '@sidehop/core';
import dayjs from 'dayjs';

import { common } from '../text/common';
import { errors } from '../text/errors';
import { formatBytes } from './quantities';

export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatAddress({ ip, port }: Address): string {
  return port === DEFAULT_PORT ? ip : `${ip}:${port}`;
}

export function formatPeerDetails(peer: Peer): string {
  return joinDetails(common.platforms[peer.platform], formatAddress(peer));
}

export function formatDirectoryDetails(fileCount: number, totalBytes: number): string {
  if (fileCount === 0) return common.emptyDirectory;
  return joinDetails(common.fileCount(fileCount), formatBytes(totalBytes));
}

/** Counts files, or the empty directories if there is nothing else. */
export function formatContentCount(content: {
  fileCount: number;
  emptyDirectoryCount: number;
}): string {
  return content.fileCount === 0 && content.emptyDirectoryCount > 0
    ? common.directoryCount(content.emptyDirectoryCount)
    : common.fileCount(content.fileCount);
}

export function formatDate(time: number): string {
  const date = dayjs(time);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

/** What happened and the next step, as one paragraph. */
export function formatError(errorCode: ErrorCode): string {
  const { title, message } = errors[errorCode];
  return `${title}. ${message}`;
}
