import type { Translation } from '@vakta/core';
import type { emergency as source } from '../en/emergency';

export const emergency: Translation<typeof source> = {
  button: {
    hold: '3 s halten',
    keepHolding: 'Halten',
    holdHint: 'Nichts gesendet. Halte die Taste 3 Sekunden gedrückt.',
  },
  live: {
    buttonLabel: 'SOS, Hilferuf senden',
    confirmTitle: 'Hilferuf senden?',
    confirmMessage:
      'Vakta meldet allen Mitgliedern und Alarmkontakten, dass du Hilfe brauchst, wählt aber nicht den Notruf.',
    confirm: 'Hilferuf senden',
  },
  sending: {
    title: 'Wird gesendet…',
    message: 'Vakta wird kontaktiert, um Mitglieder und Alarmkontakte zu alarmieren.',
  },
  notSent: {
    title: 'Nicht gesendet',
    message:
      'Vakta hat deinen Hilferuf nicht bestätigt. Wenn du in Gefahr bist, wähle jetzt den Notruf.',
  },
  retrying: 'Neue Versuche, solange diese Ansicht offen ist',
  paused: 'Vakta versucht es nicht mehr, seit du diese Ansicht verlassen hast.',
  sendNow: 'Jetzt senden',
  stopTrying: 'Nicht weiter versuchen',
  call: '{{number}} anrufen',
  callNotStarted: 'Der Anruf wurde nicht gestartet. Wähle {{number}} auf einem Telefon.',
  position: {
    share: 'Meinen Standort teilen',
    update: 'Standort aktualisieren',
    settingSection: 'Bei einem echten Hilferuf',
    settingHint: 'Mitglieder sehen bis zum Ende des Hilferufs, wo du bist.',
    permissionTitle: 'Hilf anderen, dich zu finden',
    prompt:
      'Mitglieder sehen deinen Standort nur während deines Hilferufs. Danach wird er gelöscht. Dein Handy fragt gleich nach dem Standortzugriff.',
    settings:
      'Der Standortzugriff ist für Vakta blockiert. Erlaube ihn in den Handy-Einstellungen und versuche es erneut.',
    denied: 'Ohne Standortzugriff wird dein Standort nicht geteilt.',
    failed: 'Dein Standort wurde nicht geteilt. Prüfe Ortungsdienste und Verbindung.',
  },
  practice: {
    title: 'Üben',
    subtitle: 'Damit du im Ernstfall weißt, was zu tun ist',
    badge: 'Nur Übung: Niemand wird alarmiert',
    instruction: 'Halte die Taste, bis der Ring voll ist. Lässt du früher los, wird abgebrochen.',
    buttonLabel: 'SOS, Übung',
    confirmTitle: 'Hilferuf üben?',
    confirmMessage: 'Die echte Taste fragt genauso nach. Jetzt wird nichts gesendet.',
    confirm: 'Übung abschließen',
    completedTitle: 'Mehr braucht es nicht',
    completedMessage:
      'Niemand wurde alarmiert. Hältst du die Taste in der Übersicht, werden alle Mitglieder und Alarmkontakte alarmiert.',
  },
  testAlarm: {
    title: 'Testalarm',
    explanation:
      'Prüfe, ob dich ein Alarm wecken würde. Nur du bekommst ihn, als Test gekennzeichnet.',
    send: 'Testalarm an mich senden',
    sentTitle: 'Der Testalarm ist unterwegs',
    sentMessage: 'Hörst du nichts, prüfe Lautstärke und „Nicht stören“.',
  },
};
