import type { KnownDevice } from '@sidehop/core';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeviceArtwork, FingerprintCard, TrustedBadge } from '../../components';
import { formatDay, formatTimeOfDay, joinDetails } from '../../format';
import {
  Badge,
  ConfirmationSheet,
  Hero,
  Icon,
  Row,
  RowGroup,
  SectionHeader,
  Sheet,
} from '../../primitives';
import { useDisplayName, useEngine, useToast } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';
import { DeviceNameSheet } from './DeviceNameSheet';

const { savedDevices } = text.settings;

function SavedDeviceHero({ device, name }: { device: KnownDevice; name: string }) {
  const { isShort } = useLayout();
  const lastConnected = savedDevices.lastConnected(
    formatDay(device.lastConnectedAt, 'inSentence'),
    formatTimeOfDay(device.lastConnectedAt),
  );
  return (
    <Hero
      artwork={<DeviceArtwork platform={device.platform} size={isShort ? 48 : 96} />}
      title={name}
      subtitle={joinDetails(text.common.platforms[device.platform], lastConnected)}
    >
      {device.trusted ? (
        <TrustedBadge />
      ) : (
        <Badge tone="neutral" icon={ShieldOff} label={savedDevices.untrusted} />
      )}
    </Hero>
  );
}

interface SavedDeviceSheetProps {
  device: KnownDevice;
  onClose: () => void;
}

export function SavedDeviceSheet({ device, onClose }: SavedDeviceSheetProps) {
  const { fingerprint } = device;
  const engine = useEngine();
  const { showToast, showError } = useToast();
  const name = useDisplayName(device);
  const [pendingAction, setPendingAction] = useState<'rename' | 'forget' | null>(null);

  const renameDevice = (newName: string) =>
    engine.renameDevice(fingerprint, newName === device.name ? null : newName);
  const untrustDevice = () =>
    void engine
      .untrustDevice(fingerprint)
      .then(() => showToast(savedDevices.untrustedToast(name)), showError);
  const forgetDevice = () => void engine.forgetDevice(fingerprint).then(onClose, showError);

  return (
    <>
      <Sheet label={name} hasCloseButton onClose={onClose}>
        <SavedDeviceHero device={device} name={name} />
        <SectionHeader title={text.settings.fingerprint.peerTitle} />
        <FingerprintCard fingerprint={fingerprint} />
        <RowGroup style={styles.actions}>
          <Row
            leading={<Icon icon={Pencil} />}
            title={savedDevices.rename}
            onPress={() => setPendingAction('rename')}
          />
          {device.trusted && (
            <Row
              leading={<Icon icon={ShieldOff} />}
              title={savedDevices.untrust}
              onPress={untrustDevice}
            />
          )}
          <Row
            leading={<Icon icon={Trash} color="danger" />}
            title={savedDevices.forget}
            titleColor="danger"
            onPress={() => setPendingAction('forget')}
          />
        </RowGroup>
      </Sheet>
      {pendingAction === 'rename' && (
        <DeviceNameSheet
          title={savedDevices.rename}
          hint={savedDevices.renameHint(device.name)}
          currentName={device.nickname ?? device.name}
          saveName={renameDevice}
          onClose={() => setPendingAction(null)}
        />
      )}
      {pendingAction === 'forget' && (
        <ConfirmationSheet
          icon={Trash}
          title={savedDevices.forgetTitle(name)}
          message={savedDevices.forgetMessage}
          confirmLabel={savedDevices.confirmForget}
          onConfirm={forgetDevice}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 16 } });
