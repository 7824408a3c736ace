import type { IncomingTransferState, TrustAssessment } from '@sidehop/core';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';

import { DeviceArtwork, FingerprintCard, TrustedBadge } from '../../components';
import { formatBytes, formatContentCount, joinDetails } from '../../format';
import { Badge, Banner, Hero, Row, RowGroup, SectionHeader, Switch } from '../../primitives';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';
import { useDownloadDirectory } from '../settings/useDownloadDirectory';
import type { RequestProps } from './types';
import { UnavailableDirectoryBanner } from './UnavailableDirectoryBanner';

const { request } = text.receive;

function TrustBadge({ trust }: { trust: TrustAssessment }) {
  if (trust.level !== 'unverified') return <TrustedBadge />;
  const tone = trust.hasConflict ? 'danger' : 'warning';
  return <Badge tone={tone} icon={ShieldAlert} label={request.unverified} />;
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

function FileListHeading({ transfer }: { transfer: IncomingTransferState }) {
  const { fileCount, offeredFileCount, totalBytes } = transfer;
  return fileCount < offeredFileCount ? (
    <SectionHeader title={request.offeredCount(text.common.fileCount(offeredFileCount))} />
  ) : (
    <SectionHeader title={formatContentCount(transfer)} value={formatBytes(totalBytes)} />
  );
}

export function RequestHeader({ transfer, senderName }: RequestProps) {
  const { peer, trust, totalBytes, existingFileCount } = transfer;
  // A short window gets no artwork and an inline badge, so that the first files are visible.
  const { isShort } = useLayout();
  const badge = <TrustBadge trust={trust} />;
  return (
    <View>
      <View style={styles.sender}>
        <Hero
          artwork={!isShort && <DeviceArtwork platform={peer.platform} size={84} />}
          title={senderName}
          subtitle={joinDetails(text.common.platforms[peer.platform], request.subtitle)}
        >
          {!isShort && badge}
        </Hero>
        {trust.level === 'unverified' && <UnverifiedWarning hasConflict={trust.hasConflict} />}
        <StorageWarning totalBytes={totalBytes} />
      </View>
      <SectionHeader title={text.settings.fingerprint.peerTitle} action={isShort && badge} />
      <FingerprintCard fingerprint={peer.fingerprint} isSmall />
      {existingFileCount > 0 && <SkipExistingCard transfer={transfer} />}
      <FileListHeading transfer={transfer} />
    </View>
  );
}

const styles = StyleSheet.create({
  sender: { gap: 14 },
  skipCard: { marginTop: 16 },
});
