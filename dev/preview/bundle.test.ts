import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { expect, it, onTestFinished } from 'vitest';

import { buildBrowserBundle } from './bundle';

it('refuses an entry point that imports a Node module', async () => {
  const { writeFile, dispose } = createTemporaryDirectory();
  onTestFinished(dispose);

  const build = buildBrowserBundle(writeFile('main.ts', "import 'node:fs';"));

  await expect(build).rejects.toThrow('Could not resolve "node:fs"');
});
