import type { Translation } from '@vakta/core';
import type { components as source } from '../en/components';

export const components: Translation<typeof source> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  continue: 'Weiter',
  notNow: 'Nicht jetzt',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen…',
  loadFailed: 'Laden fehlgeschlagen',
  showCharacters: 'Zeichen anzeigen',
  hideCharacters: 'Zeichen verbergen',
  secondsLeft_one: 'Noch {{count}} Sekunde',
  secondsLeft_other: 'Noch {{count}} Sekunden',
};
