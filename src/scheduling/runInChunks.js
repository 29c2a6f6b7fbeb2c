const CHUNK_SIZE = 500;

/**
 * Calls `processChunk` for each slice of `items`, and yields to the event loop
 * in between so that the user interface stays responsive.
 *
 * @param {(fraction: number) => void} [onProgress] Receives 0 to 1.
 */
export async function runInChunks(items, processChunk, onProgress) {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    if (start > 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
    processChunk(items.slice(start, start + CHUNK_SIZE));
    onProgress?.(Math.min((start + CHUNK_SIZE) / items.length, 1));
  }
}
