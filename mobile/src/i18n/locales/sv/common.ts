import type { Translation } from '@vakta/core';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  save: 'Spara',
  saved: 'Sparat',
  done: 'Klar',
  remove: 'Ta bort',
  countOfMax: '{{current}} av {{max}}',
  justNow: 'nyss',
  today: 'I dag',
  yesterday: 'I går',
  updated: 'Uppdaterad {{age}}',
  lastKnown: 'Senast känt · {{age}}',
  online: 'Online',
  offline: 'Offline',
  tabs: {
    Dashboard: 'Översikt',
    Devices: 'Enheter',
    History: 'Historik',
    Settings: 'Inställningar',
  },
  connection: {
    updating: 'Uppdaterar…',
    unreachable: 'Ingen kontakt med Vakta',
    panelOffline: 'Centralenheten är offline',
    lastSeen: 'Senaste kontakt {{time}}. Kontrollera ström och uppkoppling.',
    neverSeen: 'Kontrollera ström och uppkoppling.',
  },
  unsaved: {
    title: 'Slänga ändringarna?',
    message: 'Det du har fyllt i är inte sparat.',
    discard: 'Släng',
    keepEditing: 'Fortsätt redigera',
  },
  crash: {
    title: 'Något gick fel',
    message: 'Ett fel uppstod i appen. Ditt larmsystem fungerar oberoende av appen.',
    restart: 'Starta om Vakta',
  },
  lastKnownLabel: 'Senast känt',
  openSettings: 'Öppna Inställningar',
};
