/** Mocks a TurboModule's `EventEmitter` property. `emit` stands for the native side. */
export function createEventEmitterMock() {
  const listeners = new Set();
  function addListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  addListener.emit = value => listeners.forEach(listener => listener(value));
  return addListener;
}
