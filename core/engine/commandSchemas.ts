import { z } from 'zod';

import { portSchema } from '../discovery/ipv4';
import { FILE_CATEGORIES } from '../history/types';
import { deviceNameSchema } from '../identity/deviceName';
import { fingerprintSchema } from '../identity/fingerprint';
import { DEVICE_PLATFORMS } from '../identity/types';
import { scanSecondsSchema } from '../settings/createSettings';
import type { EngineCommandName } from './commandNames';
import type { EngineCommands } from './types';

// TypeScript lets a caller pass such a command as an event handler, which receives an argument.
const noArguments = z.array(z.unknown()).transform((): [] => []);
const idSchema = z.string();
const rangeSchema = z.object({ offset: z.int().nonnegative(), limit: z.int().nonnegative() });
const viewSchema = z.enum(['request', 'progress', 'done', 'unfinished']);

const querySchema = z.object({
  category: z.enum(FILE_CATEGORIES).nullable(),
  searchText: z.string(),
});

const sourceSchema = z.object({
  uri: z.string().min(1),
  kind: z.enum(['file', 'directory']),
  name: z.string(),
});

const peerSchema = z.object({
  deviceId: z.string(),
  name: deviceNameSchema,
  platform: z.enum(DEVICE_PLATFORMS),
  fingerprint: fingerprintSchema,
  ip: z.ipv4(),
  port: portSchema,
});

type ArgumentSchemas = {
  [Name in EngineCommandName]: z.ZodType<Parameters<EngineCommands[Name]>>;
};

/** Commands also arrive over RPC, where the compiler's types guarantee nothing. */
export const ARGUMENT_SCHEMAS: ArgumentSchemas = {
  completeWelcome: noArguments,
  setDeviceName: z.tuple([deviceNameSchema]),
  setScanSeconds: z.tuple([scanSecondsSchema]),
  setPort: z.tuple([portSchema]),
  setDownloadDir: z.tuple([z.string()]),
  refreshDownloadDirectory: noArguments,
  regenerateIdentity: noArguments,
  renameDevice: z.tuple([fingerprintSchema, deviceNameSchema.nullable()]),
  untrustDevice: z.tuple([fingerprintSchema]),
  forgetDevice: z.tuple([fingerprintSchema]),

  refreshNetwork: noArguments,
  startScan: noArguments,
  stopScan: noArguments,
  reconnectDevice: z.tuple([fingerprintSchema]),
  cancelReconnection: noArguments,
  probeAddress: z.tuple([z.string()]),

  addSources: z.tuple([z.array(sourceSchema)]),
  addText: z.tuple([z.string().min(1), z.string()]),
  getSelectionEntries: z.tuple([rangeSchema]),
  removeSelectionEntry: z.tuple([idSchema]),
  clearSelection: noArguments,
  sendFiles: z.tuple([peerSchema, z.boolean()]),
  submitPin: z.tuple([z.string()]),
  sendRemaining: noArguments,

  startReceiving: noArguments,
  stopReceiving: noArguments,
  restartListener: noArguments,
  trustSender: z.tuple([idSchema]),
  setRowSelected: z.tuple([idSchema, z.string(), z.boolean()]),
  setSkipExisting: z.tuple([idSchema, z.boolean()]),
  acceptRequest: z.tuple([idSchema]),
  declineRequest: z.tuple([idSchema]),

  getTransferRows: z.tuple([idSchema, viewSchema, rangeSchema]),
  cancelTransfer: z.tuple([idSchema]),
  dismissTransfer: z.tuple([idSchema]),

  queryReceivedFiles: z.tuple([querySchema, rangeSchema]),
  findMissingFiles: z.tuple([z.array(idSchema)]),
  readReceivedText: z.tuple([idSchema]),
  deleteReceivedFiles: z.tuple([z.array(idSchema)]),
  removeReceivedFiles: z.tuple([z.array(idSchema)]),

  retryStartup: noArguments,
};
