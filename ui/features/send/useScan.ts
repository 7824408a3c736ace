import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useEngine, useEngineState, useToast } from '../../state';

/** Scans whenever the user comes to the Send tab. */
export function useScan(isNetworkUsable: boolean) {
  const engine = useEngine();
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const { showError } = useToast();
  const status = useEngineState((state) => state.scan.status);
  const canScan = useIsFocused() && isNetworkUsable;
  const previousCanScan = useRef(status === 'scanning');
  const hasNoDevices = useEngineState((state) => state.discoveredDevices.length === 0);
  const [isInterrupted, setIsInterrupted] = useState(false);

  const startScan = useCallback(() => {
    engine
      .startScan()
      .finally(() => setIsInterrupted(false))
      .catch(showError);
  }, [engine, showError]);

  useEffect(() => {
    // `idle` is the status at launch, and again after a change of network.
    if (canScan && (status === 'idle' || !previousCanScan.current)) startScan();
    if (!canScan && previousCanScan.current) {
      // Probes would compete with a transfer for the network.
      engine.stopScan().catch(showError);
      setIsInterrupted(true);
    }
    previousCanScan.current = canScan;
  }, [canScan, status, engine, startScan, showError]);

  useEffect(() => {
    if (!canScan || status === 'scanning') return undefined;
    return navigation.addListener('tabPress', startScan);
  }, [canScan, status, navigation, startScan]);

  return { startScan, hasFoundNothing: status === 'finished' && hasNoDevices && !isInterrupted };
}
