import { useEffect } from 'react';

/** Scrolls the AppList in `listRef` to its top whenever `resetKey` changes. */
export function useScrollReset(listRef, resetKey) {
  useEffect(() => {
    const list = listRef.current;
    if (list.getAbsoluteLastScrollOffset() > 0) list.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, resetKey]);
}
