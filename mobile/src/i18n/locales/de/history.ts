import type { Translation } from '@vakta/core';
import type { history as source } from '../en/history';

export const history: Translation<typeof source> = {
  title: 'Alarme und Verlauf',
  filterLabel: 'Anzeigen',
  filters: {
    all: 'Alle',
    alarm: 'Alarme',
    emergency: 'Notrufe',
    arming: 'Schaltung',
    fault: 'Störungen',
    setting: 'Einstellungen',
    member: 'Mitglieder',
  },
  emptyTitle: 'Noch keine Einträge',
  emptyMessages: {
    all: 'Hier erscheint alles, was in diesem System passiert.',
    alarm: 'Kein Sensor hat bisher Alarm ausgelöst.',
    emergency: 'Niemand hat bisher die Notruftaste benutzt.',
    arming: 'Hier siehst du, wer wann scharf oder unscharf geschaltet hat.',
    fault: 'Hier erscheinen schwache Batterien, Stromausfälle und Verbindungsabbrüche.',
    setting: 'Hier siehst du, wer Einstellungen und Geräte geändert hat.',
    member: 'Hier erscheinen Einladungen und geänderte Zugänge.',
  },
  incomplete: 'Die Liste ist möglicherweise unvollständig',
  acknowledge: 'Bestätigen',
  acknowledged: 'Bestätigt',
  unacknowledged: 'Nicht bestätigt',
  openCamera: 'Kamera öffnen',
};
