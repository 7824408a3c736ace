import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

const INTERNET_ZONE_IDENTIFIER = '[ZoneTransfer]\r\nZoneId=3\r\n';
// The flags of a download that the user has not opened yet, as browsers write them.
const QUARANTINE_FLAGS = '0081';

/**
 * Makes SmartScreen or Gatekeeper check the files before they run. Never rejects, because volumes
 * such as FAT cannot hold the mark. On Windows this changes the modification time.
 */
export async function markAsDownloaded(
  paths: string[],
  platform = process.platform,
): Promise<void> {
  if (platform === 'win32') {
    await Promise.allSettled(
      paths.map((path) => writeFile(`${path}:Zone.Identifier`, INTERNET_ZONE_IDENTIFIER)),
    );
  } else if (platform === 'darwin' && paths.length > 0) {
    await setQuarantineAttribute(paths).catch(() => undefined);
  }
}

/** Node has no API for extended attributes. The paths are absolute, so none parses as an option. */
async function setQuarantineAttribute(paths: string[]): Promise<void> {
  const hexSeconds = Math.floor(Date.now() / 1000).toString(16);
  const value = `${QUARANTINE_FLAGS};${hexSeconds};Sidehop;`;
  await promisify(execFile)('/usr/bin/xattr', [
    '-w',
    '-s',
    'com.apple.quarantine',
    value,
    ...paths,
  ]);
}
