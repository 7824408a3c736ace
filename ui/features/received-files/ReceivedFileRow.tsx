import type { ReceivedFile } from '@sidehop/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';

import { FileListRow, SelectionMark } from '../../components';
import { formatBytes, formatDay, formatTimeOfDay, isolateName, joinDetails } from '../../format';
import { usePlatformServices } from '../../platform/context';
import { Icon } from '../../primitives';
import { text } from '../../text';
import { createMenuActions } from './menuActions';
import { ReceivedFileImage } from './ReceivedFileImage';
import type { FileActions } from './useFileActions';
import { useIsFileMissing } from './useIsFileMissing';

function getContentProps(file: ReceivedFile, isMissing: boolean) {
  const details = isMissing
    ? [text.receivedFiles.missing]
    : [formatBytes(file.size), isolateName(file.senderName), formatTimeOfDay(file.receivedAt)];
  return {
    name: file.name,
    kind: file.category,
    thumbnail: <ReceivedFileImage file={file} isMissing={isMissing} />,
    titleColor: isMissing ? 'mutedText' : 'text',
    subtitle: joinDetails(...details),
    subtitleColor: isMissing ? 'warning' : 'mutedText',
    label: [file.name, ...details, formatDay(file.receivedAt, 'inSentence')].join(', '),
  } as const;
}

interface ReceivedFileRowProps {
  file: ReceivedFile;
  actions: FileActions;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (file: ReceivedFile) => void;
}

function ReceivedFileContent({
  file,
  actions,
  isSelecting,
  isSelected,
  onToggle,
}: ReceivedFileRowProps) {
  const { ContextMenu } = usePlatformServices();
  const isMissing = useIsFileMissing(file.id);
  const contentProps = getContentProps(file, isMissing);
  const toggleFile = () => onToggle(file);

  if (isSelecting) {
    return (
      <FileListRow
        {...contentProps}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<SelectionMark status={isSelected ? 'selected' : 'unselected'} />}
        onPress={toggleFile}
      />
    );
  }

  const menuActions = createMenuActions(file, { isMissing, actions, onSelect: toggleFile });
  return (
    <ContextMenu title={file.name} actions={menuActions}>
      {(openMenu) => (
        <FileListRow
          {...contentProps}
          trailing={isMissing && <Icon icon={CircleAlert} color="warning" />}
          onPress={() => actions.openFile(file)}
          onLongPress={openMenu}
          // iOS speaks an action's `name` and ignores its `label`.
          accessibilityActions={menuActions.map(({ title }) => ({ name: title, label: title }))}
          onAccessibilityAction={({ nativeEvent }) =>
            menuActions.find(({ title }) => title === nativeEvent.actionName)?.onSelect()
          }
        />
      )}
    </ContextMenu>
  );
}

/** The screen renders on every keystroke of a search, before the matching rows arrive. */
export const ReceivedFileRow = memo(ReceivedFileContent);
