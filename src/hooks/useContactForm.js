import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import {
  formatPhoneNumber,
  getDefaultPhoneRegion,
  parseContactName,
  parseContactPhone,
} from '../services/contactValidation';

/** The state of the form for a new contact, or for `contact` if given. */
export function useContactForm(contact) {
  const { contactRepository, locale } = useServices();
  const [initialValues] = useState(() => ({
    name: contact?.name ?? '',
    phone: contact ? formatPhoneNumber(contact.phone) : '',
    region: getDefaultPhoneRegion(locale),
  }));
  const [values, setValues] = useState(initialValues);
  // Field errors show in every status after 'editing'.
  const [status, setStatus] = useState('editing');

  const parsedName = parseContactName(values.name);
  const parsedPhone = parseContactPhone(values.phone, values.region);

  /** Resolves whether the contact was stored. */
  async function submitForm() {
    if (parsedName.error || parsedPhone.error) {
      setStatus('invalid');
      return false;
    }
    const fields = { name: parsedName.name, phone: parsedPhone.phone };
    setStatus('saving');
    try {
      await (contact
        ? contactRepository.editContact(contact.id, fields)
        : contactRepository.addContact(fields));
      setStatus('saved');
      return true;
    } catch {
      setStatus('failed');
      return false;
    }
  }

  return {
    hasUnsavedChanges:
      status !== 'saved' &&
      (values.name.trim() !== initialValues.name ||
        values.phone.trim() !== initialValues.phone),
    parsedName,
    parsedPhone,
    status,
    submitForm,
    updateValues: patch =>
      setValues(currentValues => ({ ...currentValues, ...patch })),
    values,
  };
}
