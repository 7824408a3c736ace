import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Returns the props with which a control regains the keyboard focus that a sheet took from it. */
export function useFocusReturn(isCovered: boolean) {
  const ref = useRef<View>(null);
  const ownsFocus = useRef(false);

  useEffect(() => {
    if (!isCovered && ownsFocus.current) ref.current?.focus();
  }, [isCovered]);

  return {
    ref,
    onFocus: () => {
      ownsFocus.current = true;
    },
    onBlur: () => {
      if (!isCovered) ownsFocus.current = false;
    },
  };
}
