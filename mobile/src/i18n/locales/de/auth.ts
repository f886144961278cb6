import type { Translation } from '@vakta/core';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  welcome: 'Willkommen bei Vakta',
  tagline: 'Deine Alarmanlage, immer dabei',
  signIn: 'Anmelden',
  forgotPassword: 'Passwort vergessen?',
  fields: {
    name: 'Name',
    nameHint: 'Andere Mitglieder sehen ihn in Mitteilungen und im Verlauf.',
    email: 'E-Mail',
    phone: 'Telefonnummer',
    password: 'Passwort',
    newPassword: 'Neues Passwort',
    passwordHint: 'Mindestens {{min}} Zeichen.',
    code: 'Sechsstelliger Code',
  },
  signUp: {
    action: 'Neues Konto erstellen',
    title: 'Dein Konto erstellen',
    subtitle: 'Füge danach deine Zentrale hinzu oder nimm eine Einladung an.',
    submit: 'Konto erstellen',
  },
  sms: {
    action: 'SMS-Code verwenden',
    title: 'Per SMS anmelden',
    subtitle: 'Ganz ohne Passwort. Wenn du neu bist, erstellen wir dein Konto.',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    subtitle: 'Mit einem neuen Passwort wirst du auf deinen anderen Handys abgemeldet.',
    sent: 'Wenn es zu {{address}} ein Konto gibt, haben wir einen Code dorthin gesendet.',
    submit: 'Speichern und anmelden',
  },
  code: {
    hint: 'Wir senden dir einen sechsstelligen Code.',
    send: 'Code senden',
    sent: 'Wir haben einen Code an {{address}} gesendet.',
    validity: 'Er gilt {{minutes}} Minuten.',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{remainingSec}} s',
    resent: 'Neuer Code gesendet',
    changeAddress: {
      email: 'Andere Adresse verwenden',
      phone: 'Andere Nummer verwenden',
    },
    name_required: 'Der Code stimmt. Du bist neu hier, also verrate uns deinen Namen.',
    panel_serial_required:
      'Der Code stimmt. Diese E-Mail-Adresse wurde nie bestätigt, daher brauchen wir auch die Seriennummer vom Etikett deiner Zentrale.',
  },
};
