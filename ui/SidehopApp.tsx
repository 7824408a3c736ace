import type { CrashReporter, Engine } from '@sidehop/core';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './features/startup/CrashBoundary';
import { StartupScreen } from './features/startup/StartupScreen';
import { WelcomeScreen } from './features/welcome/WelcomeScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { PlatformServicesContext } from './platform/context';
import type { PlatformServices } from './platform/types';
import { ToastHost } from './primitives/ToastHost';
import { useEngineState } from './state';
import { StoresProvider } from './state/StoresProvider';
import { ColorsContext, useSystemColors } from './theme';

interface SidehopAppProps {
  engine: Engine;
  platformServices: PlatformServices;
  /** Receives the exceptions that are thrown while rendering. */
  crashReporter: CrashReporter;
}

function AppContent() {
  const isReady = useEngineState((state) => state.startup.status === 'ready');
  const hasCompletedWelcome = useEngineState((state) => state.settings.hasCompletedWelcome);
  if (!isReady) return <StartupScreen />;
  return hasCompletedWelcome ? <RootNavigator /> : <WelcomeScreen />;
}

export function SidehopApp({ engine, platformServices, crashReporter }: SidehopAppProps) {
  const colors = useSystemColors();
  return (
    <SafeAreaProvider>
      <ColorsContext value={colors}>
        <PlatformServicesContext value={platformServices}>
          <CrashBoundary crashReporter={crashReporter}>
            <StoresProvider engine={engine}>
              <AppContent />
              <ToastHost />
            </StoresProvider>
          </CrashBoundary>
        </PlatformServicesContext>
      </ColorsContext>
    </SafeAreaProvider>
  );
}
