import type { Translation } from '@vakta/core';
import type { panelSettings as source } from '../en/panelSettings';

export const panelSettings: Translation<typeof source> = {
  title: 'Zentrale',
  refused: 'Nur Eigentümer und Admins können diese Einstellungen ändern',
  delaysAndSiren: 'Verzögerungen und Sirene',
  disarmFirst: 'Schalte sie unscharf, um Verzögerungen oder Sirene zu ändern.',
  seconds: 'Sekunden',
  hints: {
    entryDelaySec:
      'Zeit zum Unscharfschalten, nachdem eine Tür geöffnet wurde ({{min}}–\u2060{{max}}).',
    exitDelaySec: 'Zeit zum Verlassen im Modus Abwesend ({{min}}–\u2060{{max}}).',
    sirenSec: 'Wie lange die Sirene bei Alarm ertönt ({{min}}–\u2060{{max}}).',
    language: 'Für SMS und Anrufe an Alarmkontakte.',
  },
  site: 'Über diese Anlage',
  saveSite: 'Angaben aktualisieren',
  contacts: {
    title: 'Alarmkontakte',
    explanation:
      'Bei Alarm erhalten die Kontakte in dieser Reihenfolge eine SMS und dann einen Anruf. Sie brauchen die App nicht.',
    add: 'Kontakt hinzufügen',
    edit: 'Alarmkontakt',
    label: 'Person oder Firma',
    order: 'Reihenfolge',
    orderHint: 'Nummer 1 wird zuerst kontaktiert.',
    channelHints: {
      sms: 'Nennt, was wo und wann passiert ist',
      voice: 'Liest den Alarm vor',
    },
    noChannel: 'Schalte SMS, Anruf oder beides ein',
    listFull: 'Es gibt bereits {{max}} Kontakte. Entferne zuerst einen.',
    test: 'Test senden',
    testQuestion: 'Test an {{label}} senden?',
    testMessage:
      '{{phone}} wird wie bei einem Alarm kontaktiert. Die Nachricht sagt, dass es nur ein Test ist.',
    testQueued: 'Der Test ist unterwegs. Frage {{label}}, ob er ankommt.',
    remove: 'Kontakt entfernen',
    removeQuestion: '{{label}} entfernen?',
    removeMessage: 'Diese Nummer erhält bei künftigen Alarmen weder SMS noch Anruf.',
  },
  setup: {
    title: 'Einrichtung abschließen',
    hide: 'Ausblenden',
    sensor: {
      title: 'Sensor hinzufügen',
      hint: 'Ohne Sensor wird nichts überwacht',
    },
    notifications: {
      title: 'Mitteilungen einschalten',
      hint: 'Damit Alarme dieses Handy erreichen',
    },
    contact: {
      title: 'Alarmkontakt hinzufügen',
      hint: 'Jemand, der SMS und Anruf erhält',
    },
  },
};
