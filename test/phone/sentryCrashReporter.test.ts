import * as Sentry from '@sentry/react-native';
import { SidehopError } from '@sidehop/core';

import { createSentryCrashReporter } from '../../mobile/adapters/sentryCrashReporter';

const mockSendEnvelope = jest.fn();

// The real SDK, with a transport that hands each envelope to the test and contacts no host.
jest.mock('@sentry/react-native', () => {
  // Loading the SDK starts an interval, which would delay Jest's exit.
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, transport })) };
});

const DSN = 'https://key@sentry.invalid/1';

const PRIVATE_VALUES = {
  'file name': 'Tax return 2031.pdf',
  path: '/storage/emulated/0/Download/Sidehop/Holiday',
  'Windows path': 'C:\\Users\\Holiday',
  PIN: 'PIN=482913',
  fingerprint: 'ab12'.repeat(16),
  address: '192.168.1.23',
  'device name': 'Kitchen tablet',
  'session id': '3f2b8c1e-7d4a-4b6f-9a55-0c1d2e3f4a5b',
};

/** A Hermes error that carries `value` in every field that an SDK integration could read. */
function createErrorWithValue(value) {
  const message = `Cannot read ${value}\n    at ${value}:1:2`;
  const error = new SidehopError('write_failed', message, { cause: new Error(value) });
  error.stack = `Error: ${message}\n    at commitFile (address at index.android.bundle:1:5821)`;
  return Object.assign(error, { detail: value });
}

async function getSentEnvelopes() {
  await Sentry.flush();
  return mockSendEnvelope.mock.calls.map(([envelope]) => envelope);
}

async function expectOneEnvelopeWithout(value) {
  const envelopes = await getSentEnvelopes();
  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toContain(JSON.stringify(value).slice(1, -1));
}

const handleErrorByDefault = jest.fn();
let handleUncaughtError;

beforeAll(() => {
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(handleErrorByDefault);
  jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation((handler) => {
    handleUncaughtError = handler;
  });
});

beforeEach(() => {
  jest.clearAllMocks();
  mockSendEnvelope.mockResolvedValue({});
  Sentry.getIsolationScope().clear();
});

describe.each(Object.entries(PRIVATE_VALUES))('an outgoing envelope has no %s', (_, value) => {
  it('from a reported error', async () => {
    createSentryCrashReporter(DSN).reportError(createErrorWithValue(value));

    await expectOneEnvelopeWithout(value);
  });

  it.each([
    ['string', value],
    ['object', { [value]: value }],
  ])('from a thrown %s', async (_, thrownValue) => {
    createSentryCrashReporter(DSN).reportError(thrownValue);

    await expectOneEnvelopeWithout(value);
  });

  it('from an uncaught error', async () => {
    createSentryCrashReporter(DSN);

    await handleUncaughtError(createErrorWithValue(value), true);

    await expectOneEnvelopeWithout(value);
  });

  it('from the scope', async () => {
    const crashReporter = createSentryCrashReporter(DSN);
    Sentry.getIsolationScope()
      .setUser({ username: value })
      .setTag('detail', value)
      .setExtra('detail', value)
      .setContext('device', { name: value })
      .addBreadcrumb({ message: value })
      .addAttachment({ filename: value, data: value });

    crashReporter.reportError(new Error('Unexpected state'));

    await expectOneEnvelopeWithout(value);
  });
});

describe('Sentry crash reporter', () => {
  it('sends the error code and the frames of the bundle', async () => {
    createSentryCrashReporter(DSN).reportError(createErrorWithValue('photo.jpg'));

    const [[, [[, event]]]] = await getSentEnvelopes();

    expect(event.tags).toEqual({ errorCode: 'write_failed' });
    expect(event.exception.values[0].stacktrace.frames).toEqual([
      { filename: 'app:///index.android.bundle', function: 'commitFile', lineno: 1, colno: 5821 },
    ]);
  });

  it('tells the server not to infer the IP address', async () => {
    createSentryCrashReporter(DSN).reportError(new Error('Unexpected state'));

    const [[, [[, event]]]] = await getSentEnvelopes();

    expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  });

  it.each([undefined, ''])('never starts the SDK when the DSN is %p', (dsn) => {
    createSentryCrashReporter(dsn).reportError(new Error('Unexpected state'));

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('drops an event that the server refuses, without a retry', async () => {
    mockSendEnvelope.mockRejectedValue(new Error('Network request failed'));

    createSentryCrashReporter(DSN).reportError(new Error('Unexpected state'));

    expect(await getSentEnvelopes()).toHaveLength(1);
  });

  it('passes an uncaught error on to React Native when sending fails', async () => {
    mockSendEnvelope.mockRejectedValue(new Error('Network request failed'));
    createSentryCrashReporter(DSN);
    const error = new Error('Unexpected state');

    await handleUncaughtError(error, true);

    expect(handleErrorByDefault).toHaveBeenCalledWith(error, true);
  });
});
