import { OEM, PSM, createWorker } from 'tesseract.js';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import { guessLanguage } from '../../test/fakes/guessLanguage';
import { convertBlocks } from './convertBlocks';

/** The Devanagari models need `eng` for Latin words. It precedes `hin`, which misreads "1". */
const MODELS_BY_LANG = {
  en: 'eng',
  es: 'spa',
  pt: 'por',
  fr: 'fra',
  de: 'deu',
  id: 'ind',
  hi: 'eng+hin',
  mr: 'mar+eng',
};
const DEFAULT_LANG_BY_SCRIPT = { Latin: 'en', Devanagari: 'hi' };

/** The default, a global threshold, separates paper from desk and loses faint print. */
const SAUVOLA_THRESHOLDING = '2';

async function startWorker(lang) {
  // An omitted path would default to a CDN.
  const worker = await createWorker([], OEM.LSTM_ONLY, {
    workerPath,
    corePath,
    langPath: '/tessdata',
    cacheMethod: 'none',
  });
  // Tesseract prints harmless diagnostics as console errors, some while it loads a model.
  await worker.setParameters({ debug_file: '/dev/null' });
  await worker.reinitialize(MODELS_BY_LANG[lang]);
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_COLUMN,
    thresholding_method: SAUVOLA_THRESHOLDING,
    user_defined_dpi: '300',
  });
  return worker;
}

/**
 * Tesseract has a model per language, where ML Kit has one per script, and running them all is
 * slow. So a page is read with the script's default model, and again only if its text turns out
 * to be in another language.
 */
export function createBrowserTextRecognizer(fileSystem) {
  const workerByLang = { en: startWorker('en') };

  async function recognizePage(image, lang) {
    workerByLang[lang] ??= startWorker(lang);
    const worker = await workerByLang[lang];
    const { data } = await worker.recognize(image, {}, { blocks: true });
    return data;
  }

  async function recognizeText(path, script) {
    const image = fileSystem.readFile(path).content;
    const defaultLang = DEFAULT_LANG_BY_SCRIPT[script];
    let page = await recognizePage(image, defaultLang);
    const lang = guessLanguage(page.text) ?? defaultLang;
    if (lang !== defaultLang && lang in MODELS_BY_LANG) {
      page = await recognizePage(image, lang);
    }
    return convertBlocks(page.blocks ?? []);
  }

  return { adapter: { recognizeText } };
}
