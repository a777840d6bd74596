import { screen } from '@testing-library/react-native';
import { FAULTS, spyOnAdapterMethod } from '../../support/adapterFaults';
import {
  createSetUpPhone,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {
  listLabels,
  queryButton,
  queryHeading,
} from '../../support/screenQueries';
import { listStoredContacts, seedContacts } from '../../support/storedData';
import {
  answerDialog,
  pressButtons,
  receiveText,
  typeText,
} from '../../support/userActions';

const ASHA = { name: 'Asha', phone: '+919876543210' };
const RAVI = { name: 'Ravi', phone: '+919812345678' };

async function openContacts(contacts) {
  const phone = createSetUpPhone();
  seedContacts(phone, contacts);
  await renderApp(phone);
  await pressButtons('Family help', 'Contacts');
  return phone;
}

async function fillNewContactForm({
  region = 'IN',
  name = 'Asha',
  number = '98765 43210',
} = {}) {
  const phone = await renderApp(createSetUpPhone({ deviceLocale: { region } }));
  await pressButtons('Family help', 'Add');
  typeText('Name', name);
  typeText('Phone number', number);
  return phone;
}

describe('the form', () => {
  test.each([
    { region: 'IN', number: '०९८७६५ ४३२१०', expected: '+919876543210' },
    { region: 'BR', number: '(11) 91234-5678', expected: '+5511912345678' },
  ])(
    'stores "$number" typed in region $region as $expected',
    async ({ region, number, expected }) => {
      const phone = await fillNewContactForm({ region, number });
      await pressButtons('Save');

      expect(queryButton('Call Asha')).toBeOnTheScreen();
      expect(listStoredContacts(phone)).toMatchObject([
        { name: 'Asha', phone: expected, order: 0 },
      ]);
    },
  );

  test('shows the resulting number for the chosen country', async () => {
    await fillNewContactForm({ region: 'US', number: '0151 23456789' });
    await pressButtons('Country, United States');
    typeText('Find a country', 'germ');
    await pressControl('Germany, +49', 'radio');

    expect(screen.getByText('+49 1512 3456789')).toBeOnTheScreen();
  });

  test.each([
    { name: ' ', number: '', errors: ['Type a name.', 'Type a phone number.'] },
    {
      name: 'A'.repeat(41),
      number: '98765',
      errors: ['Use 40 letters or fewer.', 'This number is too short.'],
    },
  ])(
    'refuses to save with the errors $errors',
    async ({ name, number, errors }) => {
      const phone = await fillNewContactForm({ name, number });
      await pressButtons('Save');

      errors.forEach(error =>
        expect(screen.getByText(error)).toBeOnTheScreen(),
      );
      expect(listStoredContacts(phone)).toEqual([]);
    },
  );

  test('asks before Back discards typed text, and keeps it on "Stay here"', async () => {
    await fillNewContactForm();
    await pressButtons('Back');
    await answerDialog('Leave without saving?', 'Stay here');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
  });

  test('closes without saving on "Leave"', async () => {
    await fillNewContactForm();
    await pressButtons('Back');
    await answerDialog('Leave without saving?', 'Leave');

    expect(
      queryHeading('Ask a family member to add their number'),
    ).toBeOnTheScreen();
  });

  test('reports a failed save, and stores the contact once on the next attempt', async () => {
    const phone = await fillNewContactForm();
    spyOnAdapterMethod(phone, 'keyValueStore.multiSet').mockImplementationOnce(
      FAULTS.rejects,
    );
    await pressButtons('Save');
    expect(
      screen.getByText('Could not save. The phone may be full.'),
    ).toBeOnTheScreen();

    await pressButtons('Save');
    expect(listStoredContacts(phone)).toMatchObject([ASHA]);
  });

  test('keeps typed text behind an incoming share', async () => {
    const phone = await fillNewContactForm();
    await receiveText(phone, 'See you at noon.');
    await pressButtons('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
  });

  test('closes behind an incoming share if nothing is typed', async () => {
    const phone = await fillNewContactForm({ name: '', number: '' });
    await receiveText(phone, 'See you at noon.');
    await pressButtons('Back');

    expect(queryButton('Past reads')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('edits a contact in place', async () => {
    const phone = await openContacts([ASHA, RAVI]);
    await pressButtons('Edit Asha');
    typeText('Name', 'Asha Rao');
    await pressButtons('Save');

    expect(queryHeading('Asha Rao')).toBeOnTheScreen();
    expect(listStoredContacts(phone)).toMatchObject([
      { ...ASHA, name: 'Asha Rao' },
      RAVI,
    ]);
  });

  test('deletes a contact after asking', async () => {
    const phone = await openContacts([ASHA, RAVI]);
    await pressButtons('Delete Asha');
    await answerDialog('Delete this contact?', 'Delete');

    expect(queryHeading('Asha')).toBeNull();
    expect(listStoredContacts(phone)).toMatchObject([{ ...RAVI, order: 0 }]);
  });

  test('sets the order of the tiles on Family help', async () => {
    await openContacts([ASHA, RAVI]);
    await pressButtons('Move Ravi up', 'Back');

    expect(listLabels('button', { name: /^Call / })).toEqual([
      'Call Ravi',
      'Call Asha',
    ]);
  });

  test('offers no sixth contact', async () => {
    await openContacts(Array(5).fill(ASHA));

    expect(
      screen.getByText('You can save up to 5 contacts.'),
    ).toBeOnTheScreen();
    expect(queryButton('Add a contact')).toBeNull();
  });
});
