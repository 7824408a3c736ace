import { describe, expect, it } from 'vitest';

import { isValidRelativePath } from './relativePath';

const createPathOfLength = (byteCount: number) =>
  'a/'.repeat(byteCount / 2 - 1).padEnd(byteCount, 'b');

describe('isValidRelativePath', () => {
  it.each([
    'take2..mp4',
    'And then... (draft).zip',
    'v1..v2/diff.txt',
    '...',
    '.env',
    'a:b.txt',
    'a\\b.txt',
    'x%2F..%2Fy.txt',
    'año 🙂.png',
  ])('accepts %j', (path) => {
    expect(isValidRelativePath(path)).toBe(true);
  });

  it.each([
    '',
    '.',
    '..',
    '../x',
    'a/../../x',
    'a/..',
    'a\\..\\x',
    '..\\x',
    'a/./b',
    'a//b',
    'a/',
    '/x',
    '\\x',
    'C:/x',
    'c:\\x',
    'a\u0000b',
    'a\rb',
    'a\u007fb',
    'a\u0085b',
  ])('refuses %j', (path) => {
    expect(isValidRelativePath(path)).toBe(false);
  });

  it.each([
    { title: 'a segment of 255 bytes', path: `${'é'.repeat(127)}a`, expected: true },
    { title: 'a segment of 256 bytes', path: 'é'.repeat(128), expected: false },
    { title: 'a path of 4,096 bytes', path: createPathOfLength(4096), expected: true },
    { title: 'a path of 4,097 bytes', path: createPathOfLength(4097), expected: false },
  ])('answers $expected for $title', ({ path, expected }) => {
    expect(isValidRelativePath(path)).toBe(expected);
  });
});
