import { createFakePhone } from '../../fakes/createFakePhone';
import { flushPromises, launchServices, rejectCalls } from '../launchServices';

const VOICES = [
  { id: 'british', lang: 'en', region: 'GB', quality: 300 },
  { id: 'american', lang: 'en', region: 'US', quality: 500 },
  { id: 'indian', lang: 'en', region: 'IN', quality: 200 },
  { id: 'hindi', lang: 'hi', region: 'IN', quality: 300 },
];

function launchInIndia(engineOptions) {
  return launchServices(
    createFakePhone({
      deviceLocale: { region: 'IN' },
      speechEngine: { voices: VOICES, ...engineOptions },
    }),
  );
}

test("lists the voices of the phone's region first, then by quality", async () => {
  const { voiceCatalog } = await launchInIndia();

  expect(voiceCatalog.listVoices('en').map(({ id }) => id)).toEqual([
    'indian',
    'american',
    'british',
  ]);
});

test.each([
  ['en', '', 'indian'],
  ['en', 'british', 'british'],
  ['en', 'uninstalled', 'indian'],
  ['hi', 'british', 'hindi'],
])('for %s with voiceId "%s" selects "%s"', async (lang, voiceId, expected) => {
  const { settingsRepository, voiceCatalog } = await launchInIndia();

  await settingsRepository.updateSettings({ voiceId });

  expect(voiceCatalog.selectVoice(lang).id).toBe(expected);
});

test("never selects another language's voice", async () => {
  const { voiceCatalog } = await launchInIndia();

  expect(voiceCatalog.selectVoice('mr', 'hindi')).toBeNull();
});

test('finds a newly installed voice when the app returns to the foreground', async () => {
  const { phone, voiceCatalog } = await launchInIndia({ voices: [] });

  phone.speechEngine.setVoices(VOICES);
  phone.appLifecycle.setInForeground(true);
  await flushPromises();

  expect(voiceCatalog.selectVoice('hi').id).toBe('hindi');
});

test('keeps the known voices when a refresh fails', async () => {
  const { adapters, voiceCatalog } = await launchInIndia();
  rejectCalls(adapters.speechEngine, 'listVoices');

  await voiceCatalog.refreshVoices();

  expect(voiceCatalog.getState()).toEqual({ status: 'failed', voices: VOICES });
});

test.each([
  ['voice', { hasEngine: true }],
  ['engine', { hasEngine: false }],
])('opens the %s installer on a phone with %j', async (expected, options) => {
  const { phone, voiceCatalog } = await launchInIndia(options);

  await voiceCatalog.openInstaller();

  expect(phone.speechEngine.openedInstallers).toEqual([expected]);
});

test('resolves false when the installer does not open', async () => {
  const { adapters, voiceCatalog } = await launchInIndia();
  rejectCalls(adapters.speechEngine, 'openVoiceInstaller');

  expect(await voiceCatalog.openInstaller()).toBe(false);
});
