import type { CrashReporter } from '../interfaces/crashReporter';
import { type CrashEvent, scrubCrashEvent } from './scrubCrashEvent';

const SENTRY_OPTIONS = {
  // Native crash reports bypass `beforeSend`, so they could not be scrubbed.
  enableNative: false,
  enableNativeNagger: false,
  // The defaults collect breadcrumbs and device data, and give every frame the bundle's file name,
  // which `scrubCrashEvent` uses to tell a frame from a line of the message.
  defaultIntegrations: false,
  enableAutoSessionTracking: false,
  sendClientReports: false,
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  beforeSend(event: CrashEvent, hint: { originalException?: unknown; attachments?: unknown[] }) {
    // Attachments enter the envelope from the hint, not from the event.
    hint.attachments = [];
    return scrubCrashEvent(event, hint.originalException);
  },
} as const;

interface SentrySettings {
  /** Without one, the SDK is never started. */
  dsn: string | undefined;
  /** The app's version. */
  release: string | undefined;
}

/** The part of `@sentry/react-native` that Sidehop calls. */
interface SentrySdk<Integration> {
  init(options: typeof SENTRY_OPTIONS & SentrySettings & { integrations: Integration[] }): void;
  /** Reports uncaught exceptions and unhandled rejections. */
  reactNativeErrorHandlersIntegration(): Integration;
  dedupeIntegration(): Integration;
  captureException(error: unknown): unknown;
}

export function createSentryReporter<Integration>(
  sdk: SentrySdk<Integration>,
  settings: SentrySettings,
): CrashReporter {
  if (!settings.dsn) return { reportError: () => undefined };
  const integrations = [sdk.reactNativeErrorHandlersIntegration(), sdk.dedupeIntegration()];
  sdk.init({ ...SENTRY_OPTIONS, ...settings, integrations });
  return { reportError: (error) => void sdk.captureException(error) };
}
