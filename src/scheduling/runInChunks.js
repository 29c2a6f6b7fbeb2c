const DEFAULT_CHUNK_SIZE = 500;

/**
 * Calls `processChunk` for each slice of `items`, and yields to the event loop
 * in between so that the user interface stays responsive.
 *
 * @param {(fraction: number) => void} [onProgress] Receives 0 to 1.
 */
export async function runInChunks(
  items,
  processChunk,
  onProgress,
  chunkSize = DEFAULT_CHUNK_SIZE,
) {
  for (let start = 0; start < items.length; start += chunkSize) {
    if (start > 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
    processChunk(items.slice(start, start + chunkSize));
    onProgress?.(Math.min((start + chunkSize) / items.length, 1));
  }
}

/** Returns the `onProgress` of a step that spans `start` to `end` of a task. */
export function scaleProgress(onProgress, start, end) {
  return fraction => onProgress?.(end - (1 - fraction) * (end - start));
}
