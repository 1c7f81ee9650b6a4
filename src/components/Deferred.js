import { useDeferredValue } from 'react';

/** Mounts `children` after the first paint, so that content below the fold does not delay it. */
export function Deferred({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
