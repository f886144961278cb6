import type { Translation } from '@vakta/core';
import type { schedules as source } from '../en/schedules';

export const schedules: Translation<typeof source> = {
  title: 'Scheman',
  add: 'Lägg till schema',
  emptyTitle: 'Inga scheman än',
  emptyMessage: 'Låt systemet larma på av sig självt vid läggdags eller stängning.',
  explanation:
    'Ett schema larmar aldrig av och förbikopplar inga sensorer. Om det inte kan larma på, till exempel för att en dörr är öppen, får alla som kan larma på en notis.',
  everyDay: 'Varje dag',
  tomorrow: 'I morgon',
  dayFormat: 'ddd D MMM',
  paused: 'Pausat',
  nextRun: 'Nästa pålarmning',
  skipOnce: 'Hoppa över',
  skipped: 'Hoppas över',
  undoSkip: 'Ångra',
  newTitle: 'Nytt schema',
  editTitle: 'Ändra schema',
  time: 'Tid',
  timeHint: 'Lokal tid i {{timeZone}}',
  weekdays: 'Dagar',
  mode: 'Läge',
  name: 'Namn (valfritt)',
  namePlaceholders: {
    home: 'Till exempel Läggdags',
    business: 'Till exempel Stängning',
  },
  active: 'Aktivt',
  activeHint: 'Stäng av för att pausa schemat',
  delete: 'Ta bort schemat',
  deleteTitle: 'Ta bort schemat?',
  deleteMessage: 'Det larmar inte längre på systemet kl. {{time}}.',
  deleted: 'Schemat har tagits bort',
};
