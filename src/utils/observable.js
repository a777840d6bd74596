/** Holds a state object outside React. `setState` merges a patch and notifies the listeners. */
export function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState(patch) {
      state = { ...state, ...patch };
      [...listeners].forEach(listener => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
