import type { Page, PageRange } from '@sidehop/core';
import { useEffect, useRef, useState } from 'react';

import { useLatestRef } from '../primitives/useLatestRef';
import { useToast } from '../state';

/** More rows than the tallest window shows. */
export const PAGE_ROW_COUNT = 50;

export interface RowSource<Row> {
  fetchPage: (range: PageRange) => Promise<Page<Row>>;
  /** A change fetches the visible rows again. */
  revision: number;
  /** Identifies what `fetchPage` lists. A change also scrolls to the top. */
  queryKey?: string;
}

interface RowWindow<Row> extends Page<Row> {
  offset: number;
}

/** Holds the page at `pageIndex` and its two neighbours; `null` until the first response. */
export function useRowWindow<Row>(
  { fetchPage, revision, queryKey }: RowSource<Row>,
  pageIndex: number,
) {
  const { showError } = useToast();
  const [rowWindow, setRowWindow] = useState<RowWindow<Row> | null>(null);
  const fetchPageRef = useLatestRef(fetchPage);
  const sequence = useRef({ requested: 0, applied: 0 });

  useEffect(() => {
    const offset = Math.max(pageIndex - 1, 0) * PAGE_ROW_COUNT;
    const requestNumber = ++sequence.current.requested;
    fetchPageRef.current({ offset, limit: 3 * PAGE_ROW_COUNT }).then((page) => {
      // A superseded response still applies, since revisions can arrive faster than responses.
      if (requestNumber < sequence.current.applied) return;
      sequence.current.applied = requestNumber;
      setRowWindow({ ...page, offset });
    }, showError);
  }, [fetchPageRef, revision, queryKey, pageIndex, showError]);

  return rowWindow;
}
