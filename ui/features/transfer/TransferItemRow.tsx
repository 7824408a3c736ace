import type { ItemStatus, TransferRow } from '@sidehop/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { FileListRow } from '../../components';
import { formatByteProgress, formatBytes, formatDirectoryDetails, joinDetails } from '../../format';
import { Icon, ProgressBar } from '../../primitives';
import { text } from '../../text';
import { getFraction } from './progress/measures';

const ICON_BY_STATUS: Partial<Record<ItemStatus, ReactNode>> = {
  done: <Icon icon={CircleCheck} color="success" />,
  failed: <Icon icon={CircleAlert} color="danger" />,
  cancelled: <Icon icon={CircleSlash} color="mutedText" />,
};

function describeRow(row: TransferRow): string {
  const { itemStatuses, savedAs } = text.transfer;
  if (row.savedPath !== null) return savedAs(row.savedPath);
  if (row.kind === 'directory') return formatDirectoryDetails(row.fileCount, row.size);
  switch (row.status) {
    case 'active':
      return formatByteProgress(row.receivedBytes, row.size);
    case 'done':
      return formatBytes(row.size);
    case 'failed':
      return row.errorCode ? text.errors[row.errorCode].title : itemStatuses.failed;
    default:
      return joinDetails(itemStatuses[row.status], formatBytes(row.size));
  }
}

function TransferItemContent({ row }: { row: TransferRow }) {
  const isFile = row.kind === 'file';
  // A directory has a row only among what arrived.
  const status = isFile ? row.status : 'done';
  return (
    <FileListRow
      name={row.name}
      kind={isFile ? row.category : 'directory'}
      subtitle={describeRow(row)}
      subtitleColor={status === 'failed' ? 'danger' : 'mutedText'}
      trailing={ICON_BY_STATUS[status]}
    >
      {isFile && status === 'active' && (
        <View style={styles.progress}>
          {/* The key keeps a recycled row from easing back from the previous file's progress. */}
          <ProgressBar
            key={row.key}
            label={row.name}
            fraction={getFraction(row.receivedBytes, row.size)}
          />
        </View>
      )}
    </FileListRow>
  );
}

/** Rows are fetched ten times a second, on the thread that also moves a phone's bytes. */
export const TransferItemRow = memo(TransferItemContent, (previous, next) =>
  shallow(previous.row, next.row),
);

const styles = StyleSheet.create({ progress: { paddingVertical: 5 } });
