import { fireEvent, screen } from '@testing-library/react-native';
import { delayAdapterMethod } from '../../support/adapterFaults';
import {
  advanceTime,
  createSetUpPhone,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import {
  listLabels,
  queryButton,
  queryHeading,
} from '../../support/screenQueries';
import { seedReads } from '../../support/storedData';
import {
  answerDialog,
  longPressButton,
  pressButtons,
  receiveText,
  typeText,
} from '../../support/userActions';

const READS = [
  { text: 'Café receipt\n\nTwo coffees' },
  { text: 'बिजली का बिल', lang: 'hi' },
  { text: 'Pension letter', createdAt: '2026-11-20T12:00:00.000Z' },
];
const ALL_TITLES = ['Café receipt', 'बिजली का बिल', 'Pension letter'];

async function openHistory(reads = READS) {
  const phone = createSetUpPhone();
  await seedReads(phone, reads);
  await renderApp(phone);
  await pressButtons('Past reads');
  return phone;
}

function listTitles() {
  return listLabels('checkbox').map(label => label.replace('Star: ', ''));
}

describe('the list', () => {
  test('shows the first line, kind and date of each read, newest first', async () => {
    const phone = await openHistory();
    await receiveText(phone, 'City Water\nTotal due 1,240.50\nDue 05/03/2027');
    await pressButtons('Back', 'Past reads');

    expect(listLabels('button', { name: /, (Bill|Paper), / })).toEqual([
      'City Water, Bill, 9 January, 1,240.50',
      'Café receipt, Paper, 9 January',
      'बिजली का बिल, Paper, 9 January',
      'Pension letter, Paper, 20 November 2026',
    ]);
  });

  test('opens a pressed read and speaks it in its own language', async () => {
    const phone = await openHistory();
    await pressButtons(/^बिजली/);

    expect(phone.speechEngine.requests).toMatchObject([
      { text: 'बिजली का बिल', voiceId: 'hi-IN-1' },
    ]);
  });

  test('keeps a star across a restart', async () => {
    const phone = await openHistory();
    await pressControl('Star: Pension letter', 'checkbox');
    await restartApp(phone);
    await pressButtons('Past reads');

    expect(listLabels('checkbox', { checked: true })).toEqual([
      'Star: Pension letter',
    ]);
  });

  test('refuses the 500th star with a message', async () => {
    const starredReads = Array(499).fill({
      text: 'Old letter',
      imagePath: null,
      starred: true,
    });
    await openHistory([{ text: 'New letter' }, ...starredReads]);
    await pressControl('Star: New letter', 'checkbox');

    expect(
      screen.getByText('You can star up to 499 reads. Remove a star first.'),
    ).toBeOnTheScreen();
    expect(listLabels('checkbox', { checked: false })).toEqual([
      'Star: New letter',
    ]);
  });
});

describe('Find', () => {
  test.each([
    { query: 'CAFE', expectedTitle: 'Café receipt' },
    { query: ' coffees  two ', expectedTitle: 'Café receipt' },
    { query: 'बिजली', expectedTitle: 'बिजली का बिल' },
  ])(
    '"$query" matches only "$expectedTitle"',
    async ({ query, expectedTitle }) => {
      await openHistory();
      await pressButtons('Find');
      typeText('Words from the start of the paper', query);

      expect(listTitles()).toEqual([expectedTitle]);
    },
  );
});

describe('an empty state', () => {
  test('without reads leads to the camera', async () => {
    const phone = await openHistory([]);
    expect(queryHeading('No reads yet. Press Read a paper.')).toBeOnTheScreen();

    await pressButtons('Read a paper');
    expect(phone.camera.isActive()).toBe(true);
  });

  test('without stars leads back to all reads', async () => {
    await openHistory();
    await pressControl('Starred', 'radio');
    expect(queryHeading('No starred reads yet')).toBeOnTheScreen();

    await pressButtons('Show all reads');
    expect(listTitles()).toEqual(ALL_TITLES);
  });

  test('without matches leads back to all reads', async () => {
    await openHistory();
    await pressButtons('Find');
    typeText('Words from the start of the paper', 'passport (');
    expect(queryHeading('No reads match')).toBeOnTheScreen();

    await pressButtons('Show all reads');
    expect(listTitles()).toEqual(ALL_TITLES);
  });
});

describe('deleting', () => {
  test('"Keep it" leaves the read in place', async () => {
    await openHistory();
    longPressButton(/^Pension letter/);
    await answerDialog('Delete this read?', 'Keep it');

    expect(listTitles()).toEqual(ALL_TITLES);
  });

  test('is offered to a screen reader as an action that names the read', async () => {
    await openHistory();
    fireEvent(queryButton(/^Pension letter/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(
      screen.getByText('“Pension letter” will be removed from this phone.'),
    ).toBeOnTheScreen();
  });

  test('on Reading returns to the list without the read', async () => {
    await openHistory();
    await pressButtons(/^Café receipt/, 'Delete');
    await answerDialog('Delete this read?', 'Delete');

    expect(listTitles()).toEqual(['बिजली का बिल', 'Pension letter']);
  });

  test('on Reading stays on the list if Back was pressed before storage answered', async () => {
    const phone = await openHistory();
    delayAdapterMethod(phone, 'keyValueStore.multiRemove', 2000);
    await pressButtons(/^Pension letter/, 'Delete');
    await answerDialog('Delete this read?', 'Delete');
    await pressButtons('Back');
    await advanceTime(2000);

    expect(listTitles()).toEqual(['Café receipt', 'बिजली का बिल']);
  });

  test('leaves none of the text, the photo, the audio or the shared copies', async () => {
    const phone = await openHistory([{ text: 'Pension letter' }]);
    await pressButtons(
      /^Pension letter/,
      'Share',
      'Send to family',
      'Share',
      'Share audio',
      'Delete',
    );
    expect(phone.fileSystem.listPaths()).toHaveLength(3);

    await answerDialog('Delete this read?', 'Delete');
    expect(phone.fileSystem.listPaths()).toEqual([]);
    expect([...phone.keyValueStore.entries.values()].join()).not.toContain(
      'Pension',
    );
  });
});
