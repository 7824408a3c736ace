import mime from 'mime';

import type { FileCategory } from './types';

const DEFAULT_MIME_TYPE = 'application/octet-stream';

const CATEGORY_PATTERNS: [FileCategory, RegExp][] = [
  ['image', /^image\//],
  ['video', /^(video\/|application\/mp4$)/],
  ['audio', /^audio\//],
  ['archive', /^application\/(x-|vnd\.)?(zip|rar|7z|g?tar|gzip|bzip2?|xz|zstd)(-compressed)?$/],
  ['document', /^text\//],
  ['document', /^application\/(pdf|rtf|msword|json|xml|epub\+zip)$/],
  ['document', /^application\/vnd\.(ms-(word|excel|powerpoint)|apple\.(pages|numbers|keynote))/],
  ['document', /^application\/vnd\.(openxmlformats-officedocument|oasis\.opendocument)\./],
];

/** Extensions that people send and the `mime` database lacks. */
const EXTRA_MIME_TYPES = new Map([
  ['tgz', 'application/gzip'],
  ['zst', 'application/zstd'],
  ['arw', 'image/x-sony-arw'],
  ['cr2', 'image/x-canon-cr2'],
  ['cr3', 'image/x-canon-cr3'],
  ['nef', 'image/x-nikon-nef'],
  ['orf', 'image/x-olympus-orf'],
  ['raf', 'image/x-fuji-raf'],
  ['rw2', 'image/x-panasonic-rw2'],
]);

/** The MIME type of the extension of `name`, which may be a relative path. */
export function getMimeType(name: string): string {
  // `mime` alone would take a file named "zip" for an archive.
  const extension = /[^/]\.([^./]+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  return EXTRA_MIME_TYPES.get(extension) ?? mime.getType(extension) ?? DEFAULT_MIME_TYPE;
}

function findCategory(mimeType: string): FileCategory | undefined {
  const essence = mimeType.replace(/;.*/, '').trim().toLowerCase();
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(essence))?.[0];
}

/** Classifies by `mimeType`, and by the extension of `name` if that type has no category. */
export function getFileCategory(name: string, mimeType = DEFAULT_MIME_TYPE): FileCategory {
  return findCategory(mimeType) ?? findCategory(getMimeType(name)) ?? 'other';
}
