import { AppState, Linking } from 'react-native';
import { createTaskQueue } from '../utils/promises';

/**
 * Delivers events that native code holds until JavaScript consumes them. A share or a shortcut
 * launch can precede the JavaScript runtime, so an emitted event would be lost.
 *
 * @template T
 * @param {() => Promise<T | null>} consumeEvent Removes and resolves the pending event, or resolves
 *   null if there is none. Must not reject. Called on each subscription and whenever the app is
 *   opened, one call at a time, so that events keep their order.
 * @returns {{subscribe: (listener: (event: T) => void) => Function}}
 */
export function createPendingEventSource(consumeEvent) {
  const listeners = new Set();
  // Holds an event whose last listener left while it was being consumed.
  const undeliveredEvents = [];
  const enqueueTask = createTaskQueue();

  async function deliverPendingEvents() {
    // iOS opens a URL before the state leaves `background`, where speech does not start. The
    // change to `active` follows, and delivers the event.
    if (AppState.currentState === 'background') {
      return;
    }
    const consumedEvent = await enqueueTask(() => consumeEvent());
    if (consumedEvent !== null) {
      undeliveredEvents.push(consumedEvent);
    }
    while (listeners.size > 0 && undeliveredEvents.length > 0) {
      const event = undeliveredEvents.shift();
      [...listeners].forEach(listener => listener(event));
    }
  }

  function subscribe(listener) {
    listeners.add(listener);
    const subscriptions = [
      AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          deliverPendingEvents();
        }
      }),
      // The iOS Share Extension can open the app's URL while the app is already active.
      Linking.addEventListener('url', deliverPendingEvents),
    ];
    deliverPendingEvents();

    return () => {
      listeners.delete(listener);
      subscriptions.forEach(subscription => subscription.remove());
    };
  }

  return { subscribe };
}
