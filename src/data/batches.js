const BATCH_SIZE = 250;

/**
 * Calls `processBatch(batch, startIndex)` for consecutive slices of `items`. Yields to the event
 * loop between slices, so that a large log does not block input or rendering. `onProgress` receives
 * the completed fraction after each slice.
 */
export async function forEachBatch(items, processBatch, onProgress) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch, startIndex);
    onProgress?.((startIndex + batch.length) / items.length);
  }
}
