import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';

import { Icon, Row } from '../../primitives';
import { text } from '../../text';
import { DownloadDirectorySheet, formatAvailability } from '../settings/DownloadDirectorySheet';
import { useDownloadDirectory } from '../settings/useDownloadDirectory';

export function DownloadDirectoryRow() {
  const directory = useDownloadDirectory();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
