import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('translator on %s', platform => {
  let mlKit;
  let translator;

  beforeEach(() => {
    mlKit = installNativeModules(platform).translator;
    translator = require('../../src/native/translator').createTranslator();
  });

  test.each([
    ['mr', 'mr'],
    ['it', 'it'],
    ['und', null],
    ['hi-Latn', null],
    ['fil', null],
  ])('identifies the tag %s as %s', async (languageTag, expectedLang) => {
    mlKit.languageTag = languageTag;

    expect(await translator.identifyLanguage('Some text')).toBe(expectedLang);
  });

  test('reports English as downloaded on a fresh install', async () => {
    expect(await translator.isModelDownloaded('en')).toBe(true);
  });

  test.each(['downloadModel', 'deleteModel'])(
    '%s does nothing for English',
    async methodName => {
      await translator[methodName]('en', { allowsMeteredNetwork: false });

      expect(mlKit.nativeModule[methodName]).not.toHaveBeenCalled();
    },
  );

  test('reports a model as downloaded after its download', async () => {
    await translator.downloadModel('hi', { allowsMeteredNetwork: false });

    expect(await translator.isModelDownloaded('hi')).toBe(true);
  });

  test('reports a model as missing after its deletion', async () => {
    mlKit.downloadedLangs.add('hi');

    await translator.deleteModel('hi');

    expect(await translator.isModelDownloaded('hi')).toBe(false);
  });

  test.each([true, false])(
    'passes allowsMeteredNetwork %s to ML Kit',
    async allowsMeteredNetwork => {
      await translator.downloadModel('ta', { allowsMeteredNetwork });

      expect(mlKit.nativeModule.downloadModel).toHaveBeenCalledWith(
        'ta',
        allowsMeteredNetwork,
      );
    },
  );

  test('rejects when a download fails', async () => {
    mlKit.nativeModule.downloadModel.mockRejectedValueOnce(
      new Error('Not enough space'),
    );

    await expect(
      translator.downloadModel('hi', { allowsMeteredNetwork: false }),
    ).rejects.toThrow('Not enough space');
  });

  test('translates into the target language', async () => {
    mlKit.downloadedLangs.add('es').add('hi');

    expect(await translator.translate('Hola', 'es', 'hi')).toBe('[hi] Hola');
  });

  test('rejects a translation instead of downloading its model', async () => {
    await expect(translator.translate('Hello', 'en', 'hi')).rejects.toThrow(
      'model files not found',
    );
    expect(mlKit.downloadedLangs.size).toBe(0);
  });
});
