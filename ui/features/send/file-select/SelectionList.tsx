import type { Peer, SelectionEntry } from '@sidehop/core';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { StyleSheet, View } from 'react-native';

import { DeviceArtwork, FileListRow, PagedList } from '../../../components';
import { formatBytes, formatDirectoryDetails, formatPeerDetails } from '../../../format';
import { usePlatformServices } from '../../../platform/context';
import {
  AppText,
  CardSegment,
  Hero,
  IconButton,
  SectionHeader,
  Spinner,
} from '../../../primitives';
import { useDisplayName, useEngine, useEngineState, useToast } from '../../../state';
import { text } from '../../../text';
import { useLayout } from '../../../theme';
import { DropArea } from '../DropArea';
import { SelectionNotices } from './SelectionNotices';
import { SourceTiles } from './SourceTiles';
import type { Pickers } from './usePickers';

function describeEntry(entry: SelectionEntry): string {
  if (entry.status === 'measuring') return text.fileSelect.measuring;
  if (entry.status === 'failed') {
    return text.fileSelect.notSendable(text.errors[entry.errorCode ?? 'source_unreadable'].title);
  }
  if (entry.kind === 'directory') return formatDirectoryDetails(entry.fileCount, entry.totalBytes);
  return formatBytes(entry.totalBytes);
}

function SelectionRow({ entry }: { entry: SelectionEntry }) {
  const engine = useEngine();
  const { showError } = useToast();
  return (
    <FileListRow
      name={entry.name}
      kind={entry.kind === 'directory' ? 'directory' : entry.category}
      subtitle={describeEntry(entry)}
      subtitleColor={entry.status === 'failed' ? 'danger' : 'mutedText'}
      trailing={
        <View style={styles.rowActions}>
          {entry.status === 'measuring' && <Spinner />}
          <IconButton
            variant="plain"
            icon={CircleMinus}
            label={text.fileSelect.remove(entry.name)}
            onPress={() => void engine.removeSelectionEntry(entry.id).catch(showError)}
          />
        </View>
      }
    />
  );
}

interface SelectionListProps {
  peer: Peer;
  pickers: Pickers;
  onComposeText: () => void;
}

export function SelectionList({ peer, pickers, onComposeText }: SelectionListProps) {
  const engine = useEngine();
  const { showError } = useToast();
  const { DropTarget } = usePlatformServices();
  const { isShort } = useLayout();
  const name = useDisplayName(peer);
  const { entryCount, measuringCount, totalBytes, revision } = useEngineState(
    (state) => state.selection,
  );

  const header = (
    <>
      <Hero
        artwork={<DeviceArtwork platform={peer.platform} size={isShort ? 48 : 96} />}
        title={name}
        subtitle={formatPeerDetails(peer)}
      />
      <SourceTiles pickers={pickers} onComposeText={onComposeText} />
      <SelectionNotices pickers={pickers} />
      {entryCount > 0 && (
        <SectionHeader
          title={text.fileSelect.itemCount(entryCount)}
          value={
            measuringCount > 0
              ? text.fileSelect.sizeSoFar(formatBytes(totalBytes))
              : formatBytes(totalBytes)
          }
        />
      )}
      {entryCount === 0 && !pickers.photoProgress && (
        <AppText color="mutedText" isCentered style={styles.emptyHint}>
          {DropTarget ? text.fileSelect.dropHint : text.fileSelect.emptyHint}
        </AppText>
      )}
    </>
  );

  return (
    <DropArea
      onDrop={(sources) => void engine.addSources(sources).catch(showError)}
      style={styles.fill}
    >
      <PagedList
        fetchPage={(range) => engine.getSelectionEntries(range)}
        revision={revision}
        header={header}
        renderRow={(entry, { isFirst, isLast }) => (
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <SelectionRow entry={entry} />
          </CardSegment>
        )}
      />
    </DropArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyHint: { paddingHorizontal: 32, paddingVertical: 40 },
  rowActions: { flexDirection: 'row', alignItems: 'center', marginRight: -11 },
});
