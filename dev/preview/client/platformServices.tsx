import type { ReceivedFile } from '@sidehop/core';
import { JsStackNavigator, PopoverContextMenu, type PlatformServices } from '@sidehop/ui';

import { version } from '../../../package.json';
import { getDeviceApiPath, type DeviceSummary } from '../api';
import { BrowserDropTarget } from './BrowserDropTarget';
import { BrowserThumbnail } from './BrowserThumbnail';
import { chooseDirectory, chooseFiles } from './fileChooser';
import { subscribeToKeys } from './keys';
import { uploadSources } from './upload';

const DOWNLOAD_DIRECTORY_PROMPT = 'Full path of the folder for received files:';

function downloadFile(url: string, name: string): void {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

/** The browser's nearest equivalent of each service that a phone or a computer provides. */
export function createBrowserServices(device: DeviceSummary): PlatformServices {
  const getFileUrl = ({ id, name }: ReceivedFile) =>
    getDeviceApiPath(device.id, 'file', { id, name });
  return {
    appVersion: version,

    StackNavigator: JsStackNavigator,
    ContextMenu: PopoverContextMenu,
    Thumbnail: (props) => <BrowserThumbnail {...props} url={getFileUrl(props.file)} />,
    DropTarget: (props) => <BrowserDropTarget {...props} deviceId={device.id} />,

    pickFiles: async () => uploadSources(device.id, await chooseFiles()),
    pickDirectories: async () => uploadSources(device.id, await chooseDirectory()),
    async pickPhotos(onProgress) {
      const photos = await chooseFiles('image/*,video/*,.heic,.heif');
      const sources = await uploadSources(device.id, photos, (preparedCount) =>
        onProgress({ preparedCount, totalCount: photos.length }),
      );
      return { sources, failedCount: 0 };
    },
    pickDownloadDirectory: () =>
      Promise.resolve(window.prompt(DOWNLOAD_DIRECTORY_PROMPT, device.defaultDownloadDirectory)),

    openFile(file) {
      window.open(getFileUrl(file), '_blank', 'noopener');
      return Promise.resolve(true);
    },
    shareFiles(files) {
      for (const file of files) downloadFile(getFileUrl(file), file.name);
      return Promise.resolve();
    },

    readClipboard: () => navigator.clipboard.readText(),
    writeClipboard: (text) => navigator.clipboard.writeText(text),
    subscribeToKeys,
  };
}
