import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_PORT, DEVICE_PLATFORMS, parseDeviceName } from '@sidehop/core';
import { z } from 'zod';

export const USAGE =
  'Usage: npm run -s device -- --data-dir DIR --download-dir DIR [--name NAME] ' +
  `[--platform ${DEVICE_PLATFORMS.join('|')}] [--port N]`;

const argumentsSchema = z.object({
  'data-dir': z.string().min(1),
  'download-dir': z.string().min(1),
  name: z
    .string()
    .refine((name) => parseDeviceName(name) !== null, 'Expected 1 to 32 characters')
    .optional(),
  platform: z.enum(DEVICE_PLATFORMS).default('macos'),
  port: z.coerce.number().int().min(1).max(65535).default(DEFAULT_PORT),
});

export type DeviceOptions = ReturnType<typeof parseOptions>;

/** Throws an error whose message names the invalid option. */
export function parseOptions(args: string[], environment: NodeJS.ProcessEnv) {
  const options = Object.fromEntries(
    Object.keys(argumentsSchema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { data, error } = argumentsSchema.safeParse(parseArgs({ args, options }).values);
  if (error) throw new Error(z.prettifyError(error));
  const callerDirectory = getCallerDirectory(environment);
  return {
    dataDirectory: resolve(callerDirectory, data['data-dir']),
    downloadDirectory: resolve(callerDirectory, data['download-dir']),
    name: data.name,
    platform: data.platform,
    port: data.port,
  };
}

/** npm runs a script in the repository's root, and passes the caller's directory as `INIT_CWD`. */
function getCallerDirectory({ npm_lifecycle_event: script, INIT_CWD }: NodeJS.ProcessEnv): string {
  return script === 'device' && INIT_CWD ? INIT_CWD : process.cwd();
}
