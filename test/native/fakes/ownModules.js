import { Platform } from 'react-native';
import { createCodedError } from '../../../src/utils/errors';
import { registerNativeModule } from './registerNativeModule';

/** `hasPendingLaunch`, `isPinned` and `isPinningSupported` can be assigned. */
function installCameraShortcutModule() {
  const launcher = {
    hasPendingLaunch: false,
    isPinned: false,
    isPinningSupported: true,
  };

  launcher.nativeModule = registerNativeModule('CameraShortcut', {
    async consumeLaunch() {
      const { hasPendingLaunch } = launcher;
      launcher.hasPendingLaunch = false;
      return hasPendingLaunch;
    },
    isPinned: restrictToPlatform('android', async () => launcher.isPinned),
    isPinningSupported: restrictToPlatform(
      'android',
      async () => launcher.isPinningSupported,
    ),
    requestPin: restrictToPlatform(
      'android',
      async () => launcher.isPinningSupported,
    ),
  });

  return launcher;
}

/**
 * MlKitLanguage and the native side of translate-text, which prefix the target language code.
 * `languageTag`, the result of identification, can be assigned.
 */
function installTranslationModules() {
  const downloadedLangs = new Set();
  const mlKit = { downloadedLangs, languageTag: 'und' };

  async function translateText(text, sourceLang, targetLang) {
    const hasModel = lang => lang === 'en' || downloadedLangs.has(lang);
    if (!hasModel(sourceLang) || !hasModel(targetLang)) {
      const code =
        Platform.OS === 'ios' ? 'ML_KIT_FAILED' : 'TEXT_TRANSLATE_FAILED';
      throw createCodedError(code, 'Translation model files not found.');
    }
    return `[${targetLang}] ${text}`;
  }

  registerNativeModule('TranslateText', {
    translate: restrictToPlatform('android', options => {
      const { text, sourceLanguage, targetLanguage } = options;
      if (options.downloadModelIfNeeded) {
        downloadedLangs.add(sourceLanguage).add(targetLanguage);
      }
      return translateText(text, sourceLanguage, targetLanguage);
    }),
  });

  mlKit.nativeModule = registerNativeModule('MlKitLanguage', {
    identifyLanguage: async () => mlKit.languageTag,
    isModelDownloaded: async lang => downloadedLangs.has(lang),
    translate: restrictToPlatform('ios', translateText),
    async downloadModel(lang) {
      downloadedLangs.add(lang);
    },
    async deleteModel(lang) {
      downloadedLangs.delete(lang);
    },
  });

  return mlKit;
}

/** Records the `texts` of the latest file. A text without a letter or digit yields no audio. */
function installSpeechFileSynthesizerModule() {
  const synthesizer = { isFileOpen: false, texts: [] };

  synthesizer.nativeModule = registerNativeModule('SpeechFileSynthesizer', {
    isAvailable: async () => true,
    async openFile() {
      synthesizer.isFileOpen = true;
      synthesizer.texts = [];
    },
    async appendSpeech(text) {
      if (!synthesizer.isFileOpen) {
        throw createCodedError(
          'SYNTHESIS_FAILED',
          'appendSpeech requires an open file.',
        );
      }
      synthesizer.texts.push(text);
      return /[\p{L}\p{N}]/u.test(text);
    },
    async closeFile() {
      synthesizer.isFileOpen = false;
    },
  });

  return synthesizer;
}

/**
 * The native side of react-native-receive-sharing-intent, as patched. `createShareSender` assigns
 * `pendingPayload`.
 */
function installReceiveSharingIntentModule(platform) {
  const emptyPayload = platform === 'ios' ? '[]' : {};
  const receiver = { pendingPayload: emptyPayload };

  receiver.nativeModule = registerNativeModule('ReceiveSharingIntent', {
    async getFileNames(url) {
      if (platform === 'ios' && !url.endsWith('=pendingShare#file')) {
        throw createCodedError('message', 'file type is Invalid');
      }
      const { pendingPayload } = receiver;
      receiver.pendingPayload = emptyPayload;
      return pendingPayload;
    },
  });

  // The library reads `Platform.OS` on import, which a test file does only once.
  const library = require('react-native-receive-sharing-intent').default;
  library.isIos = platform === 'ios';

  return receiver;
}

function restrictToPlatform(platform, method) {
  return (...args) => {
    if (Platform.OS !== platform) {
      throw new TypeError(`The native method exists only on ${platform}.`);
    }
    return method(...args);
  };
}

/**
 * Installs fakes of the app's own native modules and of the two libraries that their adapters use.
 *
 * @param {'android' | 'ios'} platform
 */
export function installOwnModules(platform) {
  // Jest loads React Native's iOS `Platform`, whose `select` does not consult `Platform.OS`.
  jest
    .spyOn(Platform, 'select')
    .mockImplementation(values =>
      platform in values ? values[platform] : values.native ?? values.default,
    );

  return {
    cameraShortcut: installCameraShortcutModule(),
    shareReceiver: installReceiveSharingIntentModule(platform),
    speechFileSynthesizer: installSpeechFileSynthesizerModule(),
    translator: installTranslationModules(),
  };
}
