import type { IncomingTransferState, TransferRow } from '@sidehop/core';
import { StyleSheet, View } from 'react-native';

import { PagedList, useRemainingSeconds } from '../../components';
import { formatBytes, formatCountdown } from '../../format';
import { AppText, Button, ButtonRow, CardSegment, Sheet, useAnnouncement } from '../../primitives';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';
import { RequestHeader } from './RequestHeader';
import { RequestRow } from './RequestRow';
import type { RequestProps } from './types';

/** The total of a partial selection is shown here, because the header scrolls out of view. */
function RequestStatus({ transfer }: { transfer: IncomingTransferState }) {
  const { fileCount, offeredFileCount, totalBytes, decisionExpiresAt } = transfer;
  const remainingSeconds = useRemainingSeconds(decisionExpiresAt);
  const selectedTotal =
    fileCount < offeredFileCount
      ? text.receive.request.selectedTotal(
          text.common.fileCount(fileCount),
          formatBytes(totalBytes),
        )
      : null;
  useAnnouncement(selectedTotal);

  return (
    <View style={styles.status}>
      {selectedTotal !== null && (
        <AppText variant="caption" isCentered isTabular maxFontSizeMultiplier={1.3}>
          {selectedTotal}
        </AppText>
      )}
      <AppText
        role="timer"
        variant="detail"
        color="mutedText"
        isCentered
        isTabular
        maxFontSizeMultiplier={1.3}
      >
        {text.receive.request.declinesIn(formatCountdown(remainingSeconds))}
      </AppText>
    </View>
  );
}

interface RequestSheetProps extends RequestProps {
  isAccepting: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** Enter does not accept: the sheet opens unprompted, perhaps while the user is typing. */
export function RequestSheet({
  transfer,
  senderName,
  isAccepting,
  onAccept,
  onDecline,
}: RequestSheetProps) {
  const engine = useEngine();
  const { showError } = useToast();
  const { id, trust, fileCount, emptyDirectoryCount } = transfer;

  function toggleRow(row: TransferRow) {
    engine.setRowSelected(id, row.key, row.selectionStatus !== 'selected').catch(showError);
  }

  return (
    <Sheet
      label={text.receive.request.label(senderName)}
      isFullHeight
      ignoresBackdropPress
      onClose={onDecline}
      footer={
        <>
          <RequestStatus transfer={transfer} />
          <ButtonRow>
            <Button variant="secondary" label={text.receive.request.decline} onPress={onDecline} />
            <Button
              variant={
                trust.level === 'unverified' && trust.hasConflict ? 'destructive' : 'primary'
              }
              label={text.receive.request.accept}
              isDisabled={fileCount + emptyDirectoryCount === 0}
              isBusy={isAccepting}
              onPress={onAccept}
            />
          </ButtonRow>
        </>
      }
    >
      <PagedList
        fetchPage={(range) => engine.getTransferRows(id, 'request', range)}
        revision={transfer.rowRevision}
        header={<RequestHeader transfer={transfer} senderName={senderName} />}
        renderRow={(row, { isFirst, isLast }) => (
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <RequestRow row={row} onPress={() => toggleRow(row)} />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ status: { marginTop: -8 } });
