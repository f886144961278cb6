import type { Translation } from '@vakta/core';
import type { emergency as source } from '../en/emergency';

export const emergency: Translation<typeof source> = {
  button: {
    hold: 'Håll 3 s',
    keepHolding: 'Håll kvar',
    holdHint: 'Inget skickades. Håll knappen intryckt i 3 sekunder.',
  },
  live: {
    buttonLabel: 'SOS, skicka nödlarm',
    confirmTitle: 'Skicka nödlarm?',
    confirmMessage:
      'Vakta meddelar alla medlemmar och larmkontakter att du behöver hjälp, men ringer inte nödnumret.',
    confirm: 'Skicka nödlarm',
  },
  sending: {
    title: 'Skickar…',
    message: 'Kontaktar Vakta för att larma dina medlemmar och larmkontakter.',
  },
  notSent: {
    title: 'Inte skickat',
    message: 'Vakta har inte bekräftat ditt nödlarm. Ring nu om du är i fara.',
  },
  retrying: 'Försöker igen så länge den här vyn är öppen',
  paused: 'Vakta slutade försöka när du lämnade den här vyn.',
  sendNow: 'Skicka nu',
  stopTrying: 'Sluta försöka',
  call: 'Ring {{number}}',
  callNotStarted: 'Samtalet startade inte. Ring {{number}} från valfri telefon.',
  position: {
    share: 'Dela min position',
    update: 'Uppdatera min position',
    settingSection: 'Vid ett riktigt nödlarm',
    settingHint: 'Medlemmarna ser var du är tills nödlarmet avslutas.',
    permissionTitle: 'Hjälp andra att hitta dig',
    prompt:
      'Medlemmarna ser din position bara under ditt nödlarm. Den raderas när nödlarmet avslutas. Telefonen ber nu om platsåtkomst.',
    settings:
      'Platsåtkomst är blockerad för Vakta. Fortsätt till telefonens inställningar, tillåt den och försök igen.',
    denied: 'Din position delas inte utan platsåtkomst.',
    failed: 'Din position delades inte. Kontrollera platstjänster och anslutning.',
  },
  practice: {
    title: 'Öva',
    subtitle: 'Lär dig hur det går till innan det blir allvar',
    badge: 'Bara övning: ingen larmas',
    instruction: 'Håll knappen tills ringen är full. Släpper du tidigare avbryts det.',
    buttonLabel: 'SOS, övning',
    confirmTitle: 'Öva på nödlarm?',
    confirmMessage: 'Den riktiga knappen ber dig bekräfta på samma sätt. Inget skickas nu.',
    confirm: 'Slutför övningen',
    completedTitle: 'Mer än så behövs inte',
    completedMessage:
      'Ingen larmades. Håller du in knappen på Översikt larmas alla medlemmar och larmkontakter.',
  },
  testAlarm: {
    title: 'Testlarm',
    explanation:
      'Kontrollera att ett larm skulle väcka dig. Bara du får det, och det är märkt som test.',
    send: 'Skicka ett testlarm till mig',
    sentTitle: 'Testlarmet är på väg',
    sentMessage: 'Hör du inget? Kontrollera telefonens volym och Stör ej.',
  },
};
