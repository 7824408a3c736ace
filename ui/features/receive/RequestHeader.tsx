import type { IncomingTransferState } from '@sidehop/core';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';

import { DeviceArtwork, FingerprintCard, TrustedBadge } from '../../components';
import { formatBytes, formatContentCount, formatCount, joinDetails } from '../../format';
import { Badge, Banner, Hero, Row, RowGroup, SectionHeader, Switch } from '../../primitives';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';
import { useDownloadDirectory } from '../settings/useDownloadDirectory';
import type { RequestProps } from './types';
import { UnavailableDirectoryBanner } from './UnavailableDirectoryBanner';

const { request } = text.receive;

function SenderHero({ transfer: { peer, trust }, senderName }: RequestProps) {
  const { isShort } = useLayout();
  return (
    <Hero
      artwork={!isShort && <DeviceArtwork platform={peer.platform} size={84} />}
      title={senderName}
      subtitle={joinDetails(text.common.platforms[peer.platform], request.subtitle)}
    >
      {trust.level === 'unverified' ? (
        <Badge
          tone={trust.hasConflict ? 'danger' : 'warning'}
          icon={ShieldAlert}
          label={request.unverified}
        />
      ) : (
        <TrustedBadge />
      )}
    </Hero>
  );
}

function UnverifiedWarning({ hasConflict }: { hasConflict: boolean }) {
  if (hasConflict) return <Banner tone="danger" {...request.conflict} />;
  return <Banner tone="warning" message={request.unverifiedWarning} />;
}

function StorageWarning({ totalBytes }: { totalBytes: number }) {
  const directory = useDownloadDirectory();
  if (directory.status === 'unavailable') return <UnavailableDirectoryBanner />;
  if (directory.freeBytes === null || totalBytes <= directory.freeBytes) return null;
  return (
    <Banner
      tone="warning"
      icon={HardDrive}
      title={text.errors.insufficient_storage.title}
      message={request.storageWarning(formatBytes(totalBytes), formatBytes(directory.freeBytes))}
    />
  );
}

function SkipExistingCard({ transfer }: { transfer: IncomingTransferState }) {
  const engine = useEngine();
  const { showError } = useToast();
  const label = request.skipExisting(transfer.existingFileCount);
  const setSkipping = (isOn: boolean) =>
    void engine.setSkipExisting(transfer.id, isOn).catch(showError);
  return (
    <RowGroup style={styles.skipCard}>
      <Row
        title={label}
        subtitle={request.skipExistingDetail}
        trailing={
          <Switch label={label} isOn={transfer.isSkippingExisting} onChange={setSkipping} />
        }
      />
    </RowGroup>
  );
}

function formatSelectedCount(transfer: IncomingTransferState): string {
  const { fileCount, offeredFileCount } = transfer;
  if (fileCount === offeredFileCount) return formatContentCount(transfer);
  return text.common.partOfTotal(formatCount(fileCount), text.common.fileCount(offeredFileCount));
}

export function RequestHeader({ transfer, senderName }: RequestProps) {
  const { peer, trust, totalBytes, existingFileCount } = transfer;
  return (
    <View>
      <View style={styles.sender}>
        <SenderHero transfer={transfer} senderName={senderName} />
        {trust.level === 'unverified' && <UnverifiedWarning hasConflict={trust.hasConflict} />}
        <StorageWarning totalBytes={totalBytes} />
      </View>
      <SectionHeader title={text.settings.fingerprint.peerTitle} />
      <FingerprintCard fingerprint={peer.fingerprint} isSmall />
      {existingFileCount > 0 && <SkipExistingCard transfer={transfer} />}
      <SectionHeader title={formatSelectedCount(transfer)} value={formatBytes(totalBytes)} />
    </View>
  );
}

const styles = StyleSheet.create({
  sender: { gap: 14 },
  skipCard: { marginTop: 16 },
});
