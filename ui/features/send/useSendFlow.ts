import {
  getErrorCode,
  isEndedStatus,
  type KnownDevice,
  type Peer,
  type PickedSource,
} from '@sidehop/core';
import { useState } from 'react';

import { useEngine, useEngineState, useSetVisibleTransferId, useToast } from '../../state';
import { text } from '../../text';
import { usePickers } from './file-select/usePickers';

type SendStep =
  | { name: 'browsing' | 'enteringAddress' }
  | { name: 'reconnecting' | 'unreachable'; device: KnownDevice; droppedSources: PickedSource[] }
  | { name: 'selectingFiles'; peer: Peer };

export type SendFlow = ReturnType<typeof useSendFlow>;

/** The steps from choosing a device to File Select. */
export function useSendFlow() {
  const engine = useEngine();
  const { showToast, showError } = useToast();
  const setVisibleTransferId = useSetVisibleTransferId();
  const runningTransferId = useEngineState(({ outgoingTransfer }) =>
    outgoingTransfer && !isEndedStatus(outgoingTransfer.status) ? outgoingTransfer.id : null,
  );
  const [step, setStep] = useState<SendStep>({ name: 'browsing' });
  const pickers = usePickers(step.name === 'selectingFiles');
  const closeSheet = () => setStep({ name: 'browsing' });
  const openAddressEntry = () => setStep({ name: 'enteringAddress' });

  function selectPeer(peer: Peer, droppedSources: PickedSource[] = []) {
    if (runningTransferId !== null) {
      closeSheet();
      setVisibleTransferId(runningTransferId);
      showToast(text.send.alreadySending);
      return;
    }
    setStep({ name: 'selectingFiles', peer });
    if (droppedSources.length > 0) engine.addSources(droppedSources).catch(showError);
  }

  function reconnectDevice(device: KnownDevice, droppedSources: PickedSource[] = []) {
    function handleFailure(error: unknown) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unreachable') {
        setStep({ name: 'unreachable', device, droppedSources });
      } else if (errorCode !== 'cancelled') {
        closeSheet();
        showError(error);
      }
    }
    setStep({ name: 'reconnecting', device, droppedSources });
    engine
      .reconnectDevice(device.fingerprint)
      .then((peer) => selectPeer(peer, droppedSources), handleFailure);
  }

  function cancelReconnection() {
    closeSheet();
    engine.cancelReconnection().catch(showError);
  }

  return {
    step,
    pickers,
    closeSheet,
    openAddressEntry,
    selectPeer,
    reconnectDevice,
    cancelReconnection,
  };
}
