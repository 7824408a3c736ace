import type { Engine, ReceivedFile } from '@sidehop/core';
import { useMemo, useState } from 'react';

import { usePlatformServices } from '../../platform/context';
import type { PlatformServices } from '../../platform/types';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';

/** Android hands the file URIs to the other app in one message, whose size is limited. */
const MAX_SHARED_FILE_COUNT = 500;

export type FileDialog =
  | { kind: 'text' | 'noViewer'; file: ReceivedFile }
  | { kind: 'missing' | 'delete'; files: ReceivedFile[] };

export type FileActions = ReturnType<typeof useFileActions>;

function getIds(files: ReceivedFile[]): string[] {
  return files.map((file) => file.id);
}

interface ActionContext extends ReturnType<typeof useToast> {
  engine: Engine;
  services: PlatformServices;
  setDialog: (dialog: FileDialog | null) => void;
  /** Called after a deletion or removal, which may have failed for some files. */
  onListChange: () => void;
}

function createFileActions(context: ActionContext) {
  const { engine, services, setDialog, onListChange, showToast, showError } = context;
  const { revealFile } = services;

  /** Another app gives no useful error for a file that was moved or deleted. */
  function runIfPresent(files: ReceivedFile[], runAction: () => Promise<void>): void {
    setDialog(null);
    engine
      .findMissingFiles(getIds(files))
      .then(async (missingIds) => {
        const missingIdSet = new Set(missingIds);
        const missingFiles = files.filter((file) => missingIdSet.has(file.id));
        if (missingFiles.length > 0) setDialog({ kind: 'missing', files: missingFiles });
        else await runAction();
      })
      .catch(showError);
  }

  async function viewFile(file: ReceivedFile): Promise<void> {
    if (file.isText) setDialog({ kind: 'text', file });
    else if (!(await services.openFile(file))) setDialog({ kind: 'noViewer', file });
  }

  function shareFiles(files: ReceivedFile[]): void {
    if (files.length <= MAX_SHARED_FILE_COUNT)
      runIfPresent(files, () => services.shareFiles(files));
    else showToast(text.receivedFiles.shareLimit(MAX_SHARED_FILE_COUNT));
  }

  function reportListChange(change: Promise<void>, successMessage: string): void {
    setDialog(null);
    change.finally(onListChange).then(() => showToast(successMessage), showError);
  }

  return {
    closeDialog: () => setDialog(null),
    openFile: (file: ReceivedFile) => runIfPresent([file], () => viewFile(file)),
    shareFiles,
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

/** The result changes only with the dialog and `onListChange`, so memoized rows can take it. */
export function useFileActions(onListChange: () => void) {
  const engine = useEngine();
  const services = usePlatformServices();
  const toast = useToast();
  const [dialog, setDialog] = useState<FileDialog | null>(null);
  return useMemo(
    () => ({
      dialog,
      ...createFileActions({ ...toast, engine, services, setDialog, onListChange }),
    }),
    [dialog, toast, engine, services, onListChange],
  );
}
