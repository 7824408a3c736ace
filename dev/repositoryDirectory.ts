import { join } from 'node:path';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '..');
