import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useEngine } from '../../state';

/** Checks whenever the row comes back into view, since another app may have moved the file. */
export function useIsFileMissing(fileId: string): boolean {
  const engine = useEngine();
  const isFocused = useIsFocused();
  const [missingId, setMissingId] = useState<string | undefined>();

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;

    function checkFile() {
      engine.findMissingFiles([fileId]).then(
        ([id]) => isCurrent && setMissingId(id),
        // Opening the file repeats the check, and reports its error.
        () => undefined,
      );
    }

    checkFile();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkFile();
    });
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [engine, fileId, isFocused]);

  return missingId === fileId;
}
