import uuid from 'react-native-uuid';
import { MAX_CONTACT_COUNT } from '../../constants/limits';
import { createCodedError } from '../../utils/errors';
import { createObservable } from '../../utils/observable';

/** @typedef {{id: string, name: string, phone: string, order: number}} Contact `phone` is E.164. */

function isValidContact({ id, name, phone }) {
  return [id, name, phone].every(value => typeof value === 'string');
}

export function createContactRepository({ recordStore }) {
  const { getState, setState, subscribe } = createObservable({
    status: 'loading',
    contacts: [],
  });
  const record = recordStore.openRecord({
    name: 'contacts',
    isValid: contacts => contacts.every(isValidContact),
    emptyValue: [],
  });

  async function loadContacts() {
    setState({ status: 'loading' });
    try {
      setState({ status: 'ready', contacts: await record.loadValue() });
    } catch {
      setState({ status: 'failed' });
    }
  }

  async function updateContacts(transformContacts) {
    const contacts = await record.updateValue(storedContacts =>
      transformContacts(storedContacts).map((contact, order) => ({
        ...contact,
        order,
      })),
    );
    setState({ status: 'ready', contacts });
  }

  const addContact = ({ name, phone }) =>
    updateContacts(contacts => {
      if (contacts.length >= MAX_CONTACT_COUNT) {
        throw createCodedError(
          'CONTACT_LIMIT',
          `The contact count is already ${MAX_CONTACT_COUNT}`,
        );
      }
      return [...contacts, { id: uuid.v4(), name, phone }];
    });

  const editContact = (id, { name, phone }) =>
    updateContacts(contacts =>
      contacts.map(contact =>
        contact.id === id ? { id, name, phone } : contact,
      ),
    );

  const deleteContact = id =>
    updateContacts(contacts => contacts.filter(contact => contact.id !== id));

  const moveContact = (id, targetIndex) =>
    updateContacts(contacts => {
      const movedContacts = contacts.filter(contact => contact.id === id);
      const otherContacts = contacts.filter(contact => contact.id !== id);
      otherContacts.splice(targetIndex, 0, ...movedContacts);
      return otherContacts;
    });

  return {
    addContact,
    deleteContact,
    editContact,
    getState,
    loadContacts,
    moveContact,
    subscribe,
  };
}
