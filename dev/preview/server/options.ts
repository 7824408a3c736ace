import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

const DEFAULT_PORT = 4862;

export const USAGE = `Usage: npm run dev -- [options]

  --port N        Serve on port N, or on a free port if it is taken (default: ${DEFAULT_PORT})
  --data-dir DIR  Keep the devices' data and downloads in DIR (default: .preview)
  --no-setup      Leave the welcome screen and receive mode to you, as the installed app does
  --lan           Run one device on this computer's real network, for use with a phone
  --help          Show this text`;

const portSchema = z.coerce.number().int().min(0).max(65535);

/** Throws an error whose message names the invalid option. */
export function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      'data-dir': { type: 'string' },
      'no-setup': { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
  });
  const port = portSchema.safeParse(values.port);
  if (!port.success) throw new Error(`--port must be from 0 to 65535, not "${values.port}".`);
  return {
    preferredPort: port.data,
    // npm runs a script in the repository's root, and names the user's directory in INIT_CWD.
    dataDirectory: values['data-dir']
      ? path.resolve(process.env.INIT_CWD ?? '', values['data-dir'])
      : path.resolve('.preview'),
    shouldSetUp: !values['no-setup'],
    isLan: values.lan,
    isHelp: values.help,
  };
}
