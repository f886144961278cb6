import type { Translation } from '@vakta/core';
import type { cameras as source } from '../en/cameras';

export const cameras: Translation<typeof source> = {
  title: 'Kameror',
  open: 'Öppna {{name}}',
  statusUnknown: 'Okänd status',
  view: {
    live: 'Live',
    videoLabel: 'Livebild från {{name}}',
    connecting: 'Ansluter…',
    interrupted: 'Ingen bild från kameran. Försöker igen…',
    reconnect: 'Anslut igen',
    unmute: 'Slå på ljudet',
    mute: 'Stäng av ljudet',
    removedTitle: 'Kameran har tagits bort',
    removedMessage: 'Ägaren eller en administratör kan lägga till den igen under Enheter.',
  },
  add: {
    title: 'Lägg till kamera',
    introduction: 'Koppla in kameran och sätt den i installationsläge.',
    name: 'Kamerans namn',
    ssid: 'Wifi-namn',
    ssidHint: 'Stora bokstäver och mellanslag spelar roll.',
    password: 'Wifi-lösenord',
    passwordHint: 'Bara kameran får det. Lämna tomt för ett öppet nätverk.',
    surroundingSpace:
      'Texten börjar eller slutar med ett mellanslag. Ta bort det om det inte ska vara där.',
    showCode: 'Visa installationskod',
    codeLabel: 'Installationskod för kameran',
    scanTitle: 'Visa koden för kameran',
    scanMessage: 'Håll telefonen ungefär 20 cm från linsen, med hög ljusstyrka på skärmen.',
    waiting: 'Väntar på kameran…',
    editWifi: 'Ändra wifi-uppgifter',
    timeoutTitle: 'Kameran anslöt inte',
    timeoutMessage:
      'Kontrollera wifi-namnet och lösenordet och flytta kameran närmare routern. Om den hör till ett annat system tar du först bort den där.',
    successTitle: '{{name}} är ansluten',
    successMessage: 'Alla medlemmar kan nu se livebilden, även direkt från ett larm.',
    watch: 'Se livebild',
  },
};
