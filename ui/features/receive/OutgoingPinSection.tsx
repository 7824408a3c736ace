import type { EngineState, TransferState } from '@sidehop/core';
import { View } from 'react-native';

import { AppText } from '../../primitives';
import { useDisplayName } from '../../state';
import { text } from '../../text';
import { PinForm } from '../transfer/pin/PinForm';

export function selectTransferAwaitingPin({ outgoingTransfer }: EngineState) {
  const status = outgoingTransfer?.status;
  return status === 'awaitingPin' || status === 'locked' ? outgoingTransfer : null;
}

/**
 * The PIN display covers PIN Entry. Without this section in it, two devices that send to each other
 * would each wait for the other's PIN.
 */
export function OutgoingPinSection({ transfer }: { transfer: TransferState }) {
  const name = useDisplayName(transfer.peer);
  return (
    <View>
      <AppText role="heading" variant="caption" isCentered>
        {text.receive.pin.outgoingPrompt(name)}
      </AppText>
      <PinForm transfer={transfer} />
    </View>
  );
}
