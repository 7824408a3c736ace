import { getErrorCode, PIN_LENGTH } from '@sidehop/core';
import { useState } from 'react';

import { usePlatformServices } from '../../../platform/context';
import { useEngine, useRequestNotifications, useToast } from '../../../state';

/** Number pads in Arabic and Persian type their own digits, whose code points end in their value. */
function parseDigits(inputText: string): string {
  return inputText
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
}

/** Holds the typed digits, and submits them as soon as there are enough. */
export function usePinEntry() {
  const engine = useEngine();
  const { playHaptic } = usePlatformServices();
  // A transfer that continues in the background is shown as a notification.
  const requestNotifications = useRequestNotifications();
  const { showError } = useToast();
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const isVerifying = pin.length === PIN_LENGTH;

  function handleFailure(error: unknown) {
    const errorCode = getErrorCode(error);
    setPin('');
    if (errorCode === 'wrong_pin' || errorCode === 'locked') {
      setRejectionCount((count) => count + 1);
      playHaptic?.('error');
    } else if (errorCode !== 'expired' && errorCode !== 'cancelled') {
      // `expired` and `cancelled` end the transfer, and its summary explains them.
      showError(error);
    }
  }

  function changePin(inputText: string) {
    if (isVerifying) return;
    const digits = parseDigits(inputText).slice(0, PIN_LENGTH);
    setPin(digits);
    if (digits.length === PIN_LENGTH)
      engine.submitPin(digits).then(requestNotifications, handleFailure);
  }

  return { pin, changePin, isVerifying, rejectionCount };
}
