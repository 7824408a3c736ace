import { getErrorCode } from '@sidehop/core';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState } from 'react';

import { ConfirmationSheet, Icon, Row, Switch } from '../../primitives';
import { useEngine, useEngineState, useToast } from '../../state';
import { text } from '../../text';
import { useStartReceiving } from './useStartReceiving';

interface ReceiveModeRowProps {
  onListenFailedChange: (hasListenFailed: boolean) => void;
}

export function ReceiveModeRow({ onListenFailedChange }: ReceiveModeRowProps) {
  const engine = useEngine();
  const { showError } = useToast();
  const startReceiving = useStartReceiving();
  const isOn = useEngineState((state) => state.receiver.status === 'on');
  const isTransferring = useEngineState(
    (state) => state.incomingTransfer?.status === 'transferring',
  );
  const [isStarting, setIsStarting] = useState(false);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  async function enableReceiving() {
    onListenFailedChange(false);
    setIsStarting(true);
    try {
      await startReceiving();
    } catch (error) {
      if (getErrorCode(error) === 'listen_failed') onListenFailedChange(true);
      else showError(error);
    } finally {
      setIsStarting(false);
    }
  }

  function disableReceiving() {
    setIsConfirmingStop(false);
    engine.stopReceiving().catch(showError);
  }

  function changeMode(shouldReceive: boolean) {
    if (shouldReceive) void enableReceiving();
    else if (isTransferring) setIsConfirmingStop(true);
    else disableReceiving();
  }

  return (
    <>
      <Row
        leading={<Icon icon={RadioTower} color={isOn ? 'accent' : 'mutedText'} />}
        title={text.receive.toggle}
        subtitle={isOn ? text.receive.visible : text.receive.hidden}
        trailing={
          <Switch label={text.receive.toggle} isOn={isOn || isStarting} onChange={changeMode} />
        }
      />
      {isConfirmingStop && (
        <ConfirmationSheet
          icon={RadioTower}
          {...text.receive.stopConfirmation}
          onConfirm={disableReceiving}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </>
  );
}
