import { describe, expect, it } from 'vitest';

import { assessTrust, assessUnverifiedSender, getDisplayName } from './assessTrust';

const NEW_FINGERPRINT = 'b'.repeat(64);
const savedDevice = {
  fingerprint: 'a'.repeat(64),
  name: 'Café’s iPhone',
  nickname: 'Front desk',
  trusted: true,
};

describe('assessTrust', () => {
  it('trusts a saved fingerprint under any name', () => {
    expect(assessTrust([savedDevice], { ...savedDevice, name: 'Other' }).level).toBe('trusted');
  });

  it('reports a device whose trust was withdrawn', () => {
    expect(assessTrust([{ ...savedDevice, trusted: false }], savedDevice).level).toBe('untrusted');
  });

  it('reports an unknown name and fingerprint as new', () => {
    const device = { name: 'Café’s iPhone 2', fingerprint: NEW_FINGERPRINT };

    expect(assessTrust([savedDevice], device).level).toBe('new');
  });

  it('trusts both of two saved devices with one name', () => {
    const devices = [savedDevice, { ...savedDevice, fingerprint: NEW_FINGERPRINT }];

    expect(devices.map((device) => assessTrust(devices, device).level)).toEqual([
      'trusted',
      'trusted',
    ]);
  });

  it.each([
    ['unchanged', 'Café’s iPhone'],
    ['in another case', 'CAFÉ’S IPHONE'],
    ['with other spacing', 'Café’s\u00a0 i Phone'],
    ['with a zero-width space', 'Ca\u200bfé’s iPhone'],
    ['with a soft hyphen and a Hangul filler', 'Café’s iPh\u00adone\u3164'],
    ['decomposed', 'Cafe\u0301’s iPhone'],
    ['in full-width letters', 'Ｃａｆé’s iPhone'],
    ['with a straight apostrophe', "Café's iPhone"],
    ['that is its nickname', 'front DESK'],
  ])('warns of a new fingerprint with a saved name %s', (_, name) => {
    expect(assessTrust([savedDevice], { name, fingerprint: NEW_FINGERPRINT })).toEqual({
      level: 'changed',
      previousDevice: savedDevice,
    });
  });
});

describe('assessUnverifiedSender', () => {
  it.each([
    ['nothing saved', { name: 'Other', fingerprint: NEW_FINGERPRINT }, false],
    ['a saved name', { name: 'frontdesk', fingerprint: NEW_FINGERPRINT }, true],
    ['a saved fingerprint', { name: 'Other', fingerprint: savedDevice.fingerprint }, true],
  ])('stays unverified when the sender claims %s', (_, sender, hasConflict) => {
    expect(assessUnverifiedSender([savedDevice], sender)).toEqual({
      level: 'unverified',
      hasConflict,
    });
  });
});

describe('getDisplayName', () => {
  it('prefers the nickname of a saved fingerprint', () => {
    expect(getDisplayName([savedDevice], savedDevice)).toBe('Front desk');
  });

  it('gives no nickname to another device with the same name', () => {
    const device = { name: savedDevice.name, fingerprint: NEW_FINGERPRINT };

    expect(getDisplayName([savedDevice], device)).toBe(savedDevice.name);
  });
});
