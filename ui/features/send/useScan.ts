import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useLatestRef } from '../../primitives/useLatestRef';
import { useEngine, useEngineState, useToast } from '../../state';

/** Scans whenever the user comes to the Send tab. Returns the function that scans again. */
export function useScan(isNetworkUsable: boolean) {
  const engine = useEngine();
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const { showError } = useToast();
  const status = useEngineState((state) => state.scan.status);
  const statusRef = useLatestRef(status);
  const canScan = useIsFocused() && isNetworkUsable;
  const startScan = useCallback(
    () => void engine.startScan().catch(showError),
    [engine, showError],
  );

  // The scan is `idle` at launch, and again after a change of network.
  useEffect(() => {
    if (canScan && status === 'idle') startScan();
  }, [canScan, status, startScan]);

  useEffect(() => {
    if (!isNetworkUsable) return undefined;
    function restartFinishedScan() {
      if (statusRef.current === 'finished' && navigation.isFocused()) startScan();
    }
    const unsubscribeFunctions = [
      navigation.addListener('focus', restartFinishedScan),
      navigation.addListener('tabPress', restartFinishedScan),
      // Probes would compete with a transfer for the network.
      navigation.addListener('blur', () => void engine.stopScan().catch(showError)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [isNetworkUsable, navigation, engine, statusRef, startScan, showError]);

  return startScan;
}
