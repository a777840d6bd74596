import { guessLanguage } from './guessLanguage';
import { sleepFor } from './sleepFor';

export const DOWNLOAD_DURATION_MS = 800;

/** Translates "Hello" into Hindi as "[hi] Hello". */
export function createFakeTranslator(
  networkMonitor,
  { downloadedLangs = [] } = {},
) {
  const requests = [];
  const downloadRequests = [];
  let modelLangs = new Set(downloadedLangs);
  let identifyLanguage = guessLanguage;

  const hasModel = lang => lang === 'en' || modelLangs.has(lang);

  async function downloadModel(lang, { allowsMeteredNetwork }) {
    downloadRequests.push({ lang, allowsMeteredNetwork });
    await sleepFor(DOWNLOAD_DURATION_MS);
    const connection = await networkMonitor.adapter.getConnection();
    const canDownload =
      connection === 'wifi' ||
      (connection === 'metered' && allowsMeteredNetwork);
    if (!canDownload) {
      throw new Error(`Cannot download ${lang}: connection is ${connection}`);
    }
    modelLangs.add(lang);
  }

  async function translate(text, sourceLang, targetLang) {
    requests.push({ text, sourceLang, targetLang });
    const missingLang = [sourceLang, targetLang].find(lang => !hasModel(lang));
    if (missingLang) {
      throw new Error(`The model for lang ${missingLang} is not downloaded`);
    }
    return `[${targetLang}] ${text}`;
  }

  const adapter = {
    identifyLanguage: async text => identifyLanguage(text),
    isModelDownloaded: async lang => hasModel(lang),
    downloadModel,
    async deleteModel(lang) {
      modelLangs.delete(lang);
    },
    translate,
  };

  return {
    adapter,
    requests,
    downloadRequests,
    getDownloadedLangs: () => [...modelLangs],
    setDownloadedLangs(langs) {
      modelLangs = new Set(langs);
    },
    /** Fixes the result of `identifyLanguage`; null means unsure. */
    setIdentifiedLanguage(lang) {
      identifyLanguage = () => lang;
    },
  };
}
