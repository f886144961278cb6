import type { Translation } from '@vakta/core';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  save: 'Speichern',
  saved: 'Gespeichert',
  done: 'Fertig',
  remove: 'Entfernen',
  countOfMax: '{{current}} von {{max}}',
  justNow: 'gerade eben',
  today: 'Heute',
  yesterday: 'Gestern',
  updated: 'Aktualisiert: {{age}}',
  lastKnown: 'Letzter Stand · {{age}}',
  online: 'Online',
  offline: 'Offline',
  tabs: {
    Dashboard: 'Übersicht',
    Devices: 'Geräte',
    History: 'Verlauf',
    Settings: 'Einstellungen',
  },
  connection: {
    updating: 'Wird aktualisiert…',
    unreachable: 'Keine Verbindung zu Vakta',
    panelOffline: 'Zentrale ist offline',
    lastSeen: 'Letzter Kontakt: {{time}}. Prüfe Strom und Verbindung.',
    neverSeen: 'Prüfe Strom und Verbindung.',
  },
  unsaved: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben wurden nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'In der App ist ein Fehler aufgetreten. Deine Alarmanlage arbeitet unabhängig von der App.',
    restart: 'Vakta neu starten',
  },
  lastKnownLabel: 'Letzter Stand',
  openSettings: 'Einstellungen öffnen',
};
