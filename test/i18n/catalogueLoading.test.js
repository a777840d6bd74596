import { ALL_LANGS } from '../../src/constants/languages';
import { createFakePhone } from '../fakes/createFakePhone';

test('a launch evaluates only the active catalogue and English', async () => {
  jest.useFakeTimers();
  const evaluatedLangs = new Set();
  for (const lang of ALL_LANGS) {
    for (const directory of ['locales', 'regions']) {
      jest.doMock(`../../src/i18n/${directory}/${lang}.json`, () => {
        evaluatedLangs.add(lang);
        return {};
      });
    }
  }
  const phone = createFakePhone({ deviceLocale: { langs: ['de'] } });
  phone.keyValueStore.setJson('papertell:settings', {
    version: 1,
    data: { setupDone: true, listenLang: 'mr' },
  });

  // Required after the mocks, so that a static import of a catalogue would be recorded too.
  const {
    createServices,
    startServices,
  } = require('../../src/services/createServices');
  startServices(createServices(phone.adapters));
  await jest.runAllTimersAsync();

  expect([...evaluatedLangs].sort()).toEqual(['en', 'mr']);
});
