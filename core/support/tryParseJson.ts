import type { ZodType } from 'zod';

/** Returns `null` if `text` is not JSON or does not match `schema`. */
export function tryParseJson<Value>(schema: ZodType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
