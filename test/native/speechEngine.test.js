import { PLATFORMS } from './fakes/installNativeModules';
import { flushPromises, setUpSpeechEngine } from './setUpSpeechEngine';

describe.each(PLATFORMS)('speechEngine on %s', platform => {
  let adapter, engine, speak, speakDeferred, voiceIds;

  beforeEach(() => {
    ({ adapter, engine, speak, speakDeferred, voiceIds } =
      setUpSpeechEngine(platform));
  });

  const listSpokenTexts = () => engine.utterances.map(({ text }) => text);

  describe('speak', () => {
    test('speaks the text with the requested voice', async () => {
      await speak({ text: 'नमस्ते।', voiceId: voiceIds.hi });

      expect(engine.utterances).toMatchObject([
        { text: 'नमस्ते।', voiceId: voiceIds.hi },
      ]);
    });

    test("sets the native rate without the library's transformation", async () => {
      await speak({ rate: 0.9 });

      expect(engine.nativeModule.setDefaultRate).toHaveBeenCalledWith(
        platform === 'ios' ? 0.45 : 0.9,
        true,
      );
    });

    test('makes one native call for a further sentence', async () => {
      await speak();
      jest.clearAllMocks();

      await speak({ utteranceId: 2 });

      const calledMethodNames = Object.keys(engine.nativeModule).filter(
        name => engine.nativeModule[name].mock.calls.length > 0,
      );
      expect(calledMethodNames).toEqual(['speak']);
    });

    test('applies a new voice to the next sentence', async () => {
      await speak({ voiceId: voiceIds.en });
      await speak({ voiceId: voiceIds.hi });

      expect(engine.utterances[1].voiceId).toBe(voiceIds.hi);
    });

    test('applies a new rate to the next sentence', async () => {
      await speak({ rate: 1 });
      await speak({ rate: 0.5 });

      expect(engine.utterances[1].rate).toBe(engine.utterances[0].rate / 2);
    });

    test('does not fall back to another voice when the requested one is missing', async () => {
      await expect(speak({ voiceId: 'missing' })).rejects.toMatchObject({
        code: 'not_found',
      });

      expect(engine.utterances).toEqual([]);
    });

    test('checks the voice again after the voices were listed', async () => {
      await speak();
      engine.voices = [];
      await adapter.listVoices();

      await expect(speak()).rejects.toMatchObject({ code: 'not_found' });
    });

    test('speaks again after the engine refused a request', async () => {
      engine.nativeModule.speak.mockRejectedValueOnce(
        new Error('Failure of a TTS service'),
      );
      await expect(speak({ text: 'First.' })).rejects.toThrow('TTS service');

      await speak({ text: 'Second.' });

      expect(listSpokenTexts()).toEqual(['Second.']);
    });
  });

  describe('stop', () => {
    test('drops a request that has not reached the engine', async () => {
      await Promise.all([speak(), adapter.stop()]);

      expect(engine.utterances).toEqual([]);
    });

    test('reaches the engine while a native speak is unresolved', async () => {
      await speakDeferred();

      await adapter.stop();

      expect(engine.nativeModule.stop.mock.calls).toEqual([
        platform === 'ios' ? [false] : [],
      ]);
    });

    test.each(['setDefaultVoice', 'speak'])(
      'a native %s that never settles does not block a later request',
      async methodName => {
        engine.nativeModule[methodName].mockReturnValueOnce(
          new Promise(() => {}),
        );
        speak({ text: 'First.' });
        await flushPromises();

        await adapter.stop();
        await speak({ text: 'Second.' });

        expect(listSpokenTexts()).toEqual(['Second.']);
      },
    );

    test('a request stopped during a voice change does not leave its voice to the next', async () => {
      await speak({ voiceId: voiceIds.en });
      engine.nativeModule.setDefaultRate.mockImplementationOnce(adapter.stop);
      await speak({ voiceId: voiceIds.hi });

      await speak({ voiceId: voiceIds.en });

      expect(engine.utterances.map(({ voiceId }) => voiceId)).toEqual([
        voiceIds.en,
        voiceIds.en,
      ]);
    });

    test('resolves before the engine is ready', async () => {
      await expect(adapter.stop()).resolves.toBeUndefined();
    });
  });
});

describe('speechEngine on Android without an engine', () => {
  let adapter, engine, speak;

  beforeEach(() => {
    ({ adapter, engine, speak } = setUpSpeechEngine('android'));
    engine.hasEngine = false;
  });

  test('listVoices rejects with NO_ENGINE', async () => {
    await expect(adapter.listVoices()).rejects.toMatchObject({
      code: 'NO_ENGINE',
    });
  });

  test('speak rejects with NO_ENGINE', async () => {
    await expect(speak()).rejects.toMatchObject({ code: 'NO_ENGINE' });
  });

  test('stop resolves', async () => {
    await expect(adapter.stop()).resolves.toBeUndefined();
  });

  test('speaks once an engine is installed', async () => {
    await Promise.allSettled([speak()]);
    engine.hasEngine = true;

    await speak();

    expect(engine.utterances).toHaveLength(1);
  });
});

describe('speechEngine on iOS', () => {
  test('speaks while the silent switch is on', async () => {
    const { engine, speak } = setUpSpeechEngine('ios');

    await speak();

    expect(engine.nativeModule.setIgnoreSilentSwitch).toHaveBeenCalledWith(
      'ignore',
    );
  });

  test('subscribes only to events that iOS supports', () => {
    const { engine } = setUpSpeechEngine('ios');

    expect(engine.nativeModule.addListener.mock.calls.flat()).toEqual([
      'tts-start',
      'tts-progress',
      'tts-finish',
      'tts-cancel',
    ]);
  });
});

describe.each([
  ['openVoiceInstaller', 'requestInstallData'],
  ['openEngineInstaller', 'requestInstallEngine'],
])('%s', (methodName, nativeMethodName) => {
  test('opens the installer on Android', async () => {
    const { adapter, engine } = setUpSpeechEngine('android');

    expect(await adapter[methodName]()).toBe(true);
    expect(engine.nativeModule[nativeMethodName]).toHaveBeenCalledTimes(1);
  });

  test('resolves false when no Android app handles the request', async () => {
    const { adapter, engine } = setUpSpeechEngine('android');
    engine.nativeModule[nativeMethodName].mockRejectedValue(
      new Error('No activity found'),
    );

    expect(await adapter[methodName]()).toBe(false);
  });

  test('resolves false on iOS', async () => {
    const { adapter } = setUpSpeechEngine('ios');

    expect(await adapter[methodName]()).toBe(false);
  });
});
