import { SidehopApp, useSystemColors, WindowSizeContext } from '@sidehop/ui';
import { useState, type ComponentProps } from 'react';
import { Platform, View, type LayoutRectangle } from 'react-native';

import { WindowsReducedMotion } from './WindowsReducedMotion';

/**
 * Measures the window, because `Dimensions` is wrong on both hosts: Windows reports the initial
 * size in physical pixels, and macOS reports the key window, which can be a dialog, or the screen.
 */
export function DesktopApp(appProps: ComponentProps<typeof SidehopApp>) {
  const { background } = useSystemColors();
  const [windowSize, setWindowSize] = useState<LayoutRectangle | null>(null);
  return (
    <View
      onLayout={(event) => setWindowSize(event.nativeEvent.layout)}
      style={{ flex: 1, backgroundColor: background }}
    >
      {Platform.OS === 'windows' && <WindowsReducedMotion />}
      <WindowSizeContext value={windowSize}>
        <SidehopApp {...appProps} />
      </WindowSizeContext>
    </View>
  );
}
