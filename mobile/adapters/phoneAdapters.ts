import { systemClock, type EngineAdapters } from '@sidehop/core';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { phoneCryptoProvider } from './phoneCryptoProvider';
import { createPhoneDownloadStorage } from './phoneDownloadStorage';
import { createPhoneFileSource } from './phoneFileSource';
import { createPhoneKeyValueStore } from './phoneKeyValueStore';
import { createPhoneMulticastSocket } from './phoneMulticastSocket';
import { createPhoneNetworkMonitor } from './phoneNetworkMonitor';
import { phoneSecretStore } from './phoneSecretStore';
import { createPhoneTransport } from './phoneTransport';
import { createSentryCrashReporter } from './sentryCrashReporter';

// Expo replaces each `process.env.EXPO_PUBLIC_*` expression with its value when it bundles.
declare const process: { env: { EXPO_PUBLIC_SENTRY_DSN?: string } };

export function createPhoneAdapters(): EngineAdapters {
  return {
    // First, so that it reports an exception from the creation of any other adapter.
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    defaultDeviceName: Constants.deviceName ?? '',
    transport: createPhoneTransport(),
    multicastSocket: createPhoneMulticastSocket(),
    networkMonitor: createPhoneNetworkMonitor(systemClock),
    fileSource: createPhoneFileSource(),
    downloadStorage: createPhoneDownloadStorage(),
    keyValueStore: createPhoneKeyValueStore(),
    secretStore: phoneSecretStore,
    cryptoProvider: phoneCryptoProvider,
    clock: systemClock,
  };
}
