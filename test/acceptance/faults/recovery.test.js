import { screen } from '@testing-library/react-native';
import { FAULTS, spyOnAdapterMethod } from '../../support/adapterFaults';
import {
  capturePaper,
  createSetUpPhone,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {
  listLabels,
  queryButton,
  queryHeading,
} from '../../support/screenQueries';
import { seedContacts, seedReads } from '../../support/storedData';
import {
  finishSpeech,
  pressButtons,
  receiveText,
} from '../../support/userActions';

const LETTER = 'Your new glasses are ready.';

async function createPhoneWithRead() {
  const phone = createSetUpPhone({ settings: { rate: 1.4 } });
  await seedReads(phone, [{ text: 'Pension letter' }]);
  return phone;
}

test.each(['rejects', 'hangs'])(
  'a capture that %s is reported, and the next one is read',
  async faultName => {
    const phone = await renderApp();
    phone.camera.setPhotoSource(
      jest.fn(async () => ({})).mockImplementationOnce(FAULTS[faultName]),
    );
    await capturePaper(phone, [LETTER]);
    await finishSpeech();
    expect(
      screen.getByText('The photo was not taken. Please try again.'),
    ).toBeOnTheScreen();

    await pressButtons('Read');
    expect(phone.speechEngine.getActiveRequest().text).toBe(LETTER);
  },
);

test('a past read that failed to load opens on Try again', async () => {
  const phone = await renderApp(await createPhoneWithRead());
  spyOnAdapterMethod(phone, 'keyValueStore.getItem').mockImplementationOnce(
    FAULTS.rejects,
  );
  await pressButtons('Past reads', /^Pension letter/, 'Try again');

  expect(phone.speechEngine.getSpokenTexts()).toEqual(['Pension letter']);
});

describe('when storage cannot be read at launch', () => {
  async function launchWithUnreadableStorage() {
    const phone = await createPhoneWithRead();
    seedContacts(phone, [{ name: 'Asha', phone: '+919876543210' }]);
    const getItem = spyOnAdapterMethod(phone, 'keyValueStore.getItem');
    getItem.mockImplementation(FAULTS.rejects);
    await renderApp(phone);
    return { phone, restoreStorage: () => getItem.mockRestore() };
  }

  test('Continue reads papers aloud and overwrites nothing', async () => {
    const { phone } = await launchWithUnreadableStorage();
    const storedEntries = new Map(phone.keyValueStore.entries);
    await pressButtons('Continue', 'Read a paper', 'Read', 'Faster');

    expect(phone.speechEngine.getSpokenTexts()).toEqual([LETTER]);
    expect(phone.keyValueStore.entries).toEqual(storedEntries);
    expect(phone.fileSystem.listPaths('/documents')).toEqual([
      '/documents/images/read-1_first.jpg',
    ]);
  });

  test('a share waits, and is read with the stored settings after Try again', async () => {
    const { phone, restoreStorage } = await launchWithUnreadableStorage();
    await receiveText(phone, LETTER);
    restoreStorage();
    await pressButtons('Try again');

    expect(phone.speechEngine.requests).toMatchObject([
      { text: LETTER, rate: 1.4 },
    ]);
  });

  test('Try again brings the contacts back too', async () => {
    const { restoreStorage } = await launchWithUnreadableStorage();
    restoreStorage();
    await pressButtons('Try again', 'Settings');

    expect(listLabels('button', { name: /^Contacts/ })).toEqual([
      'Contacts, 1 of 5 saved',
    ]);
  });
});

describe('an error during rendering', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => {
    console.error.mockRestore();
  });

  async function throwDuringReading() {
    const phone = await createPhoneWithRead();
    const getFileUri = spyOnAdapterMethod(phone, 'fileSystem.getFileUri');
    await renderApp(phone);
    await pressButtons('Past reads', /^Pension letter/);
    getFileUri.mockImplementation(() => {
      throw new Error('Injected fault');
    });
    // Starring renders the thumbnail again, which calls `getFileUri`.
    await pressControl('Star', 'checkbox');
    return phone;
  }

  test('shows a calm screen and stops speech', async () => {
    const phone = await throwDuringReading();

    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
    expect(phone.speechEngine.getActiveRequest()).toBeNull();
  });

  test('leads back to Home with the reads intact', async () => {
    await throwDuringReading();
    await pressButtons('Go to the start', 'Past reads');

    expect(queryButton(/^Pension letter/)).toBeOnTheScreen();
  });
});
