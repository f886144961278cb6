import type { Translation } from '@vakta/core';
import type { reminders as source } from '../en/reminders';

export const reminders: Translation<typeof source> = {
  title: 'Påminnelser',
  subtitle: 'Din position stannar i telefonen',
  notForViewers:
    'Påminnelser är till för medlemmar som kan larma på och av. Fråga ägaren om du behöver det.',
  home: {
    radius: 'Radie',
    useCurrent: 'Använd min position',
    unsetHint: 'Använd din position eller dra kartan tills nålen står på byggnaden.',
    sharedHint: 'Platsen och radien gäller för alla medlemmar.',
    readOnlyHint: 'Ägaren eller en administratör anger plats och radie.',
    positionFailed: 'Din position hittades inte. Försök igen nära ett fönster eller dra kartan.',
    positionBlocked:
      'Vakta kommer inte åt din exakta plats. Tillåt det i telefonens inställningar eller dra kartan.',
  },
  leave: {
    title: 'När jag går',
    subtitle: 'Påminn mig att larma på',
    notificationTitle: 'Larma på {{name}}?',
    body: 'Du har gått och systemet är avlarmat.',
    lastKnownBody:
      'Du har gått. Vakta kunde inte kontrollera systemet. Senast kända läge är avlarmat.',
    action: 'Öppna för att larma på',
  },
  return: {
    title: 'När jag kommer tillbaka',
    subtitle: 'Påminn mig att larma av',
    notificationTitle: 'Larma av {{name}}?',
    body: 'Systemet är larmat. Larma av innan du går in.',
    lastKnownBody:
      'Vakta kunde inte kontrollera systemet. Senast kända läge är larmat. Larma av innan du går in.',
    action: 'Öppna för att larma av',
  },
  status: {
    ready: 'Påminnelserna är redo',
    readyDetail: 'Plats: alltid, exakt · Notiser på',
    off: 'Påminnelserna är av',
    offDetail: 'Slå på en här ovanför. Vakta larmar aldrig på eller av utifrån din plats.',
    allow: 'Tillåt',
  },
  blockers: {
    homeLocation: 'Ingen plats är sparad för systemet än.',
    locationServices: 'Platstjänster är avstängda i telefonen.',
    alwaysPermission:
      'Platsåtkomst måste vara ”Alltid” för att påminnelser ska fungera när appen är stängd.',
    preciseLocation: 'Exakt plats är avstängt för Vakta.',
    notifications: 'Vakta får inte visa notiser.',
    regionLimit: 'Telefonen kan bevaka {{max}} platser. Stäng av påminnelser för ett annat system.',
    registration: 'Telefonen kunde inte börja bevaka platsen. Kontrollera platsinställningarna.',
  },
  prompts: {
    position: {
      title: 'Använda din position?',
      message:
        'Vakta läser din position en gång för att flytta nålen. Inget delas förrän du sparar.',
    },
    foreground: {
      title: 'Tillåt platsåtkomst',
      message:
        'Telefonen meddelar Vakta när du passerar cirkeln. Hur du rör dig skickas aldrig till någon.',
    },
    always: {
      title: 'Tillåt plats hela tiden',
      message:
        'Påminnelser måste fungera med telefonen i fickan. Välj ”Tillåt alltid” i nästa steg.',
    },
    notifications: {
      title: 'Tillåt notiser',
      message: 'En påminnelse kommer som en notis i telefonen.',
    },
  },
  map: {
    label: 'Karta med en nål och en cirkel med radien {{radius}}',
    zoomIn: 'Zooma in',
    zoomOut: 'Zooma ut',
    noPosition: 'Ingen plats är vald än.',
    nearestTown: '{{distance}} från {{name}}.',
    noStreets: 'Gatukarta saknas här. Varje ruta är {{distance}}.',
    loadFailed: 'Det gick inte att öppna kartan.',
  },
};
