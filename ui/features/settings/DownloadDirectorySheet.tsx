import type { DownloadDirectoryState } from '@sidehop/core';
import { StyleSheet, View } from 'react-native';

import { FileArtwork } from '../../components';
import { formatBytes } from '../../format';
import { AppText, Banner, Button, Card, Sheet } from '../../primitives';
import { useEngineState } from '../../state';
import { text } from '../../text';
import { useDownloadDirectory } from './useDownloadDirectory';
import { useDownloadDirectoryActions } from './useDownloadDirectoryActions';

const directoryText = text.settings.downloadDirectory;

export function formatAvailability(directory: DownloadDirectoryState): string | undefined {
  if (directory.status === 'unavailable') return directoryText.unavailable;
  if (directory.freeBytes === null) return undefined;
  return directoryText.freeSpace(formatBytes(directory.freeBytes));
}

export function DownloadDirectorySheet({ onClose }: { onClose: () => void }) {
  const directory = useDownloadDirectory();
  const isDefault = useEngineState((state) => state.settings.downloadDir === '');
  const { errorText, chooseDirectory, resetDirectory } = useDownloadDirectoryActions();
  return (
    <Sheet
      label={directoryText.title}
      hasTitleBar
      onClose={onClose}
      footer={
        <>
          <Button label={directoryText.choose} onPress={chooseDirectory} />
          {!isDefault && (
            <Button variant="secondary" label={directoryText.reset} onPress={resetDirectory} />
          )}
        </>
      }
    >
      <View style={styles.content}>
        {errorText && <Banner tone="danger" {...errorText} />}
        <Card accessible style={styles.card}>
          <FileArtwork kind="directory" size={64} />
          {directory.status === 'available' && (
            <AppText variant="label" isCentered>
              {directory.label}
            </AppText>
          )}
          <AppText variant="detail" color="mutedText">
            {formatAvailability(directory)}
          </AppText>
        </Card>
        <AppText variant="detail" color="mutedText" style={styles.note}>
          {directoryText.note}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  card: { alignItems: 'center', gap: 2, padding: 18 },
  note: { paddingHorizontal: 16 },
});
