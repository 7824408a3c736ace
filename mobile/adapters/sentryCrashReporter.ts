import * as Sentry from '@sentry/react-native';
import { type CrashReporter, createSentryReporter } from '@sidehop/core';
import Constants from 'expo-constants';

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  return createSentryReporter(Sentry, { dsn, release: Constants.expoConfig?.version });
}
