import type { Translation } from '@vakta/core';
import type { fieldRules as source } from '../en/fieldRules';

export const fieldRules: Translation<typeof source> = {
  required: 'Fyll i det här fältet',
  invalid: 'Värdet är inte giltigt',
  minLength: 'Använd minst {{min}} tecken',
  maxLength: 'Använd högst {{max}} tecken',
  controlCharacters: 'Texten innehåller dolda tecken. Skriv den igen.',
  integerRange: 'Ange ett heltal från {{min}} till {{max}}',
  numberRange: 'Ange ett tal från {{min}} till {{max}}',
  minItems: 'Välj minst {{min}}',
  maxItems: 'Välj högst {{max}}',
  duplicate: 'Det här finns redan i listan',
  email: 'Ange en e-postadress, till exempel namn@example.com',
  phone: 'Ange ett giltigt telefonnummer med landsnummer',
  emailOrPhone: 'Ange en e-postadress eller ett telefonnummer med landsnummer',
  code: 'Ange kodens sex siffror',
  serial: 'Ange serienumret som på etiketten: VK-XXXX-XXXX-XXXX-XXXX',
  timeZone: 'Välj en tidszon i listan',
  time: 'Ange ett klockslag, till exempel 22:30',
  futureDate: 'Välj ett datum i framtiden',
};
