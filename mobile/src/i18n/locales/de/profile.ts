import type { Translation } from '@vakta/core';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {
  title: 'Profil',
  changeName: 'Namen ändern',
  signInDetails: 'Anmeldedaten',
  notSet: 'Nicht festgelegt',
  unverifiedEmail: 'E-Mail, nicht bestätigt',
  lostPhoneAdvice:
    'Mit E-Mail-Adresse und Passwort kannst du dich auch anmelden, wenn du dein Handy verlierst.',
  languageHint: 'Gilt auch für deine Mitteilungen.',
  account: 'Konto',
  password: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    current: 'Aktuelles Passwort',
    forgotten: 'Vergessen? Melde dich ab und wähle „Passwort vergessen?“.',
    forgottenUnverified:
      'Vergessen? Bestätige deine E-Mail-Adresse im Profil, melde dich dann ab und wähle „Passwort vergessen?“.',
    done: 'Passwort gespeichert',
  },
  verify: {
    submit: 'Bestätigen',
    email: {
      title: 'Deine E-Mail-Adresse',
      subtitle: 'Bestätige die Adresse, die du für Anmeldung und Einladungen nutzen möchtest.',
      done: 'E-Mail-Adresse bestätigt',
    },
    phone: {
      title: 'Deine Telefonnummer',
      subtitle: 'Bestätige die Nummer, die du für Anmeldung und Einladungen nutzen möchtest.',
      done: 'Telefonnummer bestätigt',
    },
    invitation: {
      title: 'Einladung finden',
      subtitle:
        'Bestätige die eingeladene E-Mail-Adresse oder Nummer. Mit ihr meldest du dich künftig an.',
      channel: 'Wie wurdest du eingeladen?',
      byEmail: 'Per E-Mail',
      bySms: 'Per SMS',
    },
  },
  signOut: {
    action: 'Abmelden',
    question: 'Abmelden?',
    message: 'Dieses Handy erhält keine Alarme oder Erinnerungen, bis du dich wieder anmeldest.',
    offline: 'Ohne Verbindung abgemeldet. Dieses Handy erhält eventuell weiter Mitteilungen.',
  },
  signOutOthers: {
    action: 'Andere Handys abmelden',
    question: 'Andere Handys abmelden?',
    message:
      'Sie verlieren den Zugriff und erhalten keine Alarme mehr. Dieses Handy bleibt angemeldet.',
    done: 'Deine anderen Handys sind abgemeldet',
  },
  deleteAccount: {
    action: 'Konto löschen',
    question: 'Dein Konto löschen?',
    message:
      'Du verlässt alle Anlagen, und dein Name wird aus dem Verlauf entfernt. Das lässt sich nicht rückgängig machen.',
    done: 'Dein Konto wurde gelöscht',
  },
};
