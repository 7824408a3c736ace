import { isEndedStatus } from '@sidehop/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, useState } from 'react';

import { useOpenTab } from '../../navigation/routes';
import { ConfirmationSheet } from '../../primitives';
import {
  useEngine,
  useToast,
  useTransfers,
  useVisibleTransferId,
  type Transfer,
} from '../../state';
import { text } from '../../text';
import { PinEntryView } from './pin/PinEntryView';
import { ProgressView } from './progress/ProgressView';
import { SummaryView } from './summary/SummaryView';
import { useExitGuard } from './useExitGuard';
import { WaitingView } from './WaitingView';

export function TransferScreen() {
  const openTab = useOpenTab();
  const visibleTransferId = useVisibleTransferId();
  const transfer = useTransfers().find(({ id }) => id === visibleTransferId);

  useEffect(() => {
    if (visibleTransferId === null) openTab();
  }, [visibleTransferId, openTab]);

  return transfer ? <TransferStage key={transfer.id} transfer={transfer} /> : null;
}

function TransferStage({ transfer }: { transfer: Transfer }) {
  const engine = useEngine();
  const openTab = useOpenTab();
  const { showError } = useToast();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const hideTransfer = useExitGuard(transfer, requestClose);

  function cancelTransfer() {
    setIsConfirmingCancel(false);
    engine.cancelTransfer(transfer.id).catch(showError);
  }

  function requestClose() {
    if (isEndedStatus(transfer.status)) openTab();
    else if (transfer.status === 'transferring') setIsConfirmingCancel(true);
    else cancelTransfer();
  }

  switch (transfer.status) {
    case 'pending':
      return <WaitingView transfer={transfer} onCancel={requestClose} />;
    case 'awaitingPin':
    case 'locked':
      return <PinEntryView transfer={transfer} onCancel={requestClose} />;
    case 'transferring':
      return (
        <>
          <ProgressView transfer={transfer} onCancel={requestClose} onHide={hideTransfer} />
          {isConfirmingCancel && (
            <ConfirmationSheet
              icon={CircleX}
              {...text.transfer.cancelConfirmation}
              onConfirm={cancelTransfer}
              onCancel={() => setIsConfirmingCancel(false)}
            />
          )}
        </>
      );
    default:
      return <SummaryView transfer={transfer} onClose={requestClose} />;
  }
}
