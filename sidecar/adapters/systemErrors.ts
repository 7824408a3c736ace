// Worker threads load this module, so it has no runtime import of `@sidehop/core`.

export function hasSystemCode(error: unknown, ...codes: string[]): boolean {
  const code = (error as NodeJS.ErrnoException | null | undefined)?.code;
  return code !== undefined && codes.includes(code);
}

export function getWriteErrorCode(error: unknown): 'insufficient_storage' | 'write_failed' {
  return hasSystemCode(error, 'ENOSPC', 'EDQUOT') ? 'insufficient_storage' : 'write_failed';
}

/** Returns `null` if `operation` throws. */
export function tryOperation<Result>(operation: () => Result): Result | null {
  try {
    return operation();
  } catch {
    return null;
  }
}
