import type { TransferState } from '@sidehop/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../format';
import { usePlatformServices } from '../../../platform/context';
import {
  Card,
  CloseButton,
  FlowScreen,
  Hero,
  IconDisc,
  useAnnouncement,
} from '../../../primitives';
import { usePeerName, type Transfer } from '../../../state';
import { text } from '../../../text';
import { ConnectionChecklist } from '../../send/ConnectionChecklist';
import { StatisticRow } from '../StatisticRow';
import { describeOutcome } from './describeOutcome';
import { ReceivedTexts } from './ReceivedTexts';
import { SummaryFooter } from './SummaryFooter';
import { SummaryList } from './SummaryList';

function ResultCounts({ transfer }: { transfer: TransferState }) {
  const { doneCount, failedCount, cancelledCount } = transfer;
  const labels = text.transfer.itemStatuses;
  return (
    <Card style={styles.counts}>
      <StatisticRow
        isCentered
        statistics={[
          { label: labels.done, value: formatCount(doneCount) },
          {
            label: labels.failed,
            value: formatCount(failedCount),
            color: failedCount > 0 ? 'danger' : 'text',
          },
          { label: labels.cancelled, value: formatCount(cancelledCount) },
        ]}
      />
    </Card>
  );
}

export function SummaryView({ transfer, onClose }: { transfer: Transfer; onClose: () => void }) {
  const { playHaptic } = usePlatformServices();
  const { icon, tone, ...heroText } = describeOutcome(transfer, usePeerName(transfer));
  // The rows were in the memory of an engine that has exited.
  const hasFileResults = transfer.startedAt !== null && transfer.errorCode !== 'engine_unavailable';
  useAnnouncement(heroText.title, heroText.subtitle, heroText.message);

  useEffect(() => {
    if (tone !== 'neutral') playHaptic?.(tone === 'success' ? 'success' : 'error');
  }, [playHaptic, tone]);

  return (
    <FlowScreen
      button={<CloseButton onPress={onClose} />}
      footer={<SummaryFooter transfer={transfer} onClose={onClose} />}
      renderList={
        hasFileResults ? (header) => <SummaryList transfer={transfer} header={header} /> : undefined
      }
    >
      <View style={[styles.content, !hasFileResults && styles.centeredContent]}>
        <Hero artwork={<IconDisc icon={icon} tone={tone} />} {...heroText} />
        {transfer.errorCode === 'unreachable' && <ConnectionChecklist />}
        {transfer.direction === 'receive' && <ReceivedTexts transferId={transfer.id} />}
        {hasFileResults && <ResultCounts transfer={transfer} />}
      </View>
    </FlowScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  centeredContent: { flexGrow: 0.8, justifyContent: 'center', gap: 8 },
  counts: { paddingHorizontal: 8, paddingVertical: 15 },
});
