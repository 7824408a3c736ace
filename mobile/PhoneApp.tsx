import type { EngineState, LocalEngine } from '@sidehop/core';
import { SidehopApp, useSystemColors } from '@sidehop/ui';
import { useKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useCallback, useEffect, useSyncExternalStore, type ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { shouldKeepScreenOn } from './lifecycle/activeWork';

interface PhoneAppProps extends ComponentProps<typeof SidehopApp> {
  engine: LocalEngine;
}

function useEngineCondition(engine: LocalEngine, predicate: (state: EngineState) => boolean) {
  const subscribe = useCallback((onChange: () => void) => engine.subscribe(onChange), [engine]);
  return useSyncExternalStore(subscribe, () => predicate(engine.getState()));
}

function ScreenWakeLock() {
  // Releasing the lock fails, harmlessly, when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function PhoneApp({ engine, ...appProps }: PhoneAppProps) {
  const { background } = useSystemColors();
  const isLoading = useEngineCondition(engine, (state) => state.startup.status === 'loading');
  const isScreenKeptOn = useEngineCondition(engine, shouldKeepScreenOn);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  // The window shows through during a rotation and behind the keyboard.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        {isScreenKeptOn && <ScreenWakeLock />}
        <SidehopApp engine={engine} {...appProps} />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
