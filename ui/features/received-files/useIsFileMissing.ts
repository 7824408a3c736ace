import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useLatestRef } from '../../primitives/useLatestRef';
import { useEngine, useForegroundEffect } from '../../state';

/** Checks whenever the row comes back into view, since another app may have moved the file. */
export function useIsFileMissing(fileId: string): boolean {
  const engine = useEngine();
  const isFocused = useIsFocused();
  // The list reuses a row for other files, perhaps before a check has answered.
  const currentIdRef = useLatestRef(fileId);
  const [missingId, setMissingId] = useState<string | undefined>();

  useForegroundEffect(
    useCallback(() => {
      if (!isFocused) return;
      engine.findMissingFiles([fileId]).then(
        ([id]) => {
          if (currentIdRef.current === fileId) setMissingId(id);
        },
        // Opening the file repeats the check, and reports its error.
        () => undefined,
      );
    }, [engine, fileId, currentIdRef, isFocused]),
  );

  return missingId === fileId;
}
