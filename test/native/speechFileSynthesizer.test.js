import { installNativeModules } from './fakes/installNativeModules';

const CANCELLED_ERROR = { code: 'CANCELLED' };

describe.each([
  ['android', 0.9],
  ['ios', 0.45],
])('speechFileSynthesizer on %s', (platform, expectedNativeRate) => {
  let phone;
  let nativeModule;
  let outputPath;
  let synthesizer;

  beforeEach(() => {
    phone = installNativeModules(platform);
    nativeModule = phone.speechFileSynthesizer.nativeModule;
    outputPath = `${phone.fileSystem.cacheDirectory}/speech.wav`;
    synthesizer =
      require('../../src/native/speechFileSynthesizer').createSpeechFileSynthesizer();
  });

  function synthesizeChunks(chunks, onProgress = jest.fn()) {
    return synthesizer.synthesizeToFile({
      chunks,
      voiceId: 'voice-1',
      rate: 0.9,
      outputPath,
      onProgress,
    });
  }

  /** Makes the next call of `nativeMethod` write a partial file and hang. Resolves on that call. */
  function blockNextCall(nativeMethod) {
    return new Promise(resolve => {
      nativeMethod.mockImplementationOnce(() => {
        phone.fileSystem.writeFile(outputPath);
        resolve();
        return new Promise(() => {});
      });
    });
  }

  test.each([true, false])('reports availability %s', async isAvailable => {
    nativeModule.isAvailable.mockResolvedValue(isAvailable);

    expect(await synthesizer.canSynthesizeToFile()).toBe(isAvailable);
  });

  test("uses the requested voice and the platform's rate", async () => {
    await synthesizeChunks(['One.']);

    expect(nativeModule.openFile).toHaveBeenCalledWith(
      outputPath,
      'voice-1',
      expectedNativeRate,
    );
  });

  test('appends the chunks that are not blank, in order', async () => {
    await synthesizeChunks(['One.', ' \n', 'Two.']);

    expect(phone.speechFileSynthesizer.texts).toEqual(['One.', 'Two.']);
  });

  test('closes the file before it resolves', async () => {
    await synthesizeChunks(['One.']);

    expect(phone.speechFileSynthesizer.isFileOpen).toBe(false);
  });

  test('reports progress in proportion to text length', async () => {
    const onProgress = jest.fn();

    await synthesizeChunks(['a'.repeat(750), 'b'.repeat(250)], onProgress);

    expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
  });

  test('accepts a chunk without audio beside a spoken one', async () => {
    await expect(synthesizeChunks(['One.', '-----'])).resolves.toBeUndefined();
  });

  test.each([[[]], [['-----']]])(
    'rejects the chunks %j, which yield no audio',
    async chunks => {
      await expect(synthesizeChunks(chunks)).rejects.toMatchObject({
        code: 'NO_AUDIO',
      });
    },
  );

  describe.each(['openFile', 'appendSpeech', 'closeFile'])(
    'during %s',
    methodName => {
      test('a failure rejects and leaves no file', async () => {
        phone.fileSystem.writeFile(outputPath);
        nativeModule[methodName].mockRejectedValueOnce(
          new Error('Engine failure'),
        );

        await expect(synthesizeChunks(['One.'])).rejects.toThrow(
          'Engine failure',
        );
        expect(phone.fileSystem.files.has(outputPath)).toBe(false);
      });

      test('a cancellation rejects and leaves no file', async () => {
        const blockedCall = blockNextCall(nativeModule[methodName]);
        const synthesis = synthesizeChunks(['One.']);
        await blockedCall;

        await synthesizer.cancelFileSynthesis();

        expect(phone.fileSystem.files.has(outputPath)).toBe(false);
        await expect(synthesis).rejects.toMatchObject(CANCELLED_ERROR);
      });
    },
  );

  test('releases the engine after a failure', async () => {
    nativeModule.appendSpeech.mockRejectedValueOnce(
      new Error('Engine failure'),
    );

    await Promise.allSettled([synthesizeChunks(['One.'])]);

    expect(phone.speechFileSynthesizer.isFileOpen).toBe(false);
  });

  test('sends no further chunk after a cancellation', async () => {
    await Promise.allSettled([
      synthesizeChunks(['One.', 'Two.'], synthesizer.cancelFileSynthesis),
    ]);

    expect(phone.speechFileSynthesizer.texts).toEqual(['One.']);
  });

  test('keeps a finished file when a cancellation comes too late', async () => {
    await synthesizeChunks(['One.'], () =>
      phone.fileSystem.writeFile(outputPath),
    );

    await synthesizer.cancelFileSynthesis();

    expect(phone.fileSystem.files.has(outputPath)).toBe(true);
  });

  test('replaces the synthesis in progress with a new request', async () => {
    const blockedCall = blockNextCall(nativeModule.appendSpeech);
    const firstSynthesis = synthesizeChunks(['First.']);
    await blockedCall;

    await synthesizeChunks(['Second.']);

    await expect(firstSynthesis).rejects.toMatchObject(CANCELLED_ERROR);
    expect(phone.speechFileSynthesizer.texts).toEqual(['Second.']);
  });
});
