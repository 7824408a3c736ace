import { type ErrorCode, SidehopError } from '@sidehop/core';

import { getWriteErrorCode } from './systemErrors';

/** Returns a `catch` handler that rethrows any error as the cause of a `SidehopError`. */
export function rethrowAs(code: ErrorCode, message: string): (cause: unknown) => never {
  return (cause) => {
    throw new SidehopError(code, message, { cause });
  };
}

export function throwWriteError(cause: unknown): never {
  throw new SidehopError(getWriteErrorCode(cause), 'Cannot write to the download directory', {
    cause,
  });
}
