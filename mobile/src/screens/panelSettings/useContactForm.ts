import { useNavigation } from '@react-navigation/native';
import {
  CONTACT_CHANNELS,
  contactSchema,
  createIntegerField,
  createPhoneField,
  createRule,
  formatPhone,
  MAX_CONTACT_COUNT,
  type AlarmContact,
  type ContactRequest,
} from '@vakta/core';
import { useSaveContactsMutation } from '../../api/contactsApi';
import { useSchemaForm, useServices } from '../../hooks';

export interface ContactFormOptions {
  systemId: string;
  contacts: AlarmContact[];
  contactId?: string;
}

function createFormSchema(otherContacts: AlarmContact[]) {
  const isUnlisted = (phone: string) => otherContacts.every((contact) => contact.phone !== phone);
  return contactSchema.shape({
    phone: createPhoneField()
      .required()
      .test(createRule('duplicate', 'differ from the other contacts', isUnlisted)),
    order: createIntegerField({ min: 0, max: MAX_CONTACT_COUNT }).required(),
  });
}

/** Edits one contact, and saves it at its position in the current list. */
export function useContactForm({ systemId, contacts, contactId }: ContactFormOptions) {
  const navigation = useNavigation();
  const { device } = useServices();
  const [saveContacts] = useSaveContactsMutation();
  const storedContact = contacts.find(({ id }) => id === contactId);
  const otherContacts = contacts.filter((contact) => contact !== storedContact);

  async function saveList(items: ContactRequest[]): Promise<void> {
    await saveContacts({ systemId, items }).unwrap();
    if (navigation.isFocused()) navigation.goBack();
  }

  const schemaForm = useSchemaForm(createFormSchema(otherContacts), {
    defaultValues: {
      label: storedContact?.label ?? '',
      phone: storedContact ? formatPhone(storedContact.phone) : '',
      channels: storedContact?.channels ?? [...CONTACT_CHANNELS],
      order: storedContact?.order ?? contacts.length,
      region: device.getLocale().region,
    },
    onSubmit: ({ order, ...contact }) =>
      saveList([...otherContacts.slice(0, order), contact, ...otherContacts.slice(order)]),
  });

  function removeContact(): Promise<void> {
    schemaForm.form.reset();
    return saveList(otherContacts);
  }

  return { ...schemaForm, storedContact, positionCount: otherContacts.length + 1, removeContact };
}
