import { selectRequiredPacks } from '../../../src/services/translation/languagePackManager';
import { createFakePhone } from '../../fakes/createFakePhone';
import {
  createPendingPromise,
  flushPromises,
  launchServices,
  rejectCalls,
} from '../launchServices';

const WIFI_ONLY = { allowsMeteredNetwork: false };

function getHindiState({ languagePackManager }) {
  return languagePackManager.getState().packs.find(({ lang }) => lang === 'hi')
    .state;
}

function launchWithHindi() {
  return launchServices(
    createFakePhone({ translator: { downloadedLangs: ['hi'] } }),
  );
}

async function launchWithPendingDownload(options = WIFI_ONLY) {
  const services = await launchServices();
  jest
    .spyOn(services.adapters.translator, 'downloadModel')
    .mockImplementationOnce(createPendingPromise);
  services.languagePackManager.downloadPack('hi', options);
  await flushPromises();
  return services;
}

test('a model on the phone is ready at launch', async () => {
  expect(getHindiState(await launchWithHindi())).toBe('ready');
});

test.each([
  ['wifi', false, 1, 'ready'],
  ['metered', true, 1, 'ready'],
  ['metered', false, 0, 'absent'],
  ['offline', true, 0, 'absent'],
])(
  'on %s with consent %s, a download makes %d requests and ends %s',
  async (connection, allowsMeteredNetwork, requestCount, state) => {
    const phone = createFakePhone({ networkMonitor: { connection } });
    const services = await launchServices(phone);

    services.languagePackManager.downloadPack('hi', { allowsMeteredNetwork });
    await jest.runAllTimersAsync();

    expect(phone.translator.downloadRequests).toHaveLength(requestCount);
    expect(getHindiState(services)).toBe(state);
  },
);

test('an unknown connection needs consent', async () => {
  const phone = createFakePhone();
  rejectCalls(phone.adapters.networkMonitor, 'getConnection');
  const { languagePackManager } = await launchServices(phone);

  await languagePackManager.downloadPack('hi', WIFI_ONLY);

  expect(phone.translator.downloadRequests).toEqual([]);
});

describe('a running download', () => {
  test('is not started twice', async () => {
    const { adapters, languagePackManager } = await launchWithPendingDownload();

    await languagePackManager.downloadPack('hi', WIFI_ONLY);

    expect(adapters.translator.downloadModel.mock.calls).toEqual([
      ['hi', WIFI_ONLY],
    ]);
  });

  test('survives a refresh', async () => {
    const services = await launchWithPendingDownload();

    await services.languagePackManager.refreshPacks();

    expect(getHindiState(services)).toBe('downloading');
  });

  test.each([
    [true, 'offline', 'failed'],
    [false, 'metered', 'failed'],
    [true, 'metered', 'downloading'],
  ])(
    'with consent %s, on a change to %s, is %s',
    async (allowsMeteredNetwork, connection, expected) => {
      const services = await launchWithPendingDownload({
        allowsMeteredNetwork,
      });

      services.phone.networkMonitor.setConnection(connection);
      await flushPromises();

      expect(getHindiState(services)).toBe(expected);
    },
  );

  test('fails after 10 minutes', async () => {
    const services = await launchWithPendingDownload();

    await jest.advanceTimersByTimeAsync(10 * 60 * 1000);

    expect(getHindiState(services)).toBe('failed');
  });

  test.each([
    [[], 'failed'],
    [['hi'], 'ready'],
  ])(
    'after a restart with the models %j is %s',
    async (downloadedLangs, expected) => {
      const { phone } = await launchWithPendingDownload();

      phone.translator.setDownloadedLangs(downloadedLangs);

      expect(getHindiState(await launchServices(phone))).toBe(expected);
    },
  );
});

test('a failed download can be retried', async () => {
  const services = await launchWithPendingDownload();
  await jest.runAllTimersAsync();

  services.languagePackManager.downloadPack('hi', WIFI_ONLY);
  await jest.runAllTimersAsync();

  expect(getHindiState(services)).toBe('ready');
});

test('removing a pack deletes its model', async () => {
  const services = await launchWithHindi();

  await services.languagePackManager.removePack('hi');

  expect(services.phone.translator.getDownloadedLangs()).toEqual([]);
  expect(getHindiState(services)).toBe('absent');
});

test('a pack stays ready if its removal fails', async () => {
  const services = await launchWithHindi();
  rejectCalls(services.adapters.translator, 'deleteModel');

  await expect(services.languagePackManager.removePack('hi')).rejects.toThrow(
    'deleteModel failed',
  );

  expect(getHindiState(services)).toBe('ready');
});

test.each([
  ['es', 'hi', ['hi', 'es']],
  ['en', 'hi', ['hi']],
  ['hi', 'hi', []],
])(
  'translating %s into %s needs the packs %j',
  async (sourceLang, targetLang, expected) => {
    const { languagePackManager } = await launchServices();

    const packs = selectRequiredPacks(
      languagePackManager.getState().packs,
      sourceLang,
      targetLang,
    );

    expect(packs.map(({ lang }) => lang)).toEqual(expected);
  },
);
