import type { Translation } from '@vakta/core';
import type { dashboard as source } from '../en/dashboard';

export const dashboard: Translation<typeof source> = {
  switchSystem: '{{name}}, Anlage wechseln',
  armControl: 'Alarmmodus',
  states: {
    disarmed: 'Unscharf',
    home: 'Scharf (Zuhause)',
    away: 'Scharf (Abwesend)',
    arming: 'Wird scharf geschaltet',
    alarm: 'Alarm',
  },
  waitingForPanel: 'Warten auf die Zentrale…',
  unconfirmed: 'Zuletzt gemeldet',
  changedBy: 'von {{name}}',
  openSensors_one: '{{count}} Sensor offen',
  openSensors_other: '{{count}} Sensoren offen',
  bypassedSensors_one: '{{count}} Sensor überbrückt',
  bypassedSensors_other: '{{count}} Sensoren überbrückt',
  armedWithWarnings: 'Scharfschaltung bestätigt. Bitte prüfen: {{names}}',
  doorOpened: '{{name}} geöffnet',
  delays: {
    exit_one: 'Noch {{count}} Sekunde, um hinauszugehen und die Tür zu schließen',
    exit_other: 'Noch {{count}} Sekunden, um hinauszugehen und die Tür zu schließen',
    entry_one: 'Jetzt unscharf schalten, sonst Alarm in {{count}} Sekunde',
    entry_other: 'Jetzt unscharf schalten, sonst Alarm in {{count}} Sekunden',
    entryForViewer_one: 'Alarm in {{count}} Sekunde, wenn niemand unscharf schaltet',
    entryForViewer_other: 'Alarm in {{count}} Sekunden, wenn niemand unscharf schaltet',
  },
  faults: {
    title_one: '{{count}} Sensor ist nicht bereit',
    title_other: '{{count}} Sensoren sind nicht bereit',
    message_one:
      'Wenn du ihn überbrückst, löst er bis zum nächsten Scharfschalten keinen Alarm aus.',
    message_other:
      'Wenn du sie überbrückst, lösen sie bis zum nächsten Scharfschalten keinen Alarm aus.',
    changed: 'Ein weiterer Sensor ist nicht bereit. Prüfe die Liste erneut.',
    warnings: 'Auch prüfen · nie überbrückt',
    bypass: 'Überbrücken und scharf schalten',
    reasons: {
      open: 'Offen',
      triggered: 'Ausgelöst',
      offline: 'Offline',
      tampered: 'Sabotage',
    },
    ready_one: 'Der Sensor ist jetzt bereit',
    ready_other: 'Die Sensoren sind jetzt bereit',
    arm: 'Scharf schalten',
  },
  endedIncidents: 'Beendet, nicht bestätigt',
  recentActivity: 'Letzte Ereignisse',
  seeAll: 'Alle anzeigen',
  noEvents: 'Noch ist nichts passiert',
  noEventsHint: 'Scharfschaltungen, Alarme und Änderungen erscheinen hier.',
  endAlarmHint:
    'Unscharfschalten beendet diese Art von Alarm nicht. Tippe auf den Alarm, um zu reagieren oder ihn zu beenden.',
};
