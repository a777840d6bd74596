import { createFakePhone } from '../../fakes/createFakePhone';
import { launchServices, rejectCalls } from '../launchServices';

async function getSettingsAfterLaunch(phone, fontScale) {
  const { settingsRepository } = await launchServices(phone, fontScale);
  return settingsRepository.getSettings();
}

test('a fresh install starts with Setup, at rate 0.9', async () => {
  expect(await getSettingsAfterLaunch()).toMatchObject({
    setupDone: false,
    rate: 0.9,
    autoReadOnShortcut: true,
    uiLang: null,
  });
});

test.each([
  [['mr', 'en'], 'mr', 'mr'],
  [['ta', 'hi'], 'hi', 'ta'],
  [['ur'], 'en', 'ur'],
  [['ja'], 'en', 'en'],
])(
  'a phone in %j reads %s and listens in %s',
  async (langs, readLang, listenLang) => {
    const phone = createFakePhone({ deviceLocale: { langs } });

    expect(await getSettingsAfterLaunch(phone)).toMatchObject({
      readLang,
      listenLang,
    });
  },
);

test.each([
  [1, 1.25],
  [2, 2],
  [5, 4],
])(
  'a font scale of %d gives a text scale of %d',
  async (fontScale, textScale) => {
    expect(
      await getSettingsAfterLaunch(createFakePhone(), fontScale),
    ).toMatchObject({ textScale });
  },
);

test('a change applies before it is stored', async () => {
  const { settingsRepository } = await launchServices();

  settingsRepository.updateSettings({ rate: 1.2 });

  expect(settingsRepository.getSettings().rate).toBe(1.2);
});

test('two changes at once both survive a restart', async () => {
  const { phone, settingsRepository } = await launchServices();

  await Promise.all([
    settingsRepository.updateSettings({ rate: 1.2 }),
    settingsRepository.updateSettings({ textScale: 4 }),
  ]);

  expect(await getSettingsAfterLaunch(phone)).toMatchObject({
    rate: 1.2,
    textScale: 4,
  });
});

test('a change whose write failed is stored with the next change', async () => {
  const { phone, settingsRepository } = await launchServices();
  const multiSet = rejectCalls(phone.adapters.keyValueStore, 'multiSet');
  await expect(
    settingsRepository.updateSettings({ listenLang: 'mr' }),
  ).rejects.toThrow('multiSet failed');
  multiSet.mockRestore();

  await settingsRepository.updateSettings({ setupDone: true });

  expect(await getSettingsAfterLaunch(phone)).toMatchObject({
    listenLang: 'mr',
    setupDone: true,
  });
});

test('a failed load has the status "failed"', async () => {
  const phone = createFakePhone();
  rejectCalls(phone.adapters.keyValueStore, 'getItem');

  const { settingsRepository } = await launchServices(phone);

  expect(settingsRepository.getState().status).toBe('failed');
});

test('continuing after a failed load does not overwrite the stored settings', async () => {
  const phone = createFakePhone();
  phone.keyValueStore.setJson('papertell:settings', {
    version: 1,
    data: { listenLang: 'mr' },
  });
  const getItem = rejectCalls(phone.adapters.keyValueStore, 'getItem');
  const { settingsRepository } = await launchServices(phone);
  getItem.mockRestore();

  settingsRepository.continueWithDefaults();
  await settingsRepository.updateSettings({ rate: 1.2 });

  expect(await getSettingsAfterLaunch(phone)).toMatchObject({
    listenLang: 'mr',
    rate: 1.2,
  });
});

test.each([
  '{"version":1,"da',
  '{"version":1,"data":{"rate":9}}',
  '{"version":1,"data":{"readLang":"xx"}}',
])(
  'damaged settings %s are backed up and replaced by the defaults',
  async json => {
    const phone = createFakePhone();
    phone.keyValueStore.entries.set('papertell:settings', json);

    expect(await getSettingsAfterLaunch(phone)).toMatchObject({
      rate: 0.9,
      readLang: 'en',
    });
    expect(phone.keyValueStore.entries.get('papertell:damaged:settings')).toBe(
      json,
    );
  },
);

test.each([
  [{ setupDone: false, listenLang: 'hi' }, 'de'],
  [{ setupDone: true, listenLang: 'hi' }, 'hi'],
  [{ setupDone: true, listenLang: 'hi', uiLang: 'ur' }, 'ur'],
])(
  'a German phone with %j has its interface in %s',
  async (patch, expected) => {
    const { settingsRepository } = await launchServices(
      createFakePhone({ deviceLocale: { langs: ['de'] } }),
    );

    await settingsRepository.updateSettings(patch);

    expect(settingsRepository.getInterfaceLang()).toBe(expected);
  },
);
