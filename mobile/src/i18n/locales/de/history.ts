import type { Translation } from '@vakta/core';
import type { history as source } from '../en/history';

export const history: Translation<typeof source> = {
  title: 'Alarme und Verlauf',
  filterLabel: 'Anzeigen',
  filters: {
    all: 'Alle',
    alarm: 'Alarme',
    emergency: 'Hilferufe',
    arming: 'Schaltung',
    fault: 'Störungen',
    setting: 'Einstellungen',
    member: 'Mitglieder',
  },
  emptyTitle: 'Noch keine Einträge',
  emptyMessages: {
    all: 'Hier erscheint alles, was in dieser Anlage passiert.',
    alarm: 'Kein Sensor hat bisher Alarm ausgelöst.',
    emergency: 'Niemand hat bisher die SOS-Taste benutzt.',
    arming: 'Hier siehst du, wer wann scharf oder unscharf geschaltet hat.',
    fault: 'Hier erscheinen schwache Batterien, Stromausfälle und Verbindungsabbrüche.',
    setting: 'Hier siehst du, wer Einstellungen und Geräte geändert hat.',
    member: 'Hier erscheinen Einladungen und geänderte Zugriffsrechte.',
  },
  incomplete: 'Die Liste ist möglicherweise unvollständig',
  acknowledged: 'Bestätigt',
  unacknowledged: 'Nicht bestätigt',
  openCamera: 'Kamera öffnen',
};
