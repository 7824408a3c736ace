import { describe, expect, it } from 'vitest';

import { getFileCategory, getMimeType } from './category';

const EXTENSIONS_BY_CATEGORY = {
  image: 'jpg JPEG png gif heic webp avif svg dng cr3 nef',
  video: 'mp4 mov mkv avi webm m4v 3gp',
  audio: 'mp3 m4a wav flac ogg opus aac',
  document: 'pdf txt md csv rtf doc docx xls xlsx ppt pptx odt pages numbers epub',
  archive: 'zip rar 7z tar gz tar.gz tgz bz2 xz zst',
  other: 'apk exe dmg bin unknown constructor',
};

describe('getFileCategory', () => {
  it.each(
    Object.entries(EXTENSIONS_BY_CATEGORY).flatMap(([category, extensions]) =>
      extensions.split(' ').map((extension) => [`file.${extension}`, category]),
    ),
  )('classifies %s as %s', (name, expectedCategory) => {
    expect(getFileCategory(name)).toBe(expectedCategory);
  });

  it.each([
    ['scan.pdf', 'image/png', 'image'],
    ['notes', 'Text/Plain; charset=utf-8', 'document'],
    ['backup', 'application/x-zip-compressed', 'archive'],
    ['clip.mp4', 'application/octet-stream', 'video'],
    ['clip.mp4', '', 'video'],
  ])('classifies %s with the type "%s" as %s', (name, mimeType, expectedCategory) => {
    expect(getFileCategory(name, mimeType)).toBe(expectedCategory);
  });
});

describe('getMimeType', () => {
  it('uses the last extension of a path', () => {
    expect(getMimeType('site.zip/take2..PNG')).toBe('image/png');
  });

  it.each(['zip', '.zip', 'photos.zip/README', 'file.', ''])(
    'finds no extension in "%s"',
    (name) => {
      expect(getMimeType(name)).toBe('application/octet-stream');
    },
  );
});
