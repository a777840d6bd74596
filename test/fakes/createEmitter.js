/**
 * With `buffersEvents`, events emitted while nobody listens are delivered to the next
 * subscriber, asynchronously, as the event that cold-starts an app is.
 */
export function createEmitter({ buffersEvents = false } = {}) {
  const listeners = new Set();
  const queuedEvents = [];

  function emit(event) {
    if (buffersEvents && listeners.size === 0) {
      queuedEvents.push(event);
    }
    [...listeners].forEach(listener => listener(event));
  }

  function flushQueue() {
    queuedEvents.splice(0).forEach(emit);
  }

  function subscribe(listener) {
    listeners.add(listener);
    Promise.resolve().then(flushQueue);
    return () => {
      listeners.delete(listener);
    };
  }

  return { emit, subscribe, getListenerCount: () => listeners.size };
}

/** A value that notifies its listeners each time it is set. */
export function createObservableValue(initialValue) {
  const { emit, subscribe, getListenerCount } = createEmitter();
  let value = initialValue;

  function setValue(nextValue) {
    value = nextValue;
    emit(value);
  }

  return { getValue: () => value, setValue, subscribe, getListenerCount };
}
