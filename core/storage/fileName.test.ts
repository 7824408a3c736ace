import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEVICE_PLATFORMS } from '../identity/types';
import { isValidRelativePath } from '../protocol/relativePath';
import { addDirectorySuffix, addFileSuffix, sanitizeName, shortenName } from './fileName';

const PROPERTY_OPTIONS = { seed: 48620, numRuns: 500 };
const FRAGMENTS = [
  '.',
  ' ',
  ':',
  '\\',
  '?',
  'con',
  'e\u0301',
  '\u0958',
  '\u202e',
  '🙂',
  '\ud83d',
  '.tar',
  'x'.repeat(60),
];
const segmentArbitrary = fc
  .string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength: 50, size: 'max' })
  .filter(isValidRelativePath);

describe('sanitizeName', () => {
  it.each([
    ['macos', 'Cafe\u0301.txt', 'Caf\u00e9.txt'],
    ['macos', 'Lesson 1: <intro>?.txt', 'Lesson 1: <intro>?.txt'],
    ['ios', 'photo\u202egpj.exe', 'photo_gpj.exe'],
    ['ios', '\ufeff..', '_..'],
    ['ios', 'half\ud83d.txt', 'half_.txt'],
    ['android', 'año 🙂.png', 'año 🙂.png'],
    ['android', 'Lesson 1: <intro>?.txt', 'Lesson 1_ _intro__.txt'],
    ['android', 'aux.c', 'aux.c'],
    ['windows', 'a\\b|c*"d', 'a_b_c__d'],
    ['windows', 'Con.Notes.2024', '_Con.Notes.2024'],
    ['windows', 'aux.c', '_aux.c'],
    ['windows', 'LPT0', '_LPT0'],
    ['windows', 'nul .txt', '_nul .txt'],
    ['windows', 'console.txt', 'console.txt'],
    ['windows', 'Acme Inc.', 'Acme Inc_'],
    ['windows', 'notes. .', 'notes___'],
    ['windows', 'x%2Fy #3.txt', 'x%2Fy #3.txt'],
  ])('on %s turns %j into %j', (platform, segment, expected) => {
    expect(sanitizeName(segment, platform)).toBe(expected);
  });

  it.each([
    ['macos', '.\u200c.', '._.'],
    ['macos', '\u200d.', '_.'],
    ['macos', '\u206a', '_'],
    ['ios', '.. ', '.._'],
    ['android', '..\u200b', '.._'],
    ['android', '..\u00a0', '.._'],
    ['android', '\u3000', '_'],
  ])('on %s replaces what a volume may ignore in %j', (platform, segment, expected) => {
    expect(sanitizeName(segment, platform)).toBe(expected);
  });

  it('keeps a joiner inside a visible name', () => {
    expect(sanitizeName('👩\u200d💻 1.png', 'macos')).toBe('👩\u200d💻 1.png');
  });

  it('prefixes a name that shortening turns into a Windows device name', () => {
    // 255 bytes, of which U+0958 doubles its 3 in NFC.
    const segment = `con${' '.repeat(247)}x.\u0958`;
    expect(sanitizeName(segment, 'windows')).toBe(`_con${' '.repeat(244)}.\u0915\u093c`);
  });

  it('keeps any valid segment a valid segment', () => {
    const property = fc.property(
      segmentArbitrary,
      fc.constantFrom(...DEVICE_PLATFORMS),
      (segment, platform) => {
        expect(isValidRelativePath(sanitizeName(segment, platform))).toBe(true);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives any valid segment a name that Windows allows', () => {
    const property = fc.property(segmentArbitrary, (segment) => {
      expect(sanitizeName(segment, 'windows')).not.toMatch(/[<>:"\\|?*]|[. ]$|^con *(\.|$)/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('shortenName', () => {
  it('cuts at a character boundary and keeps the extension', () => {
    expect(shortenName(`${'🙂'.repeat(100)}.png`)).toBe(`${'🙂'.repeat(62)}.png`);
  });
});

describe('addFileSuffix', () => {
  it.each([
    ['photo.jpg', 'photo (1).jpg'],
    ['logs.tar.gz', 'logs (1).tar.gz'],
    ['.env', '.env (1)'],
    ['README', 'README (1)'],
    ['v1.2.zip', 'v1.2 (1).zip'],
    ['Dr. Jones', 'Dr. Jones (1)'],
    [`${'a'.repeat(251)}.txt`, `${'a'.repeat(247)} (1).txt`],
  ])('turns %j into %j', (name, expected) => {
    expect(addFileSuffix(name, 1)).toBe(expected);
  });

  it('gives any name a different valid segment for each number', () => {
    const numbersArbitrary = fc.uniqueArray(fc.nat(100_000), { minLength: 2 });
    const property = fc.property(segmentArbitrary, numbersArbitrary, (segment, numbers) => {
      const names = numbers.map((number) =>
        addFileSuffix(sanitizeName(segment, 'windows'), number),
      );
      expect(new Set(names.filter(isValidRelativePath)).size).toBe(numbers.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('addDirectorySuffix', () => {
  it('puts the suffix at the end of a name with a dot', () => {
    expect(addDirectorySuffix('v1.2', 3)).toBe('v1.2 (3)');
  });
});
