import type { Translation } from '@vakta/core';
import type { health as source } from '../en/health';

export const health: Translation<typeof source> = {
  metrics: {
    battery: {
      label: 'Batteri',
      title: 'Batteri',
      warning: 'Lågt',
      normalAdvice:
        'Centralenhetens batteri håller larmet igång vid strömavbrott. Du får en notis om något batteri går under {{limit}}.',
      warningAdvice:
        'Centralenheten klarar kanske inte ett strömavbrott. Kontrollera att sladden sitter i och byt batteriet om det inte har laddats inom ett dygn.',
      deviceAdvice: 'Byt batteri i: {{names}}.',
    },
    signal: {
      label: 'Signal',
      title: 'Signalstyrka',
      warning: 'Svag',
      normalAdvice: 'Centralenhetens anslutning är bra. En signal på {{limit}} eller mer räcker.',
      warningAdvice:
        'Svag signal kan fördröja larm. Flytta centralenheten högre upp, bort från metall och tjocka väggar.',
      deviceAdvice: 'Flytta närmare centralenheten (en kamera närmare routern): {{names}}.',
    },
    temperature: {
      label: 'Inne',
      title: 'Temperatur inne',
      warning: 'Frostrisk',
      normalAdvice: 'Ingen frostrisk. Du får en notis om ett värde går under {{limit}}.',
      warningAdvice: 'Rören kan frysa. Kontrollera värmen och att dörrar och fönster är stängda.',
      deviceAdvice: 'Rören kan frysa. Kontrollera värmen vid: {{names}}.',
    },
    mains: {
      label: 'Elnät',
      title: 'Elnät',
      warning: 'Elnät',
      normalAdvice:
        'Centralenheten har ström. Vid strömavbrott går den över till batteriet och meddelar dig.',
      warningAdvice: 'Centralenheten går på batteri. Kontrollera sladden och säkringarna.',
    },
  },
  unknownAdvice:
    'Centralenheten har inte rapporterat det här värdet. Vissa modeller mäter det inte.',
  lastKnownAdvice: 'Värdena kan ha ändrats. De uppdateras när anslutningen är tillbaka.',
  mainsOn: 'På',
  mainsOff: 'Avbrott',
  spokenSignal: '{{level}} av {{max}} staplar',
  unknown: 'Inget värde',
  devices: 'Enheter, lägst först',
  chart: {
    period: 'Period',
    ranges: {
      '24h': '24 timmar',
      '7d': '7 dagar',
      '30d': '30 dagar',
    },
    label: 'Diagram för {{range}}: {{summary}}',
    extremes: 'Lägst {{min}}, högst {{max}}',
    noPowerCuts: 'Inget strömavbrott registrerat',
    lastPowerCut: 'Senaste strömavbrott omkring {{time}}',
    threshold: 'Varning under {{limit}}',
    siteTime: 'Lokal tid i {{city}}',
    empty: 'Inga värden under perioden. Diagrammet fylls på när centralenheten rapporterar.',
  },
  attention: {
    title_one: '{{count}} sak behöver ses över',
    title_other: '{{count}} saker behöver ses över',
    weakSignal: 'Svag signal',
  },
};
