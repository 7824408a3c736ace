import type { Peer } from '@sidehop/core';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ConcentricRings, DeviceDisc } from '../../../components';
import { usePlatformServices } from '../../../platform/context';
import { useEntranceProgress } from '../../../primitives';
import { useEngineState } from '../../../state';
import { assignAngles } from './assignAngles';
import { ProgressRing } from './ProgressRing';
import { Sweep } from './Sweep';

// Fractions of the radar's size.
const CENTER_SCALE = 0.28;
const MARKER_SCALE = 0.19;
const ORBIT_RADIUS_SCALE = 0.345;

interface DeviceMarkerProps {
  device: Peer;
  angle: number;
  radarSize: number;
  onPress: () => void;
}

/** A shortcut for touch and pointer. Keyboards and screen readers use the device's row. */
function DeviceMarker({ device, angle, radarSize, onPress }: DeviceMarkerProps) {
  const { playHaptic } = usePlatformServices();
  const scale = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => playHaptic?.('deviceFound'), [playHaptic]);

  const centerOffset = (1 - MARKER_SCALE) / 2;
  const position = {
    left: radarSize * (centerOffset + ORBIT_RADIUS_SCALE * Math.sin(angle)),
    top: radarSize * (centerOffset - ORBIT_RADIUS_SCALE * Math.cos(angle)),
  };
  return (
    <Animated.View aria-hidden style={[styles.marker, position, entranceStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        hitSlop={6}
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressedMarker}
      >
        <DeviceDisc platform={device.platform} size={radarSize * MARKER_SCALE} />
      </Pressable>
    </Animated.View>
  );
}

interface RadarProps {
  size: number;
  /** The elapsed fraction of the scan, or `null` while none runs. */
  progress: number | null;
  onSelect: (peer: Peer) => void;
}

export function Radar({ size, progress, onSelect }: RadarProps) {
  const ownPlatform = useEngineState((state) => state.profile?.platform);
  const devices = useEngineState((state) => state.discoveredDevices);
  return (
    <View style={[styles.radar, { width: size, height: size }]}>
      <ConcentricRings size={size} isActive={progress !== null} />
      {progress !== null && <Sweep size={size} />}
      {progress !== null && <ProgressRing size={size} progress={progress} />}
      {ownPlatform && <DeviceDisc platform={ownPlatform} size={size * CENTER_SCALE} />}
      {assignAngles(devices).map(({ device, angle }) => (
        <DeviceMarker
          key={device.fingerprint}
          device={device}
          angle={angle}
          radarSize={size}
          onPress={() => onSelect(device)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  radar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  marker: { position: 'absolute' },
  pressedMarker: { transform: [{ scale: 0.92 }] },
});
