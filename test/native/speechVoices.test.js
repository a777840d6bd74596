import { createAndroidVoice, createIosVoice } from './fakes/speechModule';
import { setUpSpeechEngine } from './setUpSpeechEngine';

function listVoices(platform, nativeVoices) {
  const { adapter, engine } = setUpSpeechEngine(platform);
  engine.voices = nativeVoices;
  return adapter.listVoices();
}

describe('listVoices on Android', () => {
  test('returns an offline voice with two-letter codes', async () => {
    const voices = await listVoices('android', [
      createAndroidVoice('id-id-x-idc-local', 'in_ID'),
    ]);

    expect(voices).toEqual([
      { id: 'id-id-x-idc-local', lang: 'id', region: 'ID', quality: 400 },
    ]);
  });

  test.each([
    ['needs the network', { networkConnectionRequired: true }],
    ['is not installed', { notInstalled: true }],
    ['has no two-letter language', { language: 'fil_PH' }],
  ])('omits a voice that %s', async (_, overrides) => {
    const nativeVoice = createAndroidVoice('voice', 'en_US', overrides);

    expect(await listVoices('android', [nativeVoice])).toEqual([]);
  });
});

describe('listVoices on iOS', () => {
  test('omits the novelty voices but keeps Alex', async () => {
    const nativeVoices = ['Alex', 'BadNews', 'Bells', 'Bubbles', 'Zarvox'].map(
      name =>
        createIosVoice(`com.apple.speech.synthesis.voice.${name}`, 'en-US'),
    );

    expect(await listVoices('ios', nativeVoices)).toEqual([
      {
        id: 'com.apple.speech.synthesis.voice.Alex',
        lang: 'en',
        region: 'US',
        quality: 300,
      },
    ]);
  });

  test.each([
    ['com.apple.voice.premium.en-US.Ava', 300, 600],
    ['com.apple.voice.enhanced.en-US.Ava', 500, 500],
    ['com.apple.voice.compact.en-US.Samantha', 300, 300],
    ['com.apple.eloquence.en-US.Grandpa', 300, 100],
  ])(
    'ranks %s, reported as %d, at %d',
    async (id, nativeQuality, expectedQuality) => {
      const [voice] = await listVoices('ios', [
        createIosVoice(id, 'en-US', nativeQuality),
      ]);

      expect(voice.quality).toBe(expectedQuality);
    },
  );
});
