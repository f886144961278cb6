import type { Translation } from '@vakta/core';
import type { components as source } from '../en/components';

export const components: Translation<typeof source> = {
  back: 'Tillbaka',
  cancel: 'Avbryt',
  close: 'Stäng',
  continue: 'Fortsätt',
  notNow: 'Inte nu',
  retry: 'Försök igen',
  loading: 'Läser in…',
  loadFailed: 'Det gick inte att läsa in',
  showCharacters: 'Visa tecken',
  hideCharacters: 'Dölj tecken',
  secondsLeft_one: '{{count}} sekund kvar',
  secondsLeft_other: '{{count}} sekunder kvar',
};
