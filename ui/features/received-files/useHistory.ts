import { useIsFocused } from '@react-navigation/native';
import type { HistoryQuery } from '@sidehop/core';
import { useEffect, useState } from 'react';

import { useEngine, useEngineState, useToast } from '../../state';

export const UNFILTERED_QUERY: HistoryQuery = { category: null, searchText: '' };

/** A hidden list keeps this revision, so that it does not load again for each file of a transfer. */
const HIDDEN_REVISION = -1;

export function useHistory() {
  const engine = useEngine();
  const { showError } = useToast();
  const isFocused = useIsFocused();
  const revision = useEngineState((state) => (isFocused ? state.historyRevision : HIDDEN_REVISION));
  const [status, setStatus] = useState<'loading' | 'empty' | 'nonEmpty'>('loading');

  useEffect(() => {
    engine
      .queryReceivedFiles(UNFILTERED_QUERY, { offset: 0, limit: 1 })
      .then(({ totalCount }) => setStatus(totalCount === 0 ? 'empty' : 'nonEmpty'), showError);
  }, [engine, revision, showError]);

  return { revision, status };
}
