import type { DevicePlatform } from '../identity/types';
import { MAX_SEGMENT_BYTES } from '../protocol/constants';
import { isWithinByteLimit } from '../protocol/relativePath';
import { countUtf8Bytes } from '../support/bytes';

/** A short last part, or `.tar` with its compression, as in `.tar.gz`. */
const EXTENSION = /(\.tar)?\.[^.\s]{1,16}$/i;
const BIDIRECTIONAL_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
/** iOS drops a leading one on the way to native code, which would turn `\ufeff..` into `..`. */
const BYTE_ORDER_MARKS = /\ufeff/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
/**
 * HFS+ and Android's volumes ignore invisible characters when they compare names, and a provider
 * may trim white space. Either could take a name that has only these and dots for `.` or `..`.
 */
const IGNORABLE_CHARACTERS = /[\s\p{Default_Ignorable_Code_Point}]/gu;
const DIRECTORY_ALIASES = ['', '.', '..'];
const FAT_FORBIDDEN_CHARACTERS = /[<>:"\\|?*]/g;
const TRAILING_DOTS_AND_SPACES = /[. ]+$/;
const WINDOWS_RESERVED_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(\.|$)/i;

/** A leading dot starts no extension: the stem of `.env` is `.env`. */
function splitExtension(name: string): { stem: string; extension: string } {
  const extension = EXTENSION.exec(name.slice(1))?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Shortens `stem`, at a character boundary, until it fits in one segment with `ending`. */
function joinWithinLimit(stem: string, ending: string): string {
  if (isWithinByteLimit(stem + ending, MAX_SEGMENT_BYTES)) return stem + ending;
  let remainingBytes = MAX_SEGMENT_BYTES - countUtf8Bytes(ending);
  let shortStem = '';
  for (const character of stem) {
    remainingBytes -= countUtf8Bytes(character);
    if (remainingBytes < 0) break;
    shortStem += character;
  }
  return shortStem + ending;
}

/** Fits `name` into one segment, and keeps its extension. */
export function shortenName(name: string): string {
  if (isWithinByteLimit(name, MAX_SEGMENT_BYTES)) return name;
  const { stem, extension } = splitExtension(name);
  return joinWithinLimit(stem, extension);
}

/** `photo (1).jpg` for a `suffixNumber` of 1, and `name` itself for 0. */
export function addFileSuffix(name: string, suffixNumber: number): string {
  if (suffixNumber === 0) return name;
  const { stem, extension } = splitExtension(name);
  return joinWithinLimit(stem, ` (${suffixNumber})${extension}`);
}

export function addDirectorySuffix(name: string, suffixNumber: number): string {
  return suffixNumber === 0 ? name : joinWithinLimit(name, ` (${suffixNumber})`);
}

function escapeDirectoryAlias(name: string): string {
  const isAlias = DIRECTORY_ALIASES.includes(name.replace(IGNORABLE_CHARACTERS, ''));
  return isAlias ? name.replace(IGNORABLE_CHARACTERS, '_') : name;
}

/** Makes one valid path segment legal on `platform`. */
export function sanitizeName(segment: string, platform: DevicePlatform): string {
  const normalizedName = segment
    .replace(SURROGATES, (match) => (match.length === 2 ? match : '_'))
    .replace(BIDIRECTIONAL_OVERRIDES, '_')
    .replace(BYTE_ORDER_MARKS, '_')
    .normalize('NFC');
  // Shortened before the checks, because the cut can leave a name that they must catch.
  const name = escapeDirectoryAlias(shortenName(normalizedName));
  if (platform === 'ios' || platform === 'macos') return name;

  const isReserved = platform === 'windows' && WINDOWS_RESERVED_NAME.test(name);
  return (isReserved ? shortenName(`_${name}`) : name)
    .replace(FAT_FORBIDDEN_CHARACTERS, '_')
    .replace(TRAILING_DOTS_AND_SPACES, (match) => '_'.repeat(match.length));
}
