import { getDisplayName } from '@sidehop/core';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';

import { DeviceArtwork, TrustedBadge } from '../../components';
import { formatDay } from '../../format';
import { Icon, Row, RowGroup, SectionHeader } from '../../primitives';
import { useEngineState } from '../../state';
import { text } from '../../text';
import { SavedDeviceSheet } from './SavedDeviceSheet';

const { savedDevices } = text.settings;

export function SavedDevicesSection() {
  const knownDevices = useEngineState((state) => state.knownDevices);
  const [selectedFingerprint, setSelectedFingerprint] = useState<string | null>(null);
  const selectedDevice = knownDevices.find((device) => device.fingerprint === selectedFingerprint);
  return (
    <>
      <SectionHeader title={savedDevices.title} />
      <RowGroup>
        {knownDevices.length === 0 && (
          <Row
            leading={<Icon icon={MonitorSmartphone} color="mutedText" />}
            title={savedDevices.emptyTitle}
            subtitle={savedDevices.emptyMessage}
          />
        )}
        {knownDevices.map((device) => {
          const name = getDisplayName(knownDevices, device);
          const subtitle = savedDevices.connected(formatDay(device.lastConnectedAt, 'inSentence'));
          const trustLabel = device.trusted ? text.common.trusted : savedDevices.untrusted;
          return (
            <Row
              key={device.fingerprint}
              leading={<DeviceArtwork platform={device.platform} size={40} />}
              title={name}
              subtitle={subtitle}
              badge={device.trusted && <TrustedBadge />}
              label={`${name}, ${subtitle}, ${trustLabel}`}
              hasChevron
              onPress={() => setSelectedFingerprint(device.fingerprint)}
            />
          );
        })}
      </RowGroup>
      {selectedDevice && (
        <SavedDeviceSheet device={selectedDevice} onClose={() => setSelectedFingerprint(null)} />
      )}
    </>
  );
}
