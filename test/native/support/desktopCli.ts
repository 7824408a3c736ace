import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@sidehop/dev/repositoryDirectory';

import { createOutputDirectory, getPackageDirectory, runCommand } from './repository';

function runDesktopCli(args) {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  const cwd = path.join(REPOSITORY_DIRECTORY, 'desktop');
  return runCommand(process.execPath, [cliPath, ...args], { cwd, env: { NODE_ENV: 'production' } });
}

/** Resolves with the path of the release bundle. Its source map is beside it. */
export async function buildDesktopBundle(platform) {
  const bundlePath = path.join(await createOutputDirectory(), `${platform}.js`);
  await runDesktopCli([
    ...['bundle', '--platform', platform, '--entry-file', 'index.ts'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);
  return bundlePath;
}

/** The configuration that autolinking reads. Its Windows part is empty on other systems. */
export async function readDesktopConfig() {
  return JSON.parse(await runDesktopCli(['config']));
}
