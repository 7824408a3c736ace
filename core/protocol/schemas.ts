import { z } from 'zod';

import { portSchema } from '../discovery/ipv4';
import { deviceNameSchema } from '../identity/deviceName';
import { fingerprintSchema } from '../identity/fingerprint';
import { DEVICE_PLATFORMS, type DeviceProfile } from '../identity/types';
import { ITEM_STATUSES } from '../transfer/types';
import { MAX_TEXT_BYTES, PIN_LENGTH, PROTOCOL_VERSION } from './constants';
import { ERROR_CODES, REFUSAL_CODES } from './errors';

const MAX_DATE_MS = 8.64e15;

const identifierSchema = z.string().min(1).max(64);
const byteCountSchema = z.int().min(0);
const durationSchema = z.number().min(0);
/** Validated element by element later, in time slices. */
const uncheckedArraySchema = z.custom<unknown[]>((value) => Array.isArray(value));

const deviceShape = {
  deviceId: identifierSchema,
  name: deviceNameSchema,
  platform: z.enum(DEVICE_PLATFORMS),
  fp: fingerprintSchema,
};

// Discovery

export const announcementSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  port: portSchema,
  ...deviceShape,
});
export type Announcement = z.infer<typeof announcementSchema>;

export function createAnnouncement(profile: DeviceProfile, port: number): Announcement {
  const { deviceId, name, platform, fingerprint } = profile;
  return { v: PROTOCOL_VERSION, deviceId, name, platform, port, fp: fingerprint };
}

export const infoResponseSchema = announcementSchema.extend({
  challenge: z.string().max(256).optional(),
});

// Requests

export const prepareRequestSchema = z.object({
  sender: z.object({
    ...deviceShape,
    certPem: z.string().max(8192).optional(),
    signature: z.string().max(2048).optional(),
  }),
  files: uncheckedArraySchema,
  directories: uncheckedArraySchema.default([]),
});
export type SenderClaim = z.infer<typeof prepareRequestSchema>['sender'];

export const offeredFileSchema = z
  .object({
    id: identifierSchema,
    relativePath: z.string(),
    size: byteCountSchema,
    mime: z.string().max(255),
    modifiedAt: z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS).nullable().default(null),
    isText: z.boolean().default(false),
  })
  .refine((file) => !file.isText || file.size <= MAX_TEXT_BYTES);
export type OfferedFile = z.infer<typeof offeredFileSchema>;

export const offeredDirectorySchema = z.string();

export const statusQuerySchema = z.object({ sessionId: identifierSchema });

export const pinSchema = z.string().length(PIN_LENGTH).regex(/^\d+$/);
export const verifyRequestSchema = z.object({ sessionId: identifierSchema, pin: pinSchema });

export const uploadQuerySchema = z.object({
  sessionId: identifierSchema,
  fileId: identifierSchema,
  offset: z.string().regex(/^\d+$/).transform(Number).pipe(byteCountSchema).optional(),
});

export const cancelRequestSchema = z.object({
  sessionId: identifierSchema,
  fileId: identifierSchema.optional(),
  error: z.enum(['source_changed', 'source_unreadable']).default('source_unreadable'),
});
export type SourceErrorCode = z.infer<typeof cancelRequestSchema>['error'];

// Responses

export const emptyResponseSchema = z.object({});
export const prepareResponseSchema = z.object({
  // It goes into a query, and `encodeURIComponent` throws on an unpaired surrogate.
  sessionId: identifierSchema.refine((sessionId) => !/\p{Cs}/u.test(sessionId)),
});
export const verifyResponseSchema = z.object({
  skippedFileIds: z.array(identifierSchema).default([]),
});

/** A code from a later release must not make the whole status unreadable. */
const reportedErrorSchema = z.enum(ERROR_CODES).optional().catch('write_failed');

const itemReportSchema = z.object({
  id: identifierSchema,
  status: z.enum(ITEM_STATUSES),
  receivedBytes: byteCountSchema,
  error: reportedErrorSchema,
});
export type ItemReport = z.infer<typeof itemReportSchema>;

export const statusResponseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({
    status: z.literal('accepted'),
    pinExpiresInMs: durationSchema,
    remainingAttemptCount: z.int().min(0),
    lockoutRemainingMs: durationSchema,
  }),
  z.object({
    status: z.enum(['transferring', 'completed', 'partial', 'failed']),
    items: z.array(itemReportSchema),
    sessionError: reportedErrorSchema,
  }),
]);
export type StatusResponse = z.infer<typeof statusResponseSchema>;

export const refusalSchema = z.object({
  error: z.enum(REFUSAL_CODES),
  remainingAttemptCount: z.int().min(0).optional(),
  lockoutRemainingMs: durationSchema.optional(),
  isTimeout: z.boolean().optional(),
  items: z.array(itemReportSchema).optional(),
});
export type RefusalDetails = Omit<z.infer<typeof refusalSchema>, 'error'>;
