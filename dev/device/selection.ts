import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import type { LocalEngine, PickedSource } from '@sidehop/core';

/** Resolves with what a picker would return for `paths`. */
export function pickSources(paths: string[]): Promise<PickedSource[]> {
  return Promise.all(
    paths.map(async (path): Promise<PickedSource> => {
      const stats = await stat(path).catch(() => null);
      const kind = stats?.isDirectory() ? 'directory' : 'file';
      return { uri: path, kind, name: basename(resolve(path)) };
    }),
  );
}

/** Counts the picked sources, and the entries inside picked directories, that cannot be read. */
export async function countUnreadableSources(engine: LocalEngine): Promise<number> {
  const { entryCount, unreadableCount } = engine.getState().selection;
  const { rows } = await engine.getSelectionEntries({ offset: 0, limit: entryCount });
  return unreadableCount + rows.filter(({ status }) => status === 'failed').length;
}
