import type { Translation } from '@vakta/core';
import type { health as source } from '../en/health';

export const health: Translation<typeof source> = {
  metrics: {
    battery: {
      label: 'Batterie',
      title: 'Batterie',
      warning: 'Schwach',
      normalAdvice:
        'Der Akku der Zentrale hält die Anlage bei Stromausfall in Betrieb. Du wirst benachrichtigt, wenn eine Batterie unter {{limit}} fällt.',
      warningAdvice:
        'Die Zentrale übersteht einen Stromausfall womöglich nicht. Prüfe den Netzstecker und tausche den Akku, wenn er nach einem Tag nicht geladen ist.',
      deviceAdvice: 'Wechsle die Batterie in: {{names}}.',
    },
    signal: {
      label: 'Signal',
      title: 'Signalstärke',
      warning: 'Schwach',
      normalAdvice: 'Die Verbindung der Zentrale ist gut. Ein Signal ab {{limit}} reicht aus.',
      warningAdvice:
        'Ein schwaches Signal kann Alarme verzögern. Stelle die Zentrale höher auf, fern von Metall und dicken Wänden.',
      deviceAdvice: 'Bringe näher an die Zentrale (Kameras näher an den Router): {{names}}.',
    },
    temperature: {
      label: 'Innen',
      title: 'Innentemperatur',
      warning: 'Frost',
      normalAdvice:
        'Keine Frostgefahr. Du wirst benachrichtigt, wenn ein Messwert unter {{limit}} fällt.',
      warningAdvice:
        'Leitungen können einfrieren. Prüfe die Heizung und ob Türen und Fenster geschlossen sind.',
      deviceAdvice: 'Leitungen können einfrieren. Prüfe die Heizung bei: {{names}}.',
    },
    mains: {
      label: 'Netz',
      title: 'Netzstrom',
      warning: 'Netz',
      normalAdvice:
        'Die Zentrale hat Netzstrom. Bei einem Stromausfall wechselt sie auf den Akku und benachrichtigt dich.',
      warningAdvice:
        'Die Zentrale läuft im Akkubetrieb. Prüfe den Netzstecker und die Sicherungen.',
    },
  },
  unknownAdvice: 'Die Zentrale hat diesen Wert nicht gemeldet. Manche Modelle messen ihn nicht.',
  lastKnownAdvice:
    'Die Werte können sich geändert haben. Sie werden aktualisiert, sobald die Verbindung wieder steht.',
  mainsOn: 'Ein',
  mainsOff: 'Ausfall',
  spokenSignal: '{{level}} von {{max}} Balken',
  unknown: 'Kein Messwert',
  devices: 'Geräte, niedrigster Wert zuerst',
  chart: {
    period: 'Zeitraum',
    ranges: {
      '24h': '24 Stunden',
      '7d': '7 Tage',
      '30d': '30 Tage',
    },
    label: 'Diagramm für {{range}}: {{summary}}',
    extremes: 'Minimum {{min}}, Maximum {{max}}',
    noPowerCuts: 'Kein Stromausfall erfasst',
    lastPowerCut: 'Letzter Stromausfall etwa {{time}}',
    threshold: 'Warnung unter {{limit}}',
    siteTime: 'Ortszeit in {{city}}',
    empty:
      'Keine Messwerte in diesem Zeitraum. Das Diagramm füllt sich, sobald die Zentrale Werte meldet.',
  },
  attention: {
    title_one: '{{count}} Störung',
    title_other: '{{count}} Störungen',
    weakSignal: 'Schwaches Signal',
  },
};
