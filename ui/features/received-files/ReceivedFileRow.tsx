import type { ReceivedFile } from '@sidehop/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { FileListRow, SelectionMark } from '../../components';
import { formatBytes, formatDay, formatTimeOfDay, joinDetails } from '../../format';
import { usePlatformServices } from '../../platform/context';
import { Icon } from '../../primitives';
import { text } from '../../text';
import { createMenuActions } from './menuActions';
import { ReceivedFileImage } from './ReceivedFileImage';
import type { FileActions } from './useFileActions';
import type { FileSelection } from './useFileSelection';
import { useIsFileMissing } from './useIsFileMissing';

function getContentProps(file: ReceivedFile, isMissing: boolean) {
  const details = isMissing
    ? [text.receivedFiles.missing]
    : [formatBytes(file.size), file.senderName, formatTimeOfDay(file.receivedAt)];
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
  selection: FileSelection;
}

export function ReceivedFileRow({ file, actions, selection }: ReceivedFileRowProps) {
  const { ContextMenu } = usePlatformServices();
  const isMissing = useIsFileMissing(file.id);
  const contentProps = getContentProps(file, isMissing);
  const toggleFile = () => selection.toggleFile(file);

  if (selection.files.length > 0) {
    const isSelected = selection.hasFile(file);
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
