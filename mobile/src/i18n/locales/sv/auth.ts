import type { Translation } from '@vakta/core';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  welcome: 'Välkommen till Vakta',
  tagline: 'Ditt larm, var du än är',
  signIn: 'Logga in',
  forgotPassword: 'Glömt lösenordet?',
  fields: {
    name: 'Namn',
    nameHint: 'Andra medlemmar ser det i notiser och historik.',
    email: 'E-post',
    phone: 'Telefonnummer',
    password: 'Lösenord',
    newPassword: 'Nytt lösenord',
    passwordHint: 'Minst {{min}} tecken.',
    code: 'Sexsiffrig kod',
  },
  signUp: {
    action: 'Skapa ett konto',
    title: 'Skapa ditt konto',
    subtitle: 'Lägg sedan till din centralenhet eller tacka ja till en inbjudan.',
    submit: 'Skapa konto',
  },
  sms: {
    action: 'Använd sms-kod',
    title: 'Logga in med sms',
    subtitle: 'Inget lösenord behövs. Är du ny skapar vi ett konto åt dig.',
  },
  reset: {
    title: 'Återställ lösenordet',
    subtitle: 'När du byter lösenord loggas du ut på dina andra telefoner.',
    sent: 'Om {{address}} har ett konto har vi skickat en kod dit.',
    submit: 'Spara och logga in',
  },
  code: {
    hint: 'Vi skickar en sexsiffrig kod till dig.',
    send: 'Skicka kod',
    sent: 'Vi har skickat en kod till {{address}}.',
    validity: 'Den gäller i {{minutes}} minuter.',
    resend: 'Skicka en ny kod',
    resendIn: 'Ny kod om {{remainingSec}} s',
    resent: 'Ny kod skickad',
    changeAddress: {
      email: 'Använd en annan adress',
      phone: 'Använd ett annat nummer',
    },
    name_required: 'Koden stämmer. Du är ny här, så berätta vad du heter.',
    panel_serial_required:
      'Koden stämmer. E-postadressen har aldrig bekräftats, så vi behöver också serienumret på centralenhetens etikett.',
  },
};
