import { ERROR_CODES, type ErrorCode, SidehopError } from '../protocol/errors';

interface StackFrame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
}

interface CrashException {
  type?: string;
  mechanism?: { type: string; handled?: boolean };
  stacktrace?: { frames?: StackFrame[] };
}

/** The fields of a Sentry event that may leave the device. */
export interface CrashEvent {
  event_id?: string;
  timestamp?: number;
  level?: 'fatal' | 'error' | 'warning' | 'log' | 'info' | 'debug';
  release?: string;
  dist?: string;
  environment?: string;
  exception?: { values?: CrashException[] };
}

export interface ScrubbedCrashEvent extends CrashEvent {
  /** Sentry's mark of an error event. */
  type: undefined;
  platform: 'javascript';
  tags: { errorCode?: ErrorCode };
}

const BUNDLE_NAME_PATTERN =
  /(?:^|[/\\ ])(index(?:\.(?:android|ios|windows|macos))?\.bundle|main\.(?:jsbundle|cjs))$/;
/** Only the last identifier: V8 may qualify it with a property name, which is data. */
const FUNCTION_NAME_PATTERN = /(?:^|[. ])([A-Za-z_$][\w$]{0,47})$/;
const EXCEPTION_TYPE_PATTERN = /^([A-Z][A-Za-z]{0,40})?(Error|Exception)$/;

/**
 * Sentry parses frames out of `error.stack`, which includes the message, so a path in a message
 * can arrive as a frame. Only a frame inside one of the app's bundles is kept.
 */
function scrubFrame({ filename = '', function: name = '', lineno, colno }: StackFrame) {
  const bundleName = BUNDLE_NAME_PATTERN.exec(filename)?.[1];
  if (bundleName === undefined) return [];
  const functionName = FUNCTION_NAME_PATTERN.exec(name)?.[1];
  return [{ filename: `app:///${bundleName}`, function: functionName, lineno, colno }];
}

function scrubException({ type = '', mechanism, stacktrace }: CrashException): CrashException {
  return {
    type: EXCEPTION_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: { type: 'generic', handled: mechanism?.handled !== false },
    stacktrace: { frames: (stacktrace?.frames ?? []).flatMap(scrubFrame) },
  };
}

/**
 * Rebuilds `event` from an allow-list, so that a field which a later SDK adds is dropped too.
 * `originalException` is the one in the hint of `beforeSend`; only its error code is used.
 */
export function scrubCrashEvent(
  event: CrashEvent,
  originalException?: unknown,
): ScrubbedCrashEvent {
  const hasErrorCode =
    originalException instanceof SidehopError && ERROR_CODES.includes(originalException.code);
  return {
    type: undefined,
    platform: 'javascript',
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    exception: { values: (event.exception?.values ?? []).map(scrubException) },
    tags: hasErrorCode ? { errorCode: originalException.code } : {},
  };
}
