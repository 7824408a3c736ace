import { countUtf8Bytes } from '../support/bytes';
import { MAX_PATH_BYTES, MAX_SEGMENT_BYTES } from './constants';

export const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/g;
export const ABSOLUTE_PATH_PREFIX = /^([a-z]:)?[/\\]/i;
/** `..` between separators, where a backslash counts as one. */
export const PARENT_SEGMENT = /(^|[/\\])\.\.([/\\]|$)/;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function isWithinByteLimit(text: string, maxBytes: number): boolean {
  return text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxBytes || countUtf8Bytes(text) <= maxBytes;
}

function isValidSegment(segment: string): boolean {
  return segment !== '' && segment !== '.' && isWithinByteLimit(segment, MAX_SEGMENT_BYTES);
}

export function isValidRelativePath(relativePath: string): boolean {
  return (
    isWithinByteLimit(relativePath, MAX_PATH_BYTES) &&
    !ABSOLUTE_PATH_PREFIX.test(relativePath) &&
    !PARENT_SEGMENT.test(relativePath) &&
    relativePath.search(CONTROL_CHARACTERS) === -1 &&
    relativePath.split('/').every(isValidSegment)
  );
}

/** `directoryPath` is the empty string at the top level. */
export function splitPath(relativePath: string): { directoryPath: string; name: string } {
  const separatorIndex = relativePath.lastIndexOf('/');
  return {
    directoryPath: relativePath.slice(0, Math.max(separatorIndex, 0)),
    name: relativePath.slice(separatorIndex + 1),
  };
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}
