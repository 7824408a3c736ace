import { useLayoutEffect, useRef } from 'react';

/** Lets an effect read the newest `value` without running again when it changes. */
export function useLatestRef<Value>(value: Value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
