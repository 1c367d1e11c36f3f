const CHUNK_SIZE = 100;

/**
 * Maps `items`, and awaits `reportProgress(fraction)` between chunks. The
 * callback can yield to the event loop, or reject to cancel the work.
 */
export async function mapInChunks(items, mapItem, reportProgress) {
  const results = [];
  for (let index = 0; index < items.length; index += 1) {
    if (index > 0 && index % CHUNK_SIZE === 0) {
      await reportProgress?.(index / items.length);
    }
    results.push(mapItem(items[index], index));
  }
  return results;
}

/** Maps the 0 to 1 progress of one phase onto `start` to `end` of the whole. */
export function scaleProgress(reportProgress, start, end) {
  return fraction => reportProgress?.(start + fraction * (end - start));
}
