import type { KnownDevice, Peer, TransferDirection, TrustAssessment } from '@sidehop/core';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';

import { DeviceArtwork, FingerprintCard } from '../../components';
import { formatDate, joinDetails } from '../../format';
import { Banner, Button, Hero, IconDisc, SectionHeader, Sheet } from '../../primitives';
import { useDisplayName } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';

interface TrustSheetProps {
  peer: Peer;
  trust: TrustAssessment;
  /** This device's side of the transfer. */
  direction: TransferDirection;
  onTrust: () => void;
  onCancel: () => void;
}

/** Enter does not trust: it may be a repeat of the one that opened the sheet. */
export function TrustSheet(props: TrustSheetProps) {
  const { trust } = props;
  if (trust.level !== 'changed') return <FirstContactSheet {...props} />;
  return <ChangedIdentitySheet {...props} previousDevice={trust.previousDevice} />;
}

function FirstContactSheet({ peer, trust, direction, onTrust, onCancel }: TrustSheetProps) {
  const name = useDisplayName(peer);
  const { isShort } = useLayout();
  const title = text.trust.title(name);
  const reason = trust.level === 'untrusted' ? text.trust.untrustedDevice : text.trust.newDevice;
  return (
    <Sheet
      label={title}
      onClose={onCancel}
      ignoresBackdropPress={direction === 'receive'}
      footer={
        <>
          <Button label={text.trust.confirm} onPress={onTrust} />
          <Button variant="secondary" label={text.common.cancel} onPress={onCancel} />
        </>
      }
    >
      <View style={styles.hero}>
        <Hero
          artwork={!isShort && <DeviceArtwork platform={peer.platform} size={96} />}
          title={title}
          subtitle={joinDetails(text.common.platforms[peer.platform], peer.ip)}
          message={`${reason} ${text.trust.compareFingerprint[direction](name)}`}
        />
      </View>
      <FingerprintCard fingerprint={peer.fingerprint} isSmall={isShort} />
    </Sheet>
  );
}

function ChangedIdentitySheet({
  peer,
  previousDevice,
  direction,
  onTrust,
  onCancel,
}: TrustSheetProps & { previousDevice: KnownDevice }) {
  const { isShort } = useLayout();
  const title = text.trust.changedTitle(useDisplayName(previousDevice));
  return (
    <Sheet
      label={title}
      onClose={onCancel}
      ignoresBackdropPress={direction === 'receive'}
      footer={
        <>
          <Button variant="secondary" label={text.common.cancel} onPress={onCancel} />
          <Button variant="destructive" label={text.trust.confirmChanged} onPress={onTrust} />
        </>
      }
    >
      <View style={styles.hero}>
        <Hero artwork={!isShort && <IconDisc icon={ShieldAlert} tone="danger" />} title={title} />
      </View>
      <Banner
        tone="danger"
        message={text.trust.changedWarning(formatDate(previousDevice.firstSeenAt))}
      />
      <SectionHeader title={text.trust.newFingerprint} />
      <FingerprintCard fingerprint={peer.fingerprint} isSmall={isShort} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ hero: { marginBottom: 14 } });
