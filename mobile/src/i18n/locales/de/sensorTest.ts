import type { Translation } from '@vakta/core';
import type { sensorTest as source } from '../en/sensorTest';

export const sensorTest: Translation<typeof source> = {
  title: 'Sensortest',
  subtitle: 'Prüfe, ob jeder Sensor die Zentrale erreicht',
  empty: 'Noch keine Sensoren zum Testen',
  disarmRequired: 'Schalte sie unscharf, um einen Test zu starten.',
  walkTitle: 'Geh durch alle Räume',
  walkMessage:
    'Öffne jede Tür und geh an jedem Bewegungsmelder vorbei. Sie werden abgehakt, sobald sie antworten.',
  durationTitle: 'Du hast {{minutes}} Minuten',
  durationMessage: 'Danach endet der Test von selbst. Das Ergebnis steht im Verlauf.',
  liveTitle: 'Rauch-, Wasser-, Panik- und 24-Stunden-Zonen bleiben aktiv',
  liveMessage: 'Wähle einen Melder zuerst in der Liste aus, um ihn ohne Alarmierung zu testen.',
  start: 'Test starten',
  finish: 'Test beenden',
  endsAt: 'Der Test endet um {{time}} Uhr von selbst.',
  walkSection: 'Türen und Bewegung',
  detectorSection: 'Immer aktiv',
  waiting: 'Wartet',
  responded: 'Hat geantwortet',
  liveAgain: 'Wieder aktiv',
  testDetector: 'Testen',
  triggerNow: 'Löse ihn jetzt einmal aus. Niemand wird alarmiert.',
  result: 'Letztes Ergebnis',
  respondedCount_one: '{{count}} Sensor hat geantwortet',
  respondedCount_other: '{{count}} Sensoren haben geantwortet',
  missingCount_one: '{{count}} Sensor hat nicht geantwortet',
  missingCount_other: '{{count}} Sensoren haben nicht geantwortet',
};
