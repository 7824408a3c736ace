import { getErrorCode } from '@sidehop/core';
import { useMemo } from 'react';

import { text } from '../text';
import { useStores } from './stores';

export function useToast() {
  const { viewStore } = useStores();
  return useMemo(
    () => ({
      showToast: (title: string) => viewStore.setState({ toast: { title, isError: false } }),
      showError: (error: unknown) =>
        viewStore.setState({ toast: { ...text.errors[getErrorCode(error)], isError: true } }),
    }),
    [viewStore],
  );
}
