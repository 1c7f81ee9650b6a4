import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// By default FlashList anchors the visible row, which hides rows that are inserted above it.
const NO_ANCHORING = { disabled: true };

// By default FlashList fills the first screen two rows at a time, with a layout pass for each pair.
const INITIAL_DRAW = { initialDrawBatchSize: 12 };
// About two rows beyond each edge of the viewport.
const DRAW_DISTANCE = 150;

/** Drops a layout event for an outdated index (github.com/Shopify/flash-list/issues/2291). */
function Cell({ index, onLayout, ...props }) {
  const currentIndexRef = useRef(null);

  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event) {
    if (currentIndexRef.current === index) onLayout(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}

/** A FlashList configured so that `data` can shrink without an "index out of bounds" error. */
export function AppList(props) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // A pooled cell can keep a removed index (github.com/Shopify/flash-list/issues/2440).
      maxItemsInRecyclePool={0}
      maintainVisibleContentPosition={NO_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_DRAW}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
