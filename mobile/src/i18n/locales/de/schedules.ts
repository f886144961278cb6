import type { Translation } from '@vakta/core';
import type { schedules as source } from '../en/schedules';

export const schedules: Translation<typeof source> = {
  title: 'Zeitpläne',
  add: 'Zeitplan hinzufügen',
  emptyTitle: 'Noch keine Zeitpläne',
  emptyMessage:
    'Lass die Anlage zur Schlafenszeit oder zum Ladenschluss von selbst scharf schalten.',
  explanation:
    'Ein Zeitplan schaltet nie unscharf und überbrückt keine Sensoren. Kann er nicht scharf schalten, etwa weil eine Tür offen ist, werden alle benachrichtigt, die scharf schalten dürfen.',
  everyDay: 'Täglich',
  tomorrow: 'Morgen',
  dayFormat: 'ddd D. MMM',
  paused: 'Pausiert',
  nextRun: 'Nächste Scharfschaltung',
  skipOnce: 'Aussetzen',
  skipped: 'Ausgesetzt',
  undoSkip: 'Rückgängig',
  newTitle: 'Neuer Zeitplan',
  editTitle: 'Zeitplan ändern',
  time: 'Uhrzeit',
  timeHint: 'Ortszeit in {{timeZone}}',
  weekdays: 'Tage',
  mode: 'Modus',
  name: 'Name (optional)',
  namePlaceholders: {
    home: 'Zum Beispiel Schlafenszeit',
    business: 'Zum Beispiel Ladenschluss',
  },
  active: 'Aktiv',
  activeHint: 'Ausschalten pausiert den Zeitplan',
  delete: 'Zeitplan löschen',
  deleteTitle: 'Zeitplan löschen?',
  deleteMessage: 'Er schaltet die Anlage dann nicht mehr um {{time}} scharf.',
  deleted: 'Zeitplan gelöscht',
};
