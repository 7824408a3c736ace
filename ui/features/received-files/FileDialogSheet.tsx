import type { ReceivedFile } from '@sidehop/core';
import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';

import { isolateName } from '../../format';
import { Button, ConfirmationSheet, Hero, IconDisc, Sheet } from '../../primitives';
import { text } from '../../text';
import { ReceivedTextCard } from './ReceivedTextCard';
import type { FileActions, FileDialog } from './useFileActions';

const filesText = text.receivedFiles;

function describeFiles([firstFile, ...otherFiles]: ReceivedFile[]): string {
  if (firstFile && otherFiles.length === 0) return isolateName(firstFile.name);
  return text.common.fileCount(otherFiles.length + 1);
}

interface ProblemSheetProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  onClose: () => void;
}

function ProblemSheet({ icon, actionLabel, onAction, onClose, ...heroProps }: ProblemSheetProps) {
  return (
    <Sheet
      label={heroProps.title}
      onClose={onClose}
      footer={
        <>
          <Button label={actionLabel} onPress={onAction} />
          <Button variant="secondary" label={text.common.cancel} onPress={onClose} />
        </>
      }
    >
      <Hero artwork={<IconDisc icon={icon} tone="warning" />} {...heroProps} />
    </Sheet>
  );
}

export function FileDialogSheet({ dialog, actions }: { dialog: FileDialog; actions: FileActions }) {
  switch (dialog.kind) {
    case 'text':
      return (
        <Sheet
          label={filesText.receivedText.title(dialog.file.senderName)}
          hasTitleBar
          onClose={actions.closeDialog}
        >
          <ReceivedTextCard fileId={dialog.file.id} />
        </Sheet>
      );
    case 'noViewer':
      return (
        <ProblemSheet
          icon={AppWindow}
          {...filesText.noViewer}
          subtitle={dialog.file.name}
          actionLabel={filesText.actions.share}
          onAction={() => actions.shareFiles([dialog.file])}
          onClose={actions.closeDialog}
        />
      );
    case 'missing':
      return (
        <ProblemSheet
          icon={FileX}
          title={filesText.missing}
          subtitle={describeFiles(dialog.files)}
          message={filesText.missingMessage(dialog.files.length)}
          actionLabel={filesText.actions.remove}
          onAction={() => actions.removeFiles(dialog.files)}
          onClose={actions.closeDialog}
        />
      );
    case 'delete':
      return (
        <ConfirmationSheet
          icon={Trash}
          title={filesText.deleteTitle(dialog.files.length)}
          message={filesText.deleteMessage(describeFiles(dialog.files))}
          confirmLabel={filesText.actions.delete}
          onConfirm={() => actions.deleteFiles(dialog.files)}
          onCancel={actions.closeDialog}
        />
      );
  }
}
