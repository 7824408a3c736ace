import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isValidRelativePath } from '../protocol/relativePath';
import { createRelativePath } from './payload';

describe('createRelativePath', () => {
  it.each([
    [['Trip', 'take2..mp4'], 'Trip/take2..mp4'],
    [['Icon\r'], 'Icon_'],
    [['AC/DC.mp3'], 'AC_DC.mp3'],
    [['\\notes'], '_notes'],
    [['C:', 'a.txt'], 'C_/a.txt'],
    [['a\\..\\b'], 'a_.._b'],
    [['Trip', '..'], 'Trip/_'],
    [[`${'é'.repeat(200)}.pdf`], `${'é'.repeat(125)}.pdf`],
  ])('joins %j as %j', (segments, expected) => {
    expect(createRelativePath(segments)).toBe(expected);
  });

  it('makes a valid path of any names', () => {
    const unit = fc.constantFrom('.', '/', '\\', ':', 'c', '\n', '🙂', 'x'.repeat(100));
    const segmentsArbitrary = fc.array(fc.string({ unit }), { minLength: 1 });
    const property = fc.property(segmentsArbitrary, (segments) => {
      expect(isValidRelativePath(createRelativePath(segments))).toBe(true);
    });
    fc.assert(property, { seed: 48620, numRuns: 2000 });
  });
});
