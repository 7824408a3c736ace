import type { KnownDevice, PickedSource } from '@sidehop/core';
import { StyleSheet } from 'react-native';

import { DeviceArtwork } from '../../components';
import { AppText, HorizontalStrip, SectionHeader, Touchable } from '../../primitives';
import { useDisplayName, useEngineState } from '../../state';
import { text } from '../../text';
import { CARD_RADIUS, useColors } from '../../theme';
import { DropArea } from './DropArea';

const MAX_RECENT_COUNT = 8;

interface RecentDevicesProps {
  onSelect: (device: KnownDevice, droppedSources?: PickedSource[]) => void;
}

function RecentDeviceButton({ device, onSelect }: RecentDevicesProps & { device: KnownDevice }) {
  const colors = useColors();
  const name = useDisplayName(device);
  return (
    <DropArea onDrop={(sources) => onSelect(device, sources)}>
      <Touchable
        label={text.send.reconnectLabel(name)}
        onPress={() => onSelect(device)}
        style={[styles.button, { backgroundColor: colors.surface }]}
      >
        <DeviceArtwork platform={device.platform} size={32} />
        <AppText variant="caption" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      </Touchable>
    </DropArea>
  );
}

export function RecentDevices({ onSelect }: RecentDevicesProps) {
  const devices = useEngineState((state) => state.knownDevices).slice(0, MAX_RECENT_COUNT);
  if (devices.length === 0) return null;
  return (
    <>
      <SectionHeader isLarge title={text.send.recent} />
      <HorizontalStrip>
        {devices.map((device) => (
          <RecentDeviceButton key={device.fingerprint} device={device} onSelect={onSelect} />
        ))}
      </HorizontalStrip>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: 272,
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: 18,
    borderRadius: CARD_RADIUS,
  },
  name: { flexShrink: 1 },
});
