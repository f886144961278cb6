import type { Translation } from '@vakta/core';
import type { fieldRules as source } from '../en/fieldRules';

export const fieldRules: Translation<typeof source> = {
  required: 'Fülle dieses Feld aus',
  invalid: 'Dieser Wert ist ungültig',
  minLength: 'Verwende mindestens {{min}} Zeichen',
  maxLength: 'Verwende höchstens {{max}} Zeichen',
  controlCharacters: 'Der Text enthält versteckte Zeichen. Tippe ihn neu ein.',
  integerRange: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein',
  numberRange: 'Gib eine Zahl von {{min}} bis {{max}} ein',
  minItems: 'Wähle mindestens {{min}}',
  maxItems: 'Wähle höchstens {{max}}',
  duplicate: 'Das steht schon in der Liste',
  email: 'Gib eine E-Mail-Adresse ein, etwa name@example.com',
  phone: 'Gib eine gültige Telefonnummer mit Ländervorwahl ein',
  emailOrPhone: 'Gib eine E-Mail-Adresse oder eine Telefonnummer mit Ländervorwahl ein',
  code: 'Gib die sechs Ziffern des Codes ein',
  serial: 'Gib die Seriennummer wie auf dem Etikett ein: VK-XXXX-XXXX-XXXX-XXXX',
  timeZone: 'Wähle eine Zeitzone aus der Liste',
  time: 'Gib eine Uhrzeit ein, etwa 22:30',
  futureDate: 'Wähle ein Datum in der Zukunft',
};
