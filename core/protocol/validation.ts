import type { ZodType } from 'zod';

import { type ErrorCode, SidehopError } from './errors';

export function parseValue<Value>(
  schema: ZodType<Value>,
  value: unknown,
  errorCode: ErrorCode,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  throw new SidehopError(errorCode, `The value at "${fieldPath}" does not match its schema`);
}

export function parseJson<Value>(
  schema: ZodType<Value>,
  text: string,
  errorCode: ErrorCode,
): Value {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw new SidehopError(errorCode, 'The body is not valid JSON');
  }
  return parseValue(schema, value, errorCode);
}
