import type { PickedSource } from '@sidehop/core';
import { useState } from 'react';

import { usePlatformServices } from '../../../platform/context';
import type { PhotoProgress } from '../../../platform/types';
import { useLatestRef } from '../../../primitives/useLatestRef';
import { useEngine, usePermission, useToast } from '../../../state';

export type Pickers = ReturnType<typeof usePickers>;

/** Adds what the platform's pickers return to the selection. It must outlive File Select. */
export function usePickers(isFileSelectOpen: boolean) {
  const engine = useEngine();
  const services = usePlatformServices();
  const { showError } = useToast();
  const photoPermission = usePermission('photos');
  const isOpenRef = useLatestRef(isFileSelectOpen);
  const [photoProgress, setPhotoProgress] = useState<PhotoProgress | null>(null);
  /** `null` until Photos has been used in this File Select. */
  const [failedPhotoCount, setFailedPhotoCount] = useState<number | null>(null);
  if (!isFileSelectOpen && failedPhotoCount !== null) setFailedPhotoCount(null);

  async function addPickedSources(pickSources: () => Promise<PickedSource[]>) {
    const sources = await pickSources();
    if (sources.length === 0) return;
    // File Select can close while photos are prepared. Clearing deletes their temporary copies.
    await Promise.all([engine.addSources(sources), isOpenRef.current || engine.clearSelection()]);
  }

  async function pickPhotoSources() {
    setFailedPhotoCount(0);
    if (!(await photoPermission.requestPermission())) return [];
    const { sources, failedCount } = await services
      .pickPhotos(setPhotoProgress)
      .finally(() => setPhotoProgress(null));
    setFailedPhotoCount(failedCount);
    return sources;
  }

  return {
    photoProgress,
    failedPhotoCount: failedPhotoCount ?? 0,
    isPhotoAccessDenied: photoPermission.isDenied && failedPhotoCount !== null,
    openSettings: photoPermission.openSettings,
    pickFiles: () => void addPickedSources(services.pickFiles).catch(showError),
    pickDirectories: () => void addPickedSources(services.pickDirectories).catch(showError),
    pickPhotos: () => void addPickedSources(pickPhotoSources).catch(showError),
  };
}
