import { getErrorCode, type PickedSource } from '@sidehop/core';
import { useState } from 'react';

import { usePlatformServices } from '../../../platform/context';
import type { PhotoProgress } from '../../../platform/types';
import { useLatestRef } from '../../../primitives/useLatestRef';
import { useEngine, usePermission, useToast } from '../../../state';

type PhotoProblem = { kind: 'denied' | 'noStorage' } | { kind: 'leftOut'; count: number };

export type Pickers = ReturnType<typeof usePickers>;

/** Adds what the platform's pickers return to the selection. It must outlive File Select. */
export function usePickers(isFileSelectOpen: boolean) {
  const engine = useEngine();
  const services = usePlatformServices();
  const { showError } = useToast();
  const photoPermission = usePermission('photos');
  const isOpenRef = useLatestRef(isFileSelectOpen);
  const [photoProgress, setPhotoProgress] = useState<PhotoProgress | null>(null);
  const [photoProblem, setPhotoProblem] = useState<PhotoProblem | null>(null);
  if (!isFileSelectOpen && photoProblem) setPhotoProblem(null);

  async function addPickedSources(pickSources: () => Promise<PickedSource[]>) {
    const sources = await pickSources();
    if (sources.length === 0) return;
    await engine.addSources(sources);
    // File Select can close while photos are prepared. Clearing deletes their temporary copies.
    if (!isOpenRef.current) await engine.clearSelection();
  }

  async function requestPhotoPermission() {
    const isAllowed = await photoPermission.requestPermission();
    setPhotoProblem(isAllowed ? null : { kind: 'denied' });
    return isAllowed;
  }

  /** Drops the whole pick if the system would hand over altered bytes for a file in it. */
  async function requireOriginalBytes(sources: PickedSource[]) {
    const needsPermission = await services.needsPhotoPermission?.(sources);
    return !needsPermission || (await requestPhotoPermission()) ? sources : [];
  }

  function addDocuments(pickDocuments: () => Promise<PickedSource[]>) {
    addPickedSources(() => pickDocuments().then(requireOriginalBytes)).catch(showError);
  }

  async function pickPhotoSources() {
    if (!(await requestPhotoPermission())) return [];
    const { sources, failedCount } = await services
      .pickPhotos(setPhotoProgress)
      .finally(() => setPhotoProgress(null));
    if (failedCount > 0) setPhotoProblem({ kind: 'leftOut', count: failedCount });
    return sources;
  }

  function handlePhotoFailure(error: unknown) {
    if (getErrorCode(error) === 'insufficient_storage') setPhotoProblem({ kind: 'noStorage' });
    else showError(error);
  }

  const isResolved = photoProblem?.kind === 'denied' && !photoPermission.isDenied;
  return {
    photoProgress,
    photoProblem: isResolved ? null : photoProblem,
    openSettings: photoPermission.openSettings,
    pickFiles: () => addDocuments(services.pickFiles),
    pickDirectories: () => addDocuments(services.pickDirectories),
    pickPhotos: () => void addPickedSources(pickPhotoSources).catch(handlePhotoFailure),
  };
}
