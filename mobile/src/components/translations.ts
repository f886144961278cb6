import type { Translation } from '@vakta/core';

const en = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  notNow: 'Not now',
  retry: 'Try again',
  loading: 'Loading…',
  loadFailed: 'Could not load this',
  showCharacters: 'Show characters',
  hideCharacters: 'Hide characters',
  secondsLeft_one: '{{count}} second left',
  secondsLeft_other: '{{count}} seconds left',
} as const;

const sv: Translation<typeof en> = {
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

const de: Translation<typeof en> = {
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

export const componentTranslations = { en, sv, de };
