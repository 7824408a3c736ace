import { getErrorCode, PIN_LENGTH } from '@sidehop/core';
import { useState } from 'react';

import { usePlatformServices } from '../../../platform/context';
import { useEngine, useToast } from '../../../state';

/** Holds the typed digits, and submits them as soon as there are enough. */
export function usePinEntry() {
  const engine = useEngine();
  const { playHaptic, permissions } = usePlatformServices();
  const { showError } = useToast();
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const isVerifying = pin.length === PIN_LENGTH;

  /** Android shows a transfer that continues in the background as a notification. */
  function requestNotifications() {
    permissions?.requestPermission('notifications').catch(showError);
  }

  function handleFailure(error: unknown) {
    const errorCode = getErrorCode(error);
    setPin('');
    if (errorCode === 'wrong_pin' || errorCode === 'locked') {
      setRejectionCount((count) => count + 1);
      playHaptic?.('error');
    } else if (errorCode !== 'expired' && errorCode !== 'cancelled') {
      // Those two end the transfer, whose summary explains them.
      showError(error);
    }
  }

  function changePin(inputText: string) {
    if (isVerifying) return;
    const digits = inputText.normalize('NFKC').replace(/\D/g, '').slice(0, PIN_LENGTH);
    setPin(digits);
    if (digits.length === PIN_LENGTH)
      engine.submitPin(digits).then(requestNotifications, handleFailure);
  }

  return { pin, changePin, isVerifying, rejectionCount };
}
