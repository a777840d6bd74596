import { screen, within } from '@testing-library/react-native';
import { createFakePhone } from '../../fakes/createFakePhone';
import {
  createSetUpPhone,
  pressControl,
  renderApp,
  STATUS_BAR_HEIGHT,
} from '../../support/renderApp';
import {
  listLabels,
  queryButton,
  queryHeading,
} from '../../support/screenQueries';
import {
  listStoredTexts,
  seedContacts,
  seedReads,
} from '../../support/storedData';
import {
  answerDialog,
  longPressButton,
  pressButtons,
  receivePhoto,
} from '../../support/userActions';

const LETTER = 'Your new glasses are ready.';
const OFFLINE = { networkMonitor: { connection: 'offline' } };

describe('1. fresh install without a network', () => {
  async function openPacksStep() {
    await renderApp(createFakePhone(OFFLINE));
    await pressControl('English', 'radio');
    await pressButtons('Next', 'Next', 'Next', 'Next');
  }

  test('the packs step shows "Needs Wi-Fi"', async () => {
    await openPacksStep();

    expect(screen.getByText('Needs Wi-Fi')).toBeOnTheScreen();
  });

  test('Setup completes, and Home shows its three buttons and the gear', async () => {
    await openPacksStep();
    await pressButtons('Next', 'Next', 'Finish');

    expect(listLabels('button')).toEqual([
      'Settings',
      'Read a paper',
      'Past reads',
      'Family help',
    ]);
  });
});

describe('8. pressing Call for a saved contact', () => {
  test('opens the dialer with the number', async () => {
    const phone = createSetUpPhone();
    seedContacts(phone, [
      { name: 'Ravi', phone: '+919812345678' },
      { name: 'Asha', phone: '+919876543210' },
    ]);
    await renderApp(phone);
    await pressButtons('Family help', 'Call Asha');

    expect(phone.linking.dialedNumbers).toEqual(['+919876543210']);
  });
});

describe('9. an image shared from another app', () => {
  test('opens Reading and is spoken', async () => {
    const phone = await renderApp();
    await receivePhoto(phone, [LETTER]);

    expect(queryButton('Pause')).toBeOnTheScreen();
    expect(phone.speechEngine.getSpokenTexts()).toEqual([LETTER]);
  });

  test('has its top buttons below the status bar', async () => {
    await receivePhoto(await renderApp(), [LETTER]);

    // A landmark is not an accessibility element, so a role query skips it.
    const topBar = screen.root
      .findAll(({ type, props }) => type === 'View' && props.role === 'banner')
      .at(-1);
    expect(
      within(topBar).getByRole('button', { name: 'Share' }),
    ).toBeOnTheScreen();
    expect(topBar).toHaveStyle({ paddingTop: STATUS_BAR_HEIGHT });
  });
});

describe('10. History with starred and unstarred reads', () => {
  async function openStarredReads() {
    const phone = createSetUpPhone();
    await seedReads(phone, [
      { text: 'Pension letter', starred: true },
      { text: 'Bank letter' },
      { text: 'Clinic letter', starred: true },
    ]);
    await renderApp(phone);
    await pressButtons('Past reads');
    await pressControl('Starred', 'radio');
    return phone;
  }

  test('the Starred filter shows only starred reads', async () => {
    await openStarredReads();

    expect(listLabels('checkbox')).toEqual([
      'Star: Pension letter',
      'Star: Clinic letter',
    ]);
  });

  test('deleting a read removes it and its image', async () => {
    const phone = await openStarredReads();
    longPressButton(/^Pension letter/);
    await answerDialog('Delete this read?', 'Delete');

    expect(listLabels('checkbox')).toEqual(['Star: Clinic letter']);
    expect(listStoredTexts(phone)).toEqual(['Bank letter', 'Clinic letter']);
    expect(phone.fileSystem.listPaths()).toEqual([
      '/documents/images/read-2_first.jpg',
      '/documents/images/read-3_first.jpg',
    ]);
  });
});

describe('11. pressing Read a paper with the camera permission denied', () => {
  test('explains, and offers the settings and picking a photo', async () => {
    await renderApp(createSetUpPhone({ camera: { hasPermission: false } }));
    await pressButtons('Read a paper');

    expect(
      queryHeading('The camera is needed to read papers'),
    ).toBeOnTheScreen();
    expect(listLabels('button')).toEqual([
      'Back',
      'Open settings',
      'Pick a photo',
    ]);
  });
});
