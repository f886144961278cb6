import type { Translation } from '@vakta/core';
import type { members as source } from '../en/members';

export const members: Translation<typeof source> = {
  title: 'Medlemmar',
  you: 'Du',
  invited: 'Väntar på svar',
  invitation: 'Inbjudan',
  restricted: 'Bara ägaren och administratörer kan se medlemmar',
  notFound: 'Personen är inte längre medlem',
  role: 'Roll',
  roleUntil: '{{role}} · till {{date}}',
  roleGuide: 'Vad rollerna får göra',
  roleDescriptions: {
    owner: 'Kan göra allt, även överlåta eller radera systemet.',
    admin: 'Kan larma på och av och hantera enheter, inställningar och medlemmar.',
    arm: 'Kan larma på och av och skicka nödlarm. Får larm och ser kameror.',
    viewer: 'Får larm och ser status och kameror. Kan inte ändra något.',
  },
  endDate: {
    title: 'Slutdatum',
    subtitle: 'För en gäst eller en granne som hjälper till',
    day: 'Dag',
    month: 'Månad',
    summary: 'Åtkomsten upphör {{date}} kl. {{time}}.',
  },
  invite: {
    title: 'Bjud in någon',
    address: 'E-post eller telefonnummer',
    hint: 'Personen får ett meddelande och har {{dayCount}} dagar på sig att tacka ja. Inget konto behövs i förväg.',
    submit: 'Skicka inbjudan',
    done: 'Inbjudan är på väg',
  },
  remove: {
    active: {
      action: 'Ta bort medlem',
      question: 'Ta bort medlemmen?',
      message:
        '{{name}} förlorar genast åtkomsten och får inga fler larm. Har personen en fjärrkontroll tar du bort den under Enheter.',
      done: 'Medlemmen har tagits bort',
    },
    invited: {
      action: 'Återkalla inbjudan',
      question: 'Återkalla inbjudan?',
      message: '{{name}} kan då inte längre tacka ja.',
      done: 'Inbjudan har återkallats',
    },
  },
  invitations: {
    from: 'Inbjudan från {{name}}',
    until: 'Till {{date}}',
    accept: {
      action: 'Tacka ja',
      done: 'Du är nu med i {{systemName}}',
    },
    decline: {
      action: 'Tacka nej',
      done: 'Du tackade nej till {{systemName}}',
    },
    verifyPrompt: 'Inbjuden? Bekräfta e-post eller nummer',
  },
  ownership: 'Ägarskap',
  yourAccess: 'Din åtkomst',
  leaveSystem: {
    action: 'Lämna systemet',
    question: 'Lämna {{systemName}}?',
    message: 'Du får inga fler larm därifrån och behöver en ny inbjudan för att komma tillbaka.',
    done: 'Du har lämnat {{systemName}}',
  },
  deleteSystem: {
    action: 'Radera systemet',
    question: 'Radera {{systemName}}?',
    message:
      'Centralenheten larmas av och glömmer sina sensorer, så ingen larmas vid inbrott, brand eller läcka. Alla medlemmar, kameror och kontakter tas bort. Det går inte att ångra.',
    done: '{{systemName}} har raderats',
  },
  transfer: {
    title: 'Överlåt systemet',
    subtitle: 'Välj medlemmen som tar över.',
    emptyTitle: 'Inga andra medlemmar än',
    emptyMessage: 'Bjud först in den nya ägaren. När personen har tackat ja kan du välja hen här.',
    question: 'Göra {{name}} till ägare?',
    message: 'Du blir administratör. Bara den nya ägaren kan lämna tillbaka systemet.',
    done: '{{name}} är nu ägare',
  },
  replacePanel: {
    title: 'Byt centralenhet',
    noPanel: 'Ingen centralenhet är ansluten',
    subtitle: 'Starta den nya centralenheten och vänta tills den är ansluten.',
    message:
      'Enheter, medlemmar, kontakter och historik finns kvar. Systemet larmas av och den gamla centralenheten slutar bevaka det.',
    submit: 'Använd centralenheten',
    done: 'Centralenheten är bytt. Kontrollera den med ett sensortest.',
  },
};
