import { assessTrust, type DiscoveredDevice, type Peer, type PickedSource } from '@sidehop/core';
import { StyleSheet, View } from 'react-native';

import { DeviceArtwork, TrustedBadge } from '../../components';
import { formatPeerDetails, joinDetails } from '../../format';
import { usePlatformServices } from '../../platform/context';
import { AppText, Badge, Card, Row, RowGroup, SectionHeader } from '../../primitives';
import { useDisplayName, useEngineState } from '../../state';
import { text } from '../../text';
import { DropArea } from './DropArea';

interface NearbyDevicesProps {
  onSelect: (peer: Peer, droppedSources?: PickedSource[]) => void;
}

function NearbyDeviceRow({ device, onSelect }: NearbyDevicesProps & { device: DiscoveredDevice }) {
  const name = useDisplayName(device);
  const isTrusted = useEngineState(
    (state) => assessTrust(state.knownDevices, device).level === 'trusted',
  );
  const isProbeOnly = device.source === 'http';
  const details = formatPeerDetails(device);
  const badges = (isTrusted || isProbeOnly) && (
    <>
      {isProbeOnly && <Badge tone="neutral" label={text.send.httpTag} />}
      {isTrusted && <TrustedBadge />}
    </>
  );
  return (
    <DropArea onDrop={(sources) => onSelect(device, sources)}>
      <Row
        title={name}
        subtitle={details}
        label={`${name}, ${joinDetails(details, isProbeOnly && text.send.httpTag, isTrusted && text.common.trusted)}`}
        leading={
          <View style={styles.artwork}>
            <DeviceArtwork platform={device.platform} size={48} />
          </View>
        }
        badge={badges}
        hasChevron={!isTrusted}
        onPress={() => onSelect(device)}
      />
    </DropArea>
  );
}

export function NearbyDevices({ onSelect }: NearbyDevicesProps) {
  const devices = useEngineState((state) => state.discoveredDevices);
  const { DropTarget } = usePlatformServices();
  return (
    <>
      <SectionHeader isLarge title={text.send.nearby} />
      <RowGroup>
        {devices.map((device) => (
          <NearbyDeviceRow key={device.fingerprint} device={device} onSelect={onSelect} />
        ))}
      </RowGroup>
      {devices.length === 0 && (
        <Card style={styles.emptyCard}>
          <AppText color="mutedText" isCentered>
            {text.send.nearbyHint}
          </AppText>
        </Card>
      )}
      {devices.length > 0 && DropTarget && (
        <AppText variant="detail" color="mutedText" style={styles.dropHint}>
          {text.send.dropHint}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { paddingVertical: 10 },
  emptyCard: { paddingHorizontal: 28, paddingVertical: 22 },
  dropHint: { paddingHorizontal: 16, paddingTop: 10 },
});
