import type { ReceivedFile } from '@sidehop/core';

import type { MenuAction } from '../../platform/types';
import { text } from '../../text';
import type { FileActions } from './useFileActions';

interface MenuOptions {
  isMissing: boolean;
  actions: FileActions;
  onSelect: () => void;
}

function createAction(id: MenuAction['id'], onSelect: () => void): MenuAction {
  return { id, title: text.receivedFiles.actions[id], isDestructive: id === 'delete', onSelect };
}

export function createMenuActions(
  file: ReceivedFile,
  { isMissing, actions, onSelect }: MenuOptions,
): MenuAction[] {
  const { revealFile } = actions;
  const recordActions = [
    createAction('select', onSelect),
    createAction('remove', () => actions.removeFiles([file])),
  ];
  if (isMissing) return recordActions;
  return [
    createAction('share', () => actions.shareFiles([file])),
    ...(revealFile ? [createAction('reveal', () => revealFile(file))] : []),
    ...recordActions,
    createAction('delete', () => actions.confirmDeletion([file])),
  ];
}
