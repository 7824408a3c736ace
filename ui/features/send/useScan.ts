import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useEngine, useEngineState, useToast } from '../../state';

/** Scans whenever the user comes to the Send tab. Returns the function that scans again. */
export function useScan(isNetworkUsable: boolean) {
  const engine = useEngine();
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const { showError } = useToast();
  const status = useEngineState((state) => state.scan.status);
  const canScan = useIsFocused() && isNetworkUsable;
  const couldScan = useRef(canScan);
  const startScan = useCallback(
    () => void engine.startScan().catch(showError),
    [engine, showError],
  );

  useEffect(() => {
    // `idle` is the status at launch, and again after a change of network.
    if (canScan && (status === 'idle' || !couldScan.current)) startScan();
    // Probes would compete with a transfer for the network.
    if (!canScan && couldScan.current) engine.stopScan().catch(showError);
    couldScan.current = canScan;
  }, [canScan, status, engine, startScan, showError]);

  useEffect(() => {
    if (!canScan || status === 'scanning') return undefined;
    return navigation.addListener('tabPress', startScan);
  }, [canScan, status, navigation, startScan]);

  return startScan;
}
