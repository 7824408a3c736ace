import type { HistoryQuery, ReceivedFile } from '@sidehop/core';
import { useCallback, useMemo, useState } from 'react';

import { usePlatformServices } from '../../platform/context';
import { useEngine, useToast } from '../../state';

const FULL_RANGE = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

export type FileSelection = ReturnType<typeof useFileSelection>;

/** The list is in selection mode while `files` is not empty. */
export function useFileSelection(query: HistoryQuery) {
  const engine = useEngine();
  const { playHaptic } = usePlatformServices();
  const { showError } = useToast();
  const [files, setFiles] = useState<ReceivedFile[]>([]);
  const fileIds = useMemo(() => new Set(files.map(({ id }) => id)), [files]);
  const hasFile = (file: ReceivedFile) => fileIds.has(file.id);
  const clearFiles = useCallback(() => setFiles([]), []);

  const toggleFile = useCallback(
    (file: ReceivedFile) => {
      playHaptic?.('toggle');
      setFiles((latestFiles) => {
        const otherFiles = latestFiles.filter(({ id }) => id !== file.id);
        return otherFiles.length < latestFiles.length ? otherFiles : [...latestFiles, file];
      });
    },
    [playHaptic],
  );

  /** A response is dropped if the selection changed meanwhile, as it does with the query. */
  function selectAllFiles() {
    engine
      .queryReceivedFiles(query, FULL_RANGE)
      .then(
        ({ rows }) => setFiles((latestFiles) => (latestFiles === files ? rows : latestFiles)),
        showError,
      );
  }

  return { files, hasFile, toggleFile, selectAllFiles, clearFiles };
}
