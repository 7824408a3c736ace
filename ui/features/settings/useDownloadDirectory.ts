import type { DownloadDirectoryState } from '@sidehop/core';
import { useCallback } from 'react';

import { useIsInert } from '../../primitives/InertView';
import { useEngine, useEngineState, useForegroundEffect, useToast } from '../../state';

/** Reads the free space again whenever the caller comes into view: the user may have freed some. */
export function useDownloadDirectory(): DownloadDirectoryState {
  const engine = useEngine();
  const isCovered = useIsInert();
  const { showError } = useToast();
  useForegroundEffect(
    useCallback(() => {
      if (!isCovered) engine.refreshDownloadDirectory().catch(showError);
    }, [engine, isCovered, showError]),
  );
  return useEngineState((state) => state.downloadDirectory);
}
