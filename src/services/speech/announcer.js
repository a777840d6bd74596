import { ignoreError } from '../../utils/errors';
import { createObservable } from '../../utils/observable';

/** Sends short messages to TalkBack or VoiceOver, holding them back while the app is speaking. */
export function createAnnouncer({ screenReader, speechPlayer }) {
  const { getState, setState, subscribe } = createObservable({
    isScreenReaderOn: false,
  });
  const pendingTexts = new Set();

  function flushAnnouncements() {
    if (!speechPlayer.getState().isSpeaking) {
      pendingTexts.forEach(text => screenReader.announce(text));
      pendingTexts.clear();
    }
  }

  /** Does nothing while no screen reader is on. */
  function announceText(text) {
    if (getState().isScreenReaderOn) {
      pendingTexts.add(text);
      flushAnnouncements();
    }
  }

  /** For feedback that would be stale later: it is dropped while the app is speaking. */
  function announceIfSilent(text) {
    if (!speechPlayer.getState().isSpeaking) {
      announceText(text);
    }
  }

  function watchScreenReader() {
    const handleChange = isScreenReaderOn => setState({ isScreenReaderOn });
    screenReader.isEnabled().then(handleChange, ignoreError);
    return screenReader.subscribe(handleChange);
  }

  speechPlayer.subscribe(flushAnnouncements);
  return {
    announceIfSilent,
    announceText,
    getState,
    subscribe,
    watchScreenReader,
  };
}
