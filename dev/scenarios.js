/** The values of `?scenario=`. `seedPhone` defines `seed`. Every name and number is invented. */
export const SCENARIOS = {
  home: { label: 'Setup finished in English', seed: {} },
  pastReads: {
    label: 'Past reads and two contacts',
    seed: {
      reads: [
        { paperIds: ['bill', 'billPage2'], starred: true },
        { paperIds: ['medicine'] },
        { paperIds: ['letter'], ageDays: 1, starred: true },
        { paperIds: ['hindiNotice'], ageDays: 6 },
        { paperIds: ['spanishLetter'], ageDays: 40 },
      ],
      contacts: [
        { name: 'Anita', phone: '+442079460123' },
        { name: 'Vikram', phone: '+12025550156' },
      ],
    },
  },
  hindiListener: {
    label: 'Spanish into Hindi, packs ready',
    seed: {
      settings: { readLang: 'es', listenLang: 'hi', uiLang: 'en' },
      downloadedLangs: ['es', 'hi'],
    },
  },
};
