import { yieldToEventLoop } from '../domain/scheduling';

const BATCH_SIZE = 50;

/**
 * Concatenates the results of `mapBatch(batch)` over `items`, and lets input
 * and rendering run between batches.
 */
export async function mapInBatches(items, mapBatch) {
  const results = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      await yieldToEventLoop();
    }
    results.push(...mapBatch(items.slice(start, start + BATCH_SIZE)));
  }
  return results;
}
