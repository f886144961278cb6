import type { Translation } from '@vakta/core';
import type { systems as source } from '../en/systems';

export const systems: Translation<typeof source> = {
  accessEnded: 'Du hast keinen Zugriff mehr auf diese Anlage.',
  retrying: 'Prüfe deine Verbindung. Vakta versucht es weiter.',
  list: {
    title: 'Deine Anlagen',
    add: 'Anlage hinzufügen',
    emptyTitle: 'Noch keine Anlagen',
    emptyMessage: 'Schließe deine Vakta-Zentrale an und halte ihr Etikett bereit.',
    addFirst: 'Erste Anlage hinzufügen',
    entryDelay: 'Eingangsverzögerung läuft',
    openAlarms_one: '{{count}} offener Alarm',
    openAlarms_other: '{{count}} offene Alarme',
    accessUntil: 'Dein Zugriff endet am {{time}}',
  },
  addPanel: {
    title: 'Zentrale hinzufügen',
    subtitle: 'Die Zentrale muss eingeschaltet und online sein.',
    name: 'Name der Anlage',
    nameHint:
      'Jede Mitteilung, jede SMS und jeder Anruf nennt diesen Namen. Wähle einen, an dem andere den Ort erkennen.',
    submit: 'Anlage hinzufügen',
  },
  serial: {
    label: 'Seriennummer der Zentrale',
    hint: 'Steht auf dem Etikett der Zentrale.',
    scan: 'Etikett scannen',
    scanInstruction: 'Richte die Kamera auf den QR-Code auf dem Etikett der Zentrale.',
    wrongCode: 'Das ist nicht der Code einer Vakta-Zentrale.',
    permissionTitle: 'Kamera verwenden?',
    permissionMessage:
      'Vakta verwendet die Kamera nur, um den Code auf dem Etikett deiner Zentrale zu lesen.',
    permissionDenied:
      'Vakta darf die Kamera nicht verwenden. Erlaube es in den Handy-Einstellungen oder tippe die Seriennummer ein.',
  },
  timeZone: {
    search: 'Stadt suchen',
    searchHint: 'Eine große Stadt derselben Zeitzone, mit englischem Namen.',
    noMatch: 'Keine Zeitzone passt. Versuche es mit der Hauptstadt.',
  },
  settings: {
    systemSection: 'Anlage',
    personalSection: 'Du',
    PanelSettings: {
      title: 'Zentrale',
      subtitle: 'Verzögerungen, Sirene und Alarmkontakte',
    },
    Members: {
      title: 'Mitglieder',
      subtitle: 'Personen einladen und Rollen vergeben',
    },
    Schedules: {
      title: 'Zeitpläne',
      subtitle: 'Zu festen Zeiten scharf schalten',
    },
    SensorTest: {
      title: 'Sensortest',
      subtitle: 'Prüfen, ob jeder Sensor reagiert',
    },
    Reminders: {
      title: 'Erinnerungen',
      subtitle: 'Wenn du gehst und wenn du zurückkommst',
    },
    Practice: {
      title: 'Üben',
      subtitle: 'Einen Alarm testen, ohne jemanden zu alarmieren',
    },
    Profile: {
      title: 'Profil',
      subtitle: 'Konto, Sprache und Mitteilungen',
    },
  },
};
