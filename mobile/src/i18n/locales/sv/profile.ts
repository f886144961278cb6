import type { Translation } from '@vakta/core';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {
  title: 'Profil',
  changeName: 'Ändra namn',
  signInDetails: 'Inloggningsuppgifter',
  notSet: 'Inte angivet',
  unverifiedEmail: 'E-post, inte bekräftad',
  lostPhoneAdvice:
    'Med en e-postadress och ett lösenord kan du logga in även om du blir av med telefonen.',
  languageHint: 'Gäller även dina notiser.',
  account: 'Konto',
  password: {
    change: 'Byt lösenord',
    set: 'Välj ett lösenord',
    current: 'Nuvarande lösenord',
    forgotten: 'Glömt det? Logga ut och välj ”Glömt lösenordet?”.',
    forgottenUnverified:
      'Glömt det? Bekräfta din e-post i Profil, logga sedan ut och välj ”Glömt lösenordet?”.',
    done: 'Lösenordet har sparats',
  },
  verify: {
    submit: 'Bekräfta',
    email: {
      title: 'Din e-post',
      subtitle: 'Bekräfta adressen som du vill använda för inloggning och inbjudningar.',
      done: 'E-postadressen är bekräftad',
    },
    phone: {
      title: 'Ditt telefonnummer',
      subtitle: 'Bekräfta numret som du vill använda för inloggning och inbjudningar.',
      done: 'Telefonnumret är bekräftat',
    },
    invitation: {
      title: 'Hitta din inbjudan',
      subtitle:
        'Bekräfta e-postadressen eller numret som bjöds in. Det är sedan det du loggar in med.',
      channel: 'Hur blev du inbjuden?',
      byEmail: 'Via e-post',
      bySms: 'Via sms',
    },
  },
  signOut: {
    action: 'Logga ut',
    question: 'Logga ut?',
    message: 'Den här telefonen får inga larm eller påminnelser förrän du loggar in igen.',
    offline: 'Du loggades ut utan anslutning. Telefonen kan fortfarande få notiser.',
  },
  signOutOthers: {
    action: 'Logga ut andra telefoner',
    question: 'Logga ut andra telefoner?',
    message: 'De förlorar åtkomsten och får inga fler larm. Den här telefonen förblir inloggad.',
    done: 'Dina andra telefoner är utloggade',
  },
  deleteAccount: {
    action: 'Radera kontot',
    question: 'Radera ditt konto?',
    message: 'Du lämnar alla system och ditt namn tas bort ur historiken. Det går inte att ångra.',
    done: 'Ditt konto har raderats',
  },
};
