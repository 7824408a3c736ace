import { describe, expect, it } from 'vitest';

import { createDefaultDeviceName, deviceNameSchema, parseDeviceName } from './deviceName';

describe('parseDeviceName', () => {
  it.each([
    ['surrounding spaces', '  Kitchen iPad ', 'Kitchen iPad'],
    ['one character', 'x', 'x'],
    ['32 characters', 'x'.repeat(32), 'x'.repeat(32)],
    ['32 emoji', '🙂'.repeat(32), '🙂'.repeat(32)],
    ['32 decomposed letters', 'e\u0301'.repeat(32), 'é'.repeat(32)],
    ['an emoji with a joiner', '👩\u200d💻', '👩\u200d💻'],
    ['right-to-left text', 'هاتف', 'هاتف'],
  ])('accepts %s', (_, text, expectedName) => {
    expect(parseDeviceName(text)).toBe(expectedName);
  });

  it.each([
    ['the empty string', ''],
    ['only spaces', '   '],
    ['only invisible characters', '\u200b\u3164\u2800'],
    ['33 characters', 'x'.repeat(33)],
    ['a line feed', 'a\nb'],
    ['a line separator', 'a\u2028b'],
    ['a C1 control character', 'a\u009bb'],
    ['a right-to-left override', 'a\u202eb'],
    ['a directional isolate', 'a\u2067b'],
    ['an unpaired surrogate', 'a\ud83d'],
  ])('refuses %s', (_, text) => {
    expect(parseDeviceName(text)).toBeNull();
  });
});

describe('deviceNameSchema', () => {
  it('outputs the parsed name', () => {
    expect(deviceNameSchema.parse(' Cafe\u0301 ')).toBe('Café');
  });

  it.each([[42], [null], ['a\u202eb']])('refuses %j', (value) => {
    expect(deviceNameSchema.safeParse(value).success).toBe(false);
  });
});

describe('createDefaultDeviceName', () => {
  it.each([
    ['shortens a long name between code points', '🙂'.repeat(40), '🙂'.repeat(32)],
    ['removes control characters', 'Pixel\u0000 9\n', 'Pixel 9'],
    ['replaces a blank name', ' ', 'Sidehop device'],
  ])('%s', (_, systemName, expectedName) => {
    expect(createDefaultDeviceName(systemName)).toBe(expectedName);
  });
});
