import { z } from 'zod';

export const fingerprintSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/i)
  .toLowerCase();
