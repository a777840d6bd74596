import { PAST_READS, hangCall, rejectCall } from './fixtures';
import { fillField, pressControl } from './steps';

const TWO_CONTACTS = { contacts: PAST_READS.contacts };
const FIVE_CONTACTS = {
  contacts: [
    {
      name: 'Dr. Maria Fernanda de la Cruz, next door',
      phone: '+442079460456',
    },
    { name: 'सुनीता वर्मा', phone: '+442079460789' },
    { name: 'Jo', phone: '+12025550199' },
    ...PAST_READS.contacts,
  ],
};

const OPEN_FAMILY = [pressControl('home.family')];
const OPEN_CONTACTS = [...OPEN_FAMILY, pressControl('contacts.title')];
const OPEN_NEW_CONTACT = [...OPEN_FAMILY, pressControl('common.add')];
const OPEN_SAVED_CONTACT = [
  ...OPEN_CONTACTS,
  pressControl('contacts.editName'),
];
const OPEN_COUNTRIES = [...OPEN_NEW_CONTACT, pressControl('contacts.country')];

export const FAMILY_STATES = {
  family: {
    seed: PAST_READS,
    steps: OPEN_FAMILY,
    expectedKey: 'family.lastPaper',
  },
  'family-five-contacts': {
    seed: FIVE_CONTACTS,
    steps: OPEN_FAMILY,
    expectedKey: 'family.call',
  },
  'family-no-paper-toast': {
    seed: TWO_CONTACTS,
    steps: [...OPEN_FAMILY, pressControl('family.sendPhotoName')],
    expectedKey: 'family.noPaper',
  },
  'family-dialer-failed-toast': {
    seed: TWO_CONTACTS,
    faults: [rejectCall('linking.openDialer')],
    steps: [...OPEN_FAMILY, pressControl('family.callName')],
    expectedKey: 'family.dialerFailed',
  },
  'family-empty': { steps: OPEN_FAMILY, expectedKey: 'family.empty' },
  'family-loading': {
    faults: [hangCall('keyValueStore.getItem', 'papertell:contacts')],
    steps: OPEN_FAMILY,
    expectedKey: 'common.loading',
  },
  'family-load-failed': {
    faults: [rejectCall('keyValueStore.getItem', 'papertell:contacts')],
    steps: OPEN_FAMILY,
    expectedKey: 'contacts.loadFailed',
  },
  contacts: {
    seed: TWO_CONTACTS,
    steps: OPEN_CONTACTS,
    expectedKey: 'contacts.add',
    isMultilingual: true,
  },
  'contacts-limit': {
    seed: FIVE_CONTACTS,
    steps: OPEN_CONTACTS,
    expectedKey: 'contacts.limit',
  },
  'contacts-delete-dialog': {
    seed: FIVE_CONTACTS,
    steps: [...OPEN_CONTACTS, pressControl('contacts.deleteName')],
    expectedKey: 'contacts.deleteTitle',
  },
  'contact-form': { steps: OPEN_NEW_CONTACT, expectedKey: 'contacts.save' },
  'contact-form-edit': {
    seed: TWO_CONTACTS,
    steps: OPEN_SAVED_CONTACT,
    expectedKey: 'contacts.savedAs',
    isMultilingual: true,
  },
  'contact-form-invalid': {
    steps: [
      ...OPEN_NEW_CONTACT,
      fillField('contacts.phone', '123'),
      pressControl('contacts.save'),
    ],
    expectedKey: 'contacts.errors.phoneTooShort',
  },
  'contact-form-unusual-number': {
    steps: [
      ...OPEN_NEW_CONTACT,
      fillField('contacts.phone', '+1 123 555 0100'),
    ],
    expectedKey: 'contacts.unusualNumber',
  },
  'contact-form-save-failed': {
    seed: TWO_CONTACTS,
    faults: [rejectCall('keyValueStore.multiSet')],
    steps: [...OPEN_SAVED_CONTACT, pressControl('contacts.save')],
    expectedKey: 'common.saveFailed',
  },
  'contact-form-discard-dialog': {
    steps: [
      ...OPEN_NEW_CONTACT,
      fillField('contacts.name', 'Anita'),
      pressControl('common.back'),
    ],
    expectedKey: 'contacts.discardTitle',
  },
  'contact-form-country-sheet': {
    steps: OPEN_COUNTRIES,
    expectedKey: 'contacts.findCountry',
  },
  'contact-form-country-sheet-empty': {
    steps: [
      ...OPEN_COUNTRIES,
      fillField('contacts.findCountry', 'Atlantis', 'searchbox'),
    ],
    expectedKey: 'contacts.noCountry',
  },
};
