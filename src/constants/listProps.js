/** The FlashList props that every list shares. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // By default FlashList anchors the visible row, which hides rows that are inserted above it.
  maintainVisibleContentPosition: { disabled: true },
};
