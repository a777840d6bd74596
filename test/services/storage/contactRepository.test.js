import { launchServices, rejectCalls } from '../launchServices';

const createContact = name => ({ name, phone: '+919876543210' });

async function launchWithContacts(...names) {
  const services = await launchServices();
  await Promise.all(
    names.map(name =>
      services.contactRepository.addContact(createContact(name)),
    ),
  );
  const ids = Object.fromEntries(
    services.contactRepository
      .getState()
      .contacts.map(({ id, name }) => [name, id]),
  );
  return { ...services, ids };
}

async function listContactsAfterRestart(phone) {
  const { contactRepository } = await launchServices(phone);
  return contactRepository.getState().contacts;
}

test('contacts that are added at once are all stored, in order', async () => {
  const { phone } = await launchWithContacts('Asha', 'Ravi');

  expect(await listContactsAfterRestart(phone)).toMatchObject([
    { name: 'Asha', order: 0 },
    { name: 'Ravi', order: 1 },
  ]);
});

test('a sixth contact is refused', async () => {
  const { contactRepository } = await launchWithContacts(
    'A',
    'B',
    'C',
    'D',
    'E',
  );

  await expect(
    contactRepository.addContact(createContact('F')),
  ).rejects.toMatchObject({ code: 'CONTACT_LIMIT' });
});

test('editing keeps the id and the order', async () => {
  const { contactRepository, ids, phone } = await launchWithContacts(
    'Asha',
    'Ravi',
  );

  await contactRepository.editContact(ids.Asha, {
    name: 'Aai',
    phone: '+14155552671',
  });

  const [contact] = await listContactsAfterRestart(phone);
  expect(contact).toEqual({
    id: ids.Asha,
    name: 'Aai',
    phone: '+14155552671',
    order: 0,
  });
});

test('deleting renumbers the other contacts', async () => {
  const { contactRepository, ids, phone } = await launchWithContacts(
    'Asha',
    'Ravi',
  );

  await contactRepository.deleteContact(ids.Asha);

  expect(await listContactsAfterRestart(phone)).toMatchObject([
    { name: 'Ravi', order: 0 },
  ]);
});

test.each([
  ['C', 1, ['A', 'C', 'B']],
  ['A', 1, ['B', 'A', 'C']],
  ['A', 2, ['B', 'C', 'A']],
])(
  'moving %s to index %d gives %j',
  async (movedName, targetIndex, expected) => {
    const { contactRepository, ids, phone } = await launchWithContacts(
      'A',
      'B',
      'C',
    );

    await contactRepository.moveContact(ids[movedName], targetIndex);

    const contacts = await listContactsAfterRestart(phone);
    expect(contacts.map(({ name }) => name)).toEqual(expected);
  },
);

test.each(['getItem', 'multiSet'])(
  'adding while %s fails changes nothing',
  async methodName => {
    const { contactRepository, phone } = await launchWithContacts('Asha');
    const failingMethod = rejectCalls(phone.adapters.keyValueStore, methodName);

    await expect(
      contactRepository.addContact(createContact('Ravi')),
    ).rejects.toThrow(`${methodName} failed`);
    failingMethod.mockRestore();

    expect(contactRepository.getState().contacts).toMatchObject([
      { name: 'Asha' },
    ]);
    expect(await listContactsAfterRestart(phone)).toMatchObject([
      { name: 'Asha' },
    ]);
  },
);

test('a failed load can be retried', async () => {
  const { phone } = await launchWithContacts('Asha');
  const getItem = rejectCalls(phone.adapters.keyValueStore, 'getItem');
  const { contactRepository } = await launchServices(phone);
  expect(contactRepository.getState().status).toBe('failed');

  getItem.mockRestore();
  await contactRepository.loadContacts();

  expect(contactRepository.getState()).toMatchObject({
    status: 'ready',
    contacts: [{ name: 'Asha' }],
  });
});

test('damaged contacts are backed up before a new one is stored', async () => {
  const { contactRepository, phone } = await launchServices();
  phone.keyValueStore.entries.set('papertell:contacts', '[{"name":"As');

  await contactRepository.addContact(createContact('Ravi'));

  expect(phone.keyValueStore.entries.get('papertell:damaged:contacts')).toBe(
    '[{"name":"As',
  );
});
