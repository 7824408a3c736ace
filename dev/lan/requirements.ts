import { spawnSync } from 'node:child_process';

const DEBIAN_PACKAGE_BY_COMMAND = { ip: 'iproute2', nft: 'nftables', unshare: 'util-linux' };

/** Throws an error that says what to do, unless this computer can run a `Lan`. */
export function assertLanRequirements(): void {
  if (process.platform !== 'linux' || process.getuid?.() !== 0) {
    throw new Error('Network namespaces need Linux and root. Run this command with sudo on Linux.');
  }
  for (const [command, packageName] of Object.entries(DEBIAN_PACKAGE_BY_COMMAND)) {
    if (spawnSync(command, ['-V']).error) {
      throw new Error(`The command ${command} is missing. Install the package ${packageName}.`);
    }
  }
  if (spawnSync('unshare', ['--net', '--mount', 'true']).status !== 0) {
    throw new Error('Creating a namespace is not permitted. A container must be privileged.');
  }
}
