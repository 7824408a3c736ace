import type { DiscoveredDevice, EndedStatus, ErrorCode, StopReason } from '@sidehop/core';
import { z } from 'zod';

export const commandSchema = z.discriminatedUnion('command', [
  z.object({
    command: z.enum([
      'startReceiving',
      'stopReceiving',
      'acceptRequest',
      'declineRequest',
      'startScan',
      'cancelTransfer',
    ]),
  }),
  z.object({
    command: z.literal('sendFiles'),
    ip: z.string(),
    port: z.number(),
    fingerprint: z.string().toLowerCase(),
    sourcePaths: z.array(z.string()),
  }),
  z.object({ command: z.literal('submitPin'), pin: z.string() }),
]);

/** One line of the headless device's stdin. */
export type DeviceCommand = z.infer<typeof commandSchema>;
export type SendFilesCommand = Extract<DeviceCommand, { command: 'sendFiles' }>;

export interface TransferResult {
  status: EndedStatus;
  doneCount: number;
  failedCount: number;
  cancelledCount: number;
  errorCode: ErrorCode | null;
}

/** One line of the headless device's stdout. */
export type DeviceEvent =
  | { event: 'engineReady'; fingerprint: string; pid: number }
  | { event: 'receivingStarted'; ip: string; port: number }
  | { event: 'receivingStopped'; stopReason: StopReason | null }
  | ({ event: 'deviceFound' } & DiscoveredDevice)
  | {
      event: 'requestReceived';
      senderName: string;
      senderFingerprint: string;
      isSenderVerified: boolean;
      fileCount: number;
      totalBytes: number;
    }
  | { event: 'pinIssued'; pin: string }
  | { event: 'pinRequired' }
  | ({ event: 'transferEnded' } & TransferResult)
  /** `command` is `null` for a line that names none. */
  | { event: 'commandFailed'; command: string | null; errorCode: ErrorCode };

export type EmitEvent = (event: DeviceEvent) => void;
