function seedSettings(phone, settings) {
  phone.keyValueStore.setJson('papertell:settings', {
    version: 1,
    data: { setupDone: true, readLang: 'en', listenLang: 'en', ...settings },
  });
}

/** The values of `?scenario=`. `seed` receives an erased phone, and may be asynchronous. */
export const SCENARIOS = {
  home: {
    label: 'Setup finished in English',
    seed: phone => seedSettings(phone),
  },
  hindiListener: {
    label: 'Spanish into Hindi, packs ready',
    seed(phone) {
      seedSettings(phone, { readLang: 'es', listenLang: 'hi', uiLang: 'en' });
      phone.translator.setDownloadedLangs(['es', 'hi']);
    },
  },
};
