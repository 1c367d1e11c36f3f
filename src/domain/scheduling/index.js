/** Resolves after pending input and rendering have had a chance to run. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
