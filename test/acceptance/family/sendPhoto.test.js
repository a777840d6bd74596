import { screen } from '@testing-library/react-native';
import { FAULTS, spyOnAdapterMethod } from '../../support/adapterFaults';
import { createSetUpPhone, renderApp } from '../../support/renderApp';
import { seedContacts, seedReads } from '../../support/storedData';
import { pressButtons } from '../../support/userActions';

async function createPhoneWithReads(reads) {
  const phone = createSetUpPhone();
  seedContacts(phone, [{ name: 'Asha', phone: '+919876543210' }]);
  await seedReads(phone, reads);
  return phone;
}

async function sendPhoto(phone) {
  await renderApp(phone);
  await pressButtons('Family help', 'Send photo to Asha');
}

describe('Send photo on Family help', () => {
  test('shares the photo of the newest read, which the screen names', async () => {
    const phone = await createPhoneWithReads([
      { text: 'New letter' },
      { text: 'Old letter' },
    ]);
    await sendPhoto(phone);

    const [{ paths, caption }] = phone.shareSheet.sharedFiles;
    expect(phone.fileSystem.readFile(paths[0]).content).toBe(
      'Photo of New letter',
    );
    expect(caption).toBe('Can you help me with this paper?');
    expect(screen.getByText('New letter')).toBeOnTheScreen();
  });

  test('shares the whole text of a read without a photo', async () => {
    const text = 'A sentence beyond the excerpt. '.repeat(20);
    const phone = await createPhoneWithReads([{ text, imagePath: null }]);
    await sendPhoto(phone);

    expect(phone.shareSheet.sharedTexts).toEqual([text]);
  });

  test('says so when there is no read', async () => {
    await sendPhoto(await createPhoneWithReads([]));

    expect(
      screen.getByText('There is no paper to send yet. Read a paper first.'),
    ).toBeOnTheScreen();
  });

  test('reports a failed load of History, and works on the next press', async () => {
    const phone = await createPhoneWithReads([{ text: 'New letter' }]);
    spyOnAdapterMethod(
      phone,
      'keyValueStore.getAllKeys',
    ).mockImplementationOnce(FAULTS.rejects);
    await sendPhoto(phone);
    expect(
      screen.getByText('Past reads could not be opened'),
    ).toBeOnTheScreen();

    await pressButtons('Send photo to Asha');
    expect(phone.shareSheet.sharedFiles).toHaveLength(1);
  });
});
