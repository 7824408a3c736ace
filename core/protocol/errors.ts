/** The codes that a receiver sends as `{error: CODE}`, each with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_path: 400,
  size_mismatch: 400,
  wrong_pin: 401,
  invalid_signature: 401,
  declined: 403,
  not_verified: 403,
  not_found: 404,
  unknown_session: 404,
  unknown_file: 404,
  busy: 409,
  invalid_state: 409,
  offset_mismatch: 409,
  expired: 410,
  cancelled: 410,
  request_too_large: 413,
  locked: 429,
  rate_limited: 429,
  write_failed: 500,
  insufficient_storage: 507,
} as const;

/** The codes that arise on one device, without a response. */
const LOCAL_ERROR_CODES = [
  'identity_mismatch',
  'unreachable',
  'connection_lost',
  'invalid_response',
  'source_changed',
  'source_unreadable',
  'not_trusted',
  'no_network',
  'listen_failed',
  'invalid_address',
  'invalid_argument',
  'download_directory_unavailable',
  'file_missing',
  'delete_failed',
  'secret_store_unavailable',
  'persistence_failed',
  'engine_unavailable',
  'internal_error',
] as const;

export type RefusalCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
export type ErrorCode = RefusalCode | (typeof LOCAL_ERROR_CODES)[number];

export const REFUSAL_CODES = Object.keys(HTTP_STATUS_BY_ERROR_CODE) as RefusalCode[];
export const ERROR_CODES: ErrorCode[] = [...REFUSAL_CODES, ...LOCAL_ERROR_CODES];

/** An expected failure. Callers branch on `code`; `message` is for developers only. */
export class SidehopError extends Error {
  override readonly name = 'SidehopError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getErrorCode(error: unknown, defaultCode: ErrorCode = 'internal_error'): ErrorCode {
  return error instanceof SidehopError ? error.code : defaultCode;
}
