import { describe, expect, it } from 'vitest';

import { SidehopError } from '../protocol/errors';
import { scrubCrashEvent } from './scrubCrashEvent';

function createEventWithSecret(secret) {
  const frames = [
    { filename: secret, abs_path: secret, function: 'readFile' },
    { filename: `${secret}/main.jsbundle`, function: secret, vars: { secret }, module: secret },
  ];
  const mechanism = { type: secret, handled: false, data: { secret } };
  return {
    message: secret,
    server_name: secret,
    transaction: secret,
    fingerprint: [secret],
    user: { ip_address: secret },
    request: { url: secret },
    tags: { secret },
    extra: { secret },
    contexts: { device: { name: secret } },
    breadcrumbs: [{ message: secret }],
    field_of_a_later_sdk: secret,
    exception: { values: [{ type: secret, value: secret, mechanism, stacktrace: { frames } }] },
  };
}

function scrubFrames(frames) {
  const event = { exception: { values: [{ stacktrace: { frames } }] } };
  return scrubCrashEvent(event).exception.values[0].stacktrace.frames;
}

describe('scrubCrashEvent', () => {
  it.each([
    ['a file name', 'passport.pdf'],
    ['a path', '/Users/owner/Documents/taxes'],
    ['a content URI', 'content://media/external/images/42'],
    ['a PIN', '482913'],
    ['a fingerprint', 'ab12'.repeat(16)],
    ['an address', '192.168.1.20'],
    ['a device name', 'Kitchen iPad'],
    ['a session id', 'f47ac10b-58cc-4372-a567-0e02b2c3d479'],
  ])('removes %s from every field', (_, secret) => {
    const exception = Object.assign(new Error(secret), { code: secret });

    const scrubbedEvent = scrubCrashEvent(createEventWithSecret(secret), exception);

    expect(JSON.stringify(scrubbedEvent)).not.toContain(secret);
  });

  it('keeps the release, the exception type and the error code', () => {
    const event = { release: 'sidehop@1.0.0', exception: { values: [{ type: 'SidehopError' }] } };

    expect(scrubCrashEvent(event, new SidehopError('write_failed', 'EIO'))).toMatchObject({
      ...event,
      tags: { errorCode: 'write_failed' },
    });
  });

  it.each([
    ['address at index.android.bundle', 'index.android.bundle'],
    ['/var/containers/Bundle/Application/1A2B/Sidehop.app/main.jsbundle', 'main.jsbundle'],
    ['C:\\Users\\owner\\Sidehop\\sidecar\\main.cjs', 'main.cjs'],
  ])('keeps the position of a frame in %s', (filename, bundleName) => {
    expect(scrubFrames([{ filename, lineno: 1, colno: 2048 }])).toEqual([
      { filename: `app:///${bundleName}`, lineno: 1, colno: 2048 },
    ]);
  });

  it.each([
    ['loadPages', 'loadPages'],
    ['async HistoryStore.loadPages', 'loadPages'],
    ['<anonymous>', undefined],
  ])('reduces the function name %s to %s', (name, expectedName) => {
    expect(scrubFrames([{ filename: 'main.cjs', function: name }])[0].function).toBe(expectedName);
  });
});
