import type { TransferState } from '@sidehop/core';
import { StyleSheet, View } from 'react-native';

import { formatByteProgress, formatCount, formatDuration, formatSpeed } from '../../../format';
import { AppText, Card, ProgressBar } from '../../../primitives';
import { text } from '../../../text';
import { StatisticRow } from '../StatisticRow';
import { estimateRemainingSeconds, getPercentage } from './measures';

export function ProgressCard({ transfer }: { transfer: TransferState }) {
  const labels = text.transfer;
  const percentage = getPercentage(transfer);
  const remainingSeconds = estimateRemainingSeconds(transfer);
  const statistics = [
    { label: labels.speed, value: formatSpeed(transfer.bytesPerSecond) },
    {
      label: labels.remaining,
      value: remainingSeconds === null ? labels.unknownTime : formatDuration(remainingSeconds),
    },
    {
      label: labels.files,
      value: text.common.partOfTotal(
        formatCount(transfer.doneCount),
        formatCount(transfer.fileCount),
      ),
    },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="largeTitle" isTabular>
          {labels.percentage(percentage)}
        </AppText>
        <AppText variant="detail" color="mutedText" isTabular>
          {formatByteProgress(transfer.sentBytes, transfer.totalBytes)}
        </AppText>
      </View>
      <ProgressBar label={labels.overallProgress} fraction={percentage / 100} height={10} />
      <StatisticRow statistics={statistics} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingHorizontal: 20, paddingVertical: 18 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
