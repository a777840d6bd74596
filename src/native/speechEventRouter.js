const FINAL_EVENT_TYPES = ['finish', 'cancel', 'error'];

// An utterance that is stopped before it starts may never send a final event.
const MAX_TRACKED_UTTERANCE_COUNT = 8;

/**
 * @typedef {object} NativeSpeechEvent
 * @property {SpeechEvent['type']} type
 * @property {string | number} nativeId The engine's id: a counter on Android, and on iOS an object
 *   hash, which a later utterance can reuse.
 * @property {number} [startIndex] For `word`.
 * @property {number} [endIndex] For `word`; exclusive.
 */

/**
 * Converts the engine's events to the events of the request that caused them.
 *
 * @param {(event: SpeechEvent) => void} emitEvent
 */
export function createSpeechEventRouter(emitEvent) {
  const utterancesByNativeId = new Map();
  // Events can arrive before the engine has returned the id that they carry.
  let unmatchedEvents = [];

  function deliverEvent(
    { type, startIndex, endIndex },
    { utteranceId, textLength },
  ) {
    if (type !== 'word') {
      emitEvent({ type, utteranceId });
    } else if (
      startIndex >= 0 &&
      startIndex < endIndex &&
      endIndex <= textLength
    ) {
      emitEvent({ type, utteranceId, charIndex: startIndex });
    }
  }

  /** @param {NativeSpeechEvent} event */
  function routeEvent(event) {
    const { type, nativeId } = event;
    // An utterance starts once, so a second start belongs to a new owner of the id.
    if (type === 'start' && utterancesByNativeId.get(nativeId)?.hasStarted) {
      utterancesByNativeId.delete(nativeId);
    }
    const utterance = utterancesByNativeId.get(nativeId);
    if (!utterance) {
      unmatchedEvents.push(event);
      return;
    }
    if (type === 'start') {
      utterance.hasStarted = true;
    } else if (FINAL_EVENT_TYPES.includes(type)) {
      utterancesByNativeId.delete(nativeId);
    }
    deliverEvent(event, utterance);
  }

  function registerUtterance(nativeId, { utteranceId, text }) {
    // Deleting first moves a reused id to the end of the map's order.
    utterancesByNativeId.delete(nativeId);
    utterancesByNativeId.set(nativeId, {
      utteranceId,
      textLength: text.length,
      hasStarted: false,
    });
    if (utterancesByNativeId.size > MAX_TRACKED_UTTERANCE_COUNT) {
      const [oldestNativeId] = utterancesByNativeId.keys();
      utterancesByNativeId.delete(oldestNativeId);
    }
  }

  /**
   * @param {SpeechRequest} request A request that has just been sent to the engine.
   * @param {Promise<string | number>} nativeIdPromise The engine's answer to it.
   */
  async function trackUtterance(request, nativeIdPromise) {
    unmatchedEvents = [];
    const nativeId = await nativeIdPromise;
    registerUtterance(nativeId, request);
    unmatchedEvents.splice(0).forEach(routeEvent);
  }

  return { routeEvent, trackUtterance };
}
