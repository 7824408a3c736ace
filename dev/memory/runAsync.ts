import { SidehopError, type ErrorCode } from '@sidehop/core';

/** Runs a synchronous operation in a later microtask, as a real adapter answers later. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** Like `runAsync`, and gives `errorCode` to any failure that has no code yet. */
export function runWithErrorCode<Result>(
  errorCode: ErrorCode,
  operation: () => Result,
): Promise<Result> {
  return runAsync(operation).catch((cause: unknown) => {
    throw cause instanceof SidehopError
      ? cause
      : new SidehopError(errorCode, String(cause), { cause });
  });
}
