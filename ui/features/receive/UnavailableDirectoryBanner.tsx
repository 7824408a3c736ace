import FolderX from 'lucide-react-native/icons/folder-x';

import { Banner } from '../../primitives';
import { text } from '../../text';
import { useDownloadDirectoryActions } from '../settings/useDownloadDirectoryActions';

export function UnavailableDirectoryBanner() {
  const { chooseDirectory, errorText } = useDownloadDirectoryActions();
  return (
    <Banner
      tone="warning"
      icon={FolderX}
      title={text.errors.download_directory_unavailable.title}
      message={text.settings.downloadDirectory.unavailableMessage}
      {...errorText}
      action={{ label: text.settings.downloadDirectory.choose, onPress: chooseDirectory }}
    />
  );
}
