import { commitPart, deletePart } from './commitParts';
import { deleteParts, ensureWritableDirectory, findFiles } from './downloadDirectory';
import { listSource } from './listSource';
import { readFiles } from './readFiles';
import { replaceFile } from './replaceFile';
import { saveFiles } from './saveFiles';

/**
 * The tasks use synchronous I/O, which costs a fraction of one thread-pool round trip per system
 * call. They import only types from `@sidehop/core`, to keep each worker's heap small.
 */
export const FILE_TASKS = {
  commitPart,
  deletePart,
  deleteParts,
  ensureWritableDirectory,
  findFiles,
  listSource,
  readFiles,
  replaceFile,
  saveFiles,
};
