const BATCH_SIZE = 250;

/**
 * Calls `processBatch(batch, startIndex)` for consecutive slices of `items`. Yields to the event
 * loop between slices, so that a large log does not block input or rendering.
 */
export async function forEachBatch(items, processBatch) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}
