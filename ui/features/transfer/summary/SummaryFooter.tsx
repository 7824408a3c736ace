import type { ErrorCode, TransferState } from '@sidehop/core';
import RadarIcon from 'lucide-react-native/icons/radar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useOpenTab } from '../../../navigation/routes';
import { Button } from '../../../primitives';
import { useEngine, useToast } from '../../../state';
import { text } from '../../../text';
import { TransferPills } from '../TransferPills';

/** Sending the same files to the same address again cannot succeed after these. */
const PERMANENT_ERROR_CODES: (ErrorCode | null)[] = [
  'identity_mismatch',
  'engine_unavailable',
  'invalid_path',
  'request_too_large',
];

export function SummaryFooter({
  transfer,
  onClose,
}: {
  transfer: TransferState;
  onClose: () => void;
}) {
  const engine = useEngine();
  const openTab = useOpenTab();
  const { showError } = useToast();
  const { direction, status, errorCode, fileCount, doneCount } = transfer;
  const hasRemainder = status !== 'completed' && (doneCount === 0 || doneCount < fileCount);
  const canResend =
    direction === 'send' && hasRemainder && !PERMANENT_ERROR_CODES.includes(errorCode);
  return (
    <>
      <TransferPills />
      {canResend && (
        <Button
          icon={RotateCw}
          label={
            doneCount > 0
              ? text.summary.sendRemaining(fileCount - doneCount)
              : text.summary.sendAgain
          }
          onPress={() => void engine.sendRemaining().catch(showError)}
        />
      )}
      {errorCode === 'identity_mismatch' && (
        <Button icon={RadarIcon} label={text.summary.scanAgain} onPress={() => openTab('Send')} />
      )}
      {direction === 'receive' && doneCount > 0 && (
        <Button label={text.summary.viewReceivedFiles} onPress={() => openTab('ReceivedFiles')} />
      )}
      <Button variant="secondary" label={text.common.done} onPress={onClose} />
    </>
  );
}
