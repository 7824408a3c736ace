// Writes the self-contained sidecar to `sidecar/dist/`.

import { cp, readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { build } from 'esbuild';

const SIDECAR_DIRECTORY = dirname(import.meta.dirname);
const OUTPUT_DIRECTORY = join(SIDECAR_DIRECTORY, 'dist');

/** A native addon cannot be bundled. npm has installed its binary for this computer's platform. */
async function copyKeyringPackages(): Promise<void> {
  const scopeDirectory = dirname(
    dirname(createRequire(import.meta.url).resolve('@napi-rs/keyring')),
  );
  for (const name of await readdir(scopeDirectory)) {
    if (!name.startsWith('keyring')) continue;
    const destination = join(OUTPUT_DIRECTORY, 'node_modules/@napi-rs', name);
    await cp(join(scopeDirectory, name), destination, { recursive: true });
  }
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: SIDECAR_DIRECTORY,
  entryPoints: { main: 'main.ts', fileWorker: 'adapters/worker/main.ts' },
  outdir: OUTPUT_DIRECTORY,
  outExtension: { '.js': '.cjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['@napi-rs/keyring'],
  define: { 'import.meta.dirname': '__dirname' },
});
await copyKeyringPackages();
