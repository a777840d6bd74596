import { screen } from '@testing-library/react-native';
import {
  createSetUpPhone,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import {
  getStoredSettings,
  seedContacts,
  seedReads,
} from '../../support/storedData';
import {
  answerDialog,
  pressButtons,
  receivePhoto,
  receiveText,
} from '../../support/userActions';

test('the text size applies to the sample at once, and to Reading', async () => {
  const phone = await renderApp();
  await pressButtons('Settings', 'Larger text');
  expect(screen.getByText('Easy to read')).toHaveStyle({ fontSize: 24 * 1.5 });

  await receiveText(phone, 'See you at noon.');
  expect(screen.getByLabelText('Text size')).toHaveAccessibilityValue({
    text: '150%',
  });
});

test('high contrast turns the text white, also after a restart', async () => {
  const phone = await renderApp();
  await pressButtons('Settings');
  await pressControl('High contrast', 'switch');
  await restartApp(phone);

  expect(screen.getByText('Past reads')).toHaveStyle({ color: '#FFFFFF' });
});

test('the shortcut’s automatic reading can be switched off', async () => {
  const phone = await renderApp();
  await pressButtons('Settings');
  await pressControl('Shortcut reads by itself', 'switch');

  expect(getStoredSettings(phone).autoReadOnShortcut).toBe(false);
});

test('the language of papers selects the recognition script', async () => {
  const phone = await renderApp();
  await pressButtons('Settings', 'Papers are in, English');
  await pressControl('मराठी, Marathi', 'radio');
  await receivePhoto(phone, ['तुमचे पत्र आले आहे.']);

  expect(phone.textRecognizer.requests).toMatchObject([
    { script: 'Devanagari' },
  ]);
});

test('Delete all reads removes starred and damaged reads and their photos, and no contact', async () => {
  const phone = createSetUpPhone();
  seedContacts(phone, [{ name: 'Asha', phone: '+919876543210' }]);
  await seedReads(phone, [
    { text: 'Starred', starred: true },
    { text: 'Damaged' },
  ]);
  phone.keyValueStore.entries.set('papertell:read:read2', '{"version":');
  await renderApp(phone);
  await pressButtons('Settings', 'Delete all reads');
  await answerDialog('Delete all reads?', 'Delete');

  expect(screen.getByText('All reads were deleted.')).toBeOnTheScreen();
  expect([...phone.keyValueStore.entries.keys()]).toEqual([
    'papertell:settings',
    'papertell:contacts',
  ]);
  expect(phone.fileSystem.listPaths()).toEqual([]);
});

test('About has the version, the privacy and no-advice statements, and the credits', async () => {
  await renderApp();
  await pressButtons('Settings', 'About');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/never sent to us/)).toBeOnTheScreen();
  expect(
    screen.getByText(/no medical, legal or financial advice/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Google ML Kit')).toBeOnTheScreen();
});
