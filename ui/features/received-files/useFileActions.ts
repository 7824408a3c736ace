import type { ReceivedFile } from '@sidehop/core';
import { useState } from 'react';

import { usePlatformServices } from '../../platform/context';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';

export type FileDialog =
  | { kind: 'text' | 'noViewer'; file: ReceivedFile }
  | { kind: 'missing' | 'delete'; files: ReceivedFile[] };

export type FileActions = ReturnType<typeof useFileActions>;

function getIds(files: ReceivedFile[]): string[] {
  return files.map((file) => file.id);
}

/** `onListChange` is called after a deletion or removal, which may have failed for some files. */
export function useFileActions(onListChange: () => void) {
  const engine = useEngine();
  const services = usePlatformServices();
  const { showToast, showError } = useToast();
  const [dialog, setDialog] = useState<FileDialog | null>(null);
  const { revealFile } = services;

  /** Another app gives no useful error for a file that was moved or deleted. */
  function runIfPresent(files: ReceivedFile[], runAction: () => Promise<void>): void {
    setDialog(null);
    engine
      .findMissingFiles(getIds(files))
      .then(async (missingIds) => {
        const missingFiles = files.filter((file) => missingIds.includes(file.id));
        if (missingFiles.length > 0) setDialog({ kind: 'missing', files: missingFiles });
        else await runAction();
      })
      .catch(showError);
  }

  async function viewFile(file: ReceivedFile): Promise<void> {
    if (file.isText) setDialog({ kind: 'text', file });
    else if (!(await services.openFile(file))) setDialog({ kind: 'noViewer', file });
  }

  function reportListChange(change: Promise<void>, successMessage: string): void {
    setDialog(null);
    change.finally(onListChange).then(() => showToast(successMessage), showError);
  }

  return {
    dialog,
    closeDialog: () => setDialog(null),
    openFile: (file: ReceivedFile) => runIfPresent([file], () => viewFile(file)),
    shareFiles: (files: ReceivedFile[]) => runIfPresent(files, () => services.shareFiles(files)),
    revealFile:
      revealFile && ((file: ReceivedFile) => runIfPresent([file], () => revealFile(file))),
    confirmDeletion: (files: ReceivedFile[]) => setDialog({ kind: 'delete', files }),
    deleteFiles: (files: ReceivedFile[]) =>
      reportListChange(
        engine.deleteReceivedFiles(getIds(files)),
        text.receivedFiles.deleted(files.length),
      ),
    removeFiles: (files: ReceivedFile[]) =>
      reportListChange(
        engine.removeReceivedFiles(getIds(files)),
        text.receivedFiles.removed(files.length),
      ),
  };
}
