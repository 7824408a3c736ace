import type { TransferRow } from '@sidehop/core';
import { StyleSheet, View } from 'react-native';

import { FileArtwork, FileListRow, SelectionMark } from '../../components';
import { formatBytes, isolateName, joinDetails } from '../../format';
import { text } from '../../text';

const CHECKED_STATE_BY_STATUS = { selected: true, unselected: false, mixed: 'mixed' } as const;

function formatContents(fileCount: number): string {
  return fileCount === 0 ? text.common.emptyDirectory : text.common.fileCount(fileCount);
}

export function RequestRow({ row, onPress }: { row: TransferRow; onPress: () => void }) {
  const isDirectory = row.kind === 'directory';
  const kind = isDirectory ? 'directory' : row.category;
  return (
    <FileListRow
      role="checkbox"
      aria-checked={CHECKED_STATE_BY_STATUS[row.selectionStatus]}
      name={row.name}
      kind={kind}
      thumbnail={
        <View style={styles.artwork}>
          <FileArtwork kind={kind} />
        </View>
      }
      titleColor={row.selectionStatus === 'unselected' ? 'mutedText' : 'text'}
      subtitle={joinDetails(
        isolateName(row.directoryPath),
        isDirectory && formatContents(row.fileCount),
      )}
      value={formatBytes(row.size)}
      trailing={<SelectionMark status={row.selectionStatus} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  /** Makes a row without a subtitle as high as one that has it. */
  artwork: { paddingVertical: 11 },
});
