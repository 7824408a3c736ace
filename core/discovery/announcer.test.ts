import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEVICE_PLATFORMS } from '../identity/types';
import { createAnnouncement } from '../protocol/schemas';
import { convertToBytes } from '../support/bytes';
import { parseAnnouncement } from './announcer';

const REMOTE_IP = '192.168.1.20';
const PROPERTY_OPTIONS = { seed: 48620, numRuns: 500 };

const peerArbitrary = fc.record({
  deviceId: fc.uuid(),
  name: fc.string({ unit: fc.constantFrom(...'aZ9é’"\\<漢🙂'), minLength: 1, maxLength: 32 }),
  platform: fc.constantFrom(...DEVICE_PLATFORMS),
  fingerprint: fc.stringMatching(/^[0-9a-f]{64}$/),
  ip: fc.constant(REMOTE_IP),
  port: fc.integer({ min: 1, max: 65_535 }),
});

const invalidFieldArbitrary = fc.oneof(
  fc.record({ v: fc.integer({ min: 2 }) }),
  fc.record({ port: fc.oneof(fc.integer({ max: 0 }), fc.integer({ min: 65_536 }), fc.string()) }),
  fc.record({ fp: fc.string({ maxLength: 63 }) }),
  fc.record({ name: fc.stringMatching(/^[a-z]{33,80}$/) }),
  fc.record({ name: fc.constantFrom('', ' ', 'a\u0000b', 'a\u202eb') }),
  fc.record({ platform: fc.constantFrom('linux', 'IOS', '') }),
  fc.dictionary(
    fc.constantFrom('v', 'deviceId', 'name', 'platform', 'port', 'fp'),
    fc.constantFrom(undefined, null, true, [], {}),
    { minKeys: 1 },
  ),
);

function encodeAnnouncement(peer, fields = {}) {
  return convertToBytes(JSON.stringify({ ...createAnnouncement(peer, peer.port), ...fields }));
}

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), PROPERTY_OPTIONS);
}

describe('parseAnnouncement', () => {
  it('returns the device that any valid announcement describes', () => {
    assertProperty(peerArbitrary, (peer) => {
      expect(parseAnnouncement(encodeAnnouncement(peer), REMOTE_IP)).toEqual(peer);
    });
  });

  it('ignores unknown fields, a claimed address among them', () => {
    const fieldsArbitrary = fc.record({ ip: fc.ipV4(), extra: fc.jsonValue({ maxDepth: 1 }) });

    assertProperty(peerArbitrary, fieldsArbitrary, (peer, fields) => {
      expect(parseAnnouncement(encodeAnnouncement(peer, fields), REMOTE_IP)).toEqual(peer);
    });
  });

  it('drops any announcement with an invalid or missing field', () => {
    assertProperty(peerArbitrary, invalidFieldArbitrary, (peer, fields) => {
      expect(parseAnnouncement(encodeAnnouncement(peer, fields), REMOTE_IP)).toBeNull();
    });
  });

  it('drops any truncated announcement', () => {
    assertProperty(peerArbitrary, fc.nat(), (peer, length) => {
      const message = encodeAnnouncement(peer);

      expect(parseAnnouncement(message.subarray(0, length % message.length), REMOTE_IP)).toBeNull();
    });
  });

  it('drops arbitrary bytes and arbitrary JSON', () => {
    const jsonArbitrary = fc.json().map((text) => convertToBytes(text));

    assertProperty(fc.oneof(fc.uint8Array(), jsonArbitrary), (message) => {
      expect(parseAnnouncement(message, REMOTE_IP)).toBeNull();
    });
  });
});
