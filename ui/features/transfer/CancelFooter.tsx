import type { TransferState } from '@sidehop/core';

import { Button } from '../../primitives';
import { text } from '../../text';
import { TransferPills } from './TransferPills';

export interface CancellableViewProps {
  transfer: TransferState;
  onCancel: () => void;
}

export function CancelFooter({ transfer, onCancel }: CancellableViewProps) {
  return (
    <>
      <TransferPills />
      <Button
        variant="secondary"
        label={text.common.cancel}
        isBusy={transfer.cancelledBy !== null}
        onPress={onCancel}
      />
    </>
  );
}
