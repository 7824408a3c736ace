import type { Clock } from '../interfaces/clock';
import { MAX_ENTRY_COUNT } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { isValidRelativePath } from '../protocol/relativePath';
import {
  offeredDirectorySchema,
  offeredFileSchema,
  prepareRequestSchema,
  type SenderClaim,
} from '../protocol/schemas';
import { parseJson, parseValue } from '../protocol/validation';
import { mapInTimeSlices } from '../support/timeSlicing';
import type { Offer } from '../transfer/itemList';

/**
 * `JSON.parse` needs over a gigabyte for 64 MiB of `[{},{},…]`. These limits leave room for
 * a few brackets, commas and colons in every path.
 */
const MAX_COUNT_PER_ENTRY_BY_CHARACTER = { '{': 4, '[': 6, ',': 16, ':': 9 };

function assertValueCount(text: string): void {
  for (const [character, maxCountPerEntry] of Object.entries(MAX_COUNT_PER_ENTRY_BY_CHARACTER)) {
    const maxCount = maxCountPerEntry * MAX_ENTRY_COUNT;
    let index = text.indexOf(character);
    for (let count = 0; index !== -1; count += 1) {
      if (count === maxCount) {
        throw new SidehopError(
          'request_too_large',
          `The body has over ${maxCount} of "${character}"`,
        );
      }
      index = text.indexOf(character, index + 1);
    }
  }
}

function assertEntryCount(entryCount: number): void {
  if (entryCount === 0)
    throw new SidehopError('invalid_request', 'files and directories are empty');
  if (entryCount > MAX_ENTRY_COUNT) {
    const message = `entryCount (${entryCount}) exceeds ${MAX_ENTRY_COUNT}`;
    throw new SidehopError('request_too_large', message);
  }
}

function assertPath(relativePath: string, index: number): void {
  if (!isValidRelativePath(relativePath)) {
    throw new SidehopError(
      'invalid_path',
      `The path at index ${index} is not a valid relative path`,
    );
  }
}

function parseFiles(clock: Clock, values: unknown[]): Promise<Offer['files']> {
  const ids = new Set<string>();
  let totalBytes = 0;
  return mapInTimeSlices(clock, values, (value, index) => {
    const file = parseValue(offeredFileSchema, value, 'invalid_request');
    assertPath(file.relativePath, index);
    if (ids.has(file.id))
      throw new SidehopError('invalid_request', `files[${index}].id is repeated`);
    ids.add(file.id);
    totalBytes += file.size;
    if (!Number.isSafeInteger(totalBytes)) {
      throw new SidehopError('invalid_request', 'totalBytes is not a safe integer');
    }
    return file;
  });
}

function parseDirectories(clock: Clock, values: unknown[]): Promise<Offer['directories']> {
  return mapInTimeSlices(clock, values, (value, index) => {
    const relativePath = parseValue(offeredDirectorySchema, value, 'invalid_request');
    assertPath(relativePath, index);
    return relativePath;
  });
}

/** Validates the body of a `/prepare` request. */
export async function parsePrepareBody(
  clock: Clock,
  text: string,
): Promise<{ sender: SenderClaim; offer: Offer }> {
  assertValueCount(text);
  const { sender, files, directories } = parseJson(prepareRequestSchema, text, 'invalid_request');
  assertEntryCount(files.length + directories.length);
  return {
    sender,
    offer: {
      files: await parseFiles(clock, files),
      directories: await parseDirectories(clock, directories),
    },
  };
}
