import { createObservable } from '../../utils/observable';

/** Lists the phone's offline voices and selects one for each language. */
export function createVoiceCatalog({
  speechEngine,
  settingsRepository,
  locale,
}) {
  const { getState, setState, subscribe } = createObservable({
    status: 'loading',
    voices: [],
  });

  async function refreshVoices() {
    try {
      setState({ status: 'ready', voices: await speechEngine.listVoices() });
    } catch (error) {
      // After a transient failure, the voices that were listed before still work.
      setState(
        error.code === 'NO_ENGINE'
          ? { status: 'noEngine', voices: [] }
          : { status: 'failed' },
      );
    }
  }

  function compareVoices(first, second) {
    const getRegionScore = voice => (voice.region === locale.region ? 1 : 0);
    return (
      getRegionScore(second) - getRegionScore(first) ||
      second.quality - first.quality ||
      (first.id < second.id ? -1 : 1)
    );
  }

  /** The voices of `lang`, best first: those of the phone's region, then by quality. */
  function listVoices(lang) {
    return getState()
      .voices.filter(voice => voice.lang === lang)
      .sort(compareVoices);
  }

  /** The chosen voice if it is installed and speaks `lang`, else the best one, else null. */
  function selectVoice(
    lang,
    voiceId = settingsRepository.getSettings().voiceId,
  ) {
    const voices = listVoices(lang);
    return voices.find(voice => voice.id === voiceId) ?? voices[0] ?? null;
  }

  /** Resolves false if no installer opened, so that the caller describes the steps instead. */
  function openInstaller() {
    const request =
      getState().status === 'noEngine'
        ? speechEngine.openEngineInstaller()
        : speechEngine.openVoiceInstaller();
    return request.catch(() => false);
  }

  return {
    getState,
    listVoices,
    openInstaller,
    refreshVoices,
    selectVoice,
    subscribe,
  };
}
