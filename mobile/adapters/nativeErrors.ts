import { type ErrorCode, SidehopError } from '@sidehop/core';

/** A rejection from a native module is not always an `Error`, but it has a `code`. */
export function hasNativeCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Rejects with `errorCode` if `operation` fails, or with `insufficient_storage` on a full volume. */
export async function mapNativeError<Result>(
  errorCode: ErrorCode,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    const code = hasNativeCode(cause, 'ERR_STORAGE_FULL') ? 'insufficient_storage' : errorCode;
    throw new SidehopError(code, 'A native file operation failed', { cause });
  }
}
