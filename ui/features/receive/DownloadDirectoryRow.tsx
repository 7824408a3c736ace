import { useFocusEffect } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import { useCallback, useState } from 'react';

import { Icon, Row } from '../../primitives';
import { useEngine, useEngineState, useToast } from '../../state';
import { text } from '../../text';
import { DownloadDirectorySheet, formatAvailability } from '../settings/DownloadDirectorySheet';

export function DownloadDirectoryRow() {
  const engine = useEngine();
  const { showError } = useToast();
  const directory = useEngineState((state) => state.downloadDirectory);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useFocusEffect(
    useCallback(() => void engine.refreshDownloadDirectory().catch(showError), [engine, showError]),
  );

  return (
    <>
      <Row
        leading={<Icon icon={Folder} color="mutedText" />}
        title={
          directory.status === 'available'
            ? text.receive.savingTo(directory.label)
            : text.settings.downloadDirectory.title
        }
        subtitle={formatAvailability(directory)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DownloadDirectorySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
