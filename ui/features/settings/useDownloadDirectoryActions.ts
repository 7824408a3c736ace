import { getErrorCode, type ErrorCode } from '@sidehop/core';
import { useState } from 'react';

import { usePlatformServices } from '../../platform/context';
import { useEngine } from '../../state';
import { text } from '../../text';

function getErrorText(errorCode: ErrorCode) {
  return errorCode === 'download_directory_unavailable'
    ? text.settings.downloadDirectory.unusable
    : text.errors[errorCode];
}

export function useDownloadDirectoryActions() {
  const engine = useEngine();
  const { pickDownloadDirectory } = usePlatformServices();
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const recordError = (error: unknown) => setErrorCode(getErrorCode(error));

  async function saveDirectory(downloadDir: string | null) {
    if (downloadDir === null) return;
    await engine.setDownloadDir(downloadDir);
    setErrorCode(null);
  }

  return {
    /** Why the last change failed. The previous directory is still in use. */
    errorText: errorCode && getErrorText(errorCode),
    chooseDirectory: () => void pickDownloadDirectory().then(saveDirectory).catch(recordError),
    resetDirectory: () => void saveDirectory('').catch(recordError),
  };
}
