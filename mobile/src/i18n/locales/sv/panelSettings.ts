import type { Translation } from '@vakta/core';
import type { panelSettings as source } from '../en/panelSettings';

export const panelSettings: Translation<typeof source> = {
  title: 'Centralenhet',
  refused: 'Bara ägaren och administratörer kan ändra de här inställningarna',
  delaysAndSiren: 'Tider och siren',
  disarmFirst: 'Larma av för att ändra tiderna eller sirenen.',
  seconds: 'sekunder',
  hints: {
    entryDelaySec: 'Tid att larma av när en dörr har öppnats ({{min}}–\u2060{{max}}).',
    exitDelaySec: 'Tid att gå ut när du har valt Borta ({{min}}–\u2060{{max}}).',
    sirenSec: 'Hur länge sirenen ljuder vid larm ({{min}}–\u2060{{max}}).',
    language: 'För sms och samtal till larmkontakter.',
  },
  site: 'Om systemet',
  saveSite: 'Uppdatera uppgifterna',
  contacts: {
    title: 'Larmkontakter',
    explanation:
      'Vid larm får kontakterna sms och sedan ett samtal, i den här ordningen. De behöver inte appen.',
    add: 'Lägg till kontakt',
    edit: 'Larmkontakt',
    label: 'Person eller företag',
    order: 'Ordning',
    orderHint: 'Nummer 1 kontaktas först.',
    channelHints: {
      sms: 'Berättar vad som hänt, var och när',
      voice: 'Läser upp larmet',
    },
    noChannel: 'Slå på sms, samtal eller båda',
    listFull: 'Det finns redan {{max}} kontakter. Ta bort en först.',
    test: 'Skicka ett test',
    testQuestion: 'Skicka ett test till {{label}}?',
    testMessage:
      '{{phone}} kontaktas på samma sätt som vid larm. Det framgår att det bara är ett test.',
    testQueued: 'Testet är på väg. Fråga {{label}} om det kommer fram.',
    remove: 'Ta bort kontakt',
    removeQuestion: 'Ta bort {{label}}?',
    removeMessage: 'Numret får inga sms eller samtal vid kommande larm.',
  },
  setup: {
    title: 'Kom igång',
    hide: 'Dölj',
    sensor: {
      title: 'Lägg till en sensor',
      hint: 'Utan sensor bevakas ingenting',
    },
    notifications: {
      title: 'Slå på notiser',
      hint: 'Så att larm når den här telefonen',
    },
    contact: {
      title: 'Lägg till en larmkontakt',
      hint: 'Någon som får sms och samtal',
    },
  },
};
