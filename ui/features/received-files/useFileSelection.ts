import type { ReceivedFile } from '@sidehop/core';
import { useState } from 'react';

import { usePlatformServices } from '../../platform/context';

export type FileSelection = ReturnType<typeof useFileSelection>;

/** The list is in selection mode while `files` is not empty. */
export function useFileSelection() {
  const { playHaptic } = usePlatformServices();
  const [files, setFiles] = useState<ReceivedFile[]>([]);
  const hasFile = (file: ReceivedFile) => files.some(({ id }) => id === file.id);

  function toggleFile(file: ReceivedFile) {
    playHaptic?.('toggle');
    setFiles(hasFile(file) ? files.filter(({ id }) => id !== file.id) : [...files, file]);
  }

  return { files, hasFile, toggleFile, clearFiles: () => setFiles([]) };
}
