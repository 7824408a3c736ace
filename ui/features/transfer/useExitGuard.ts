import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { isEndedStatus, type TransferState } from '@sidehop/core';
import { useEffect, useState } from 'react';

import { useOpenTab } from '../../navigation/routes';
import { useShortcuts } from '../../primitives/useShortcuts';
import { useEngine, useSetVisibleTransferId, useToast } from '../../state';

/**
 * Sends Escape, Android's back button and the iOS back swipe to `onClose`, and dismisses an ended
 * transfer when its screen goes. Returns the function that leaves a transfer running.
 */
export function useExitGuard({ id, status }: TransferState, onClose: () => void): () => void {
  const engine = useEngine();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { showError } = useToast();
  const setVisibleTransferId = useSetVisibleTransferId();
  const [isHiding, setIsHiding] = useState(false);
  const hasEnded = isEndedStatus(status);

  useShortcuts({ onClose });
  usePreventRemove(!hasEnded && !isHiding, onClose);

  useEffect(() => {
    if (!hasEnded || isHiding) return undefined;
    return navigation.addListener('beforeRemove', () => {
      engine.dismissTransfer(id).catch((error) => {
        setVisibleTransferId(null);
        showError(error);
      });
    });
  }, [hasEnded, isHiding, id, navigation, engine, setVisibleTransferId, showError]);

  // A render must disable the guard above before navigation can remove the screen.
  useEffect(() => {
    if (!isHiding) return;
    openTab();
    setVisibleTransferId(null);
  }, [isHiding, openTab, setVisibleTransferId]);

  return () => setIsHiding(true);
}
