import type { Translation } from '@vakta/core';
import type { reminders as source } from '../en/reminders';

export const reminders: Translation<typeof source> = {
  title: 'Erinnerungen',
  subtitle: 'Dein Standort bleibt auf diesem Handy',
  notForViewers:
    'Erinnerungen gibt es für Mitglieder, die scharf und unscharf schalten dürfen. Frage den Eigentümer, wenn du das brauchst.',
  home: {
    radius: 'Radius',
    useCurrent: 'Meinen Standort nutzen',
    unsetHint:
      'Nutze deinen Standort oder verschiebe die Karte, bis die Markierung auf dem Gebäude liegt.',
    sharedHint: 'Ort und Radius gelten für alle Mitglieder.',
    readOnlyHint: 'Ort und Radius legt der Eigentümer oder ein Admin fest.',
    positionFailed:
      'Dein Standort wurde nicht gefunden. Versuche es am Fenster erneut oder verschiebe die Karte.',
    positionBlocked:
      'Vakta kann deinen genauen Standort nicht abrufen. Erlaube es in den Handy-Einstellungen oder verschiebe die Karte.',
  },
  leave: {
    title: 'Wenn ich gehe',
    subtitle: 'Ans Scharfschalten erinnern',
    notificationTitle: '{{name}} scharf schalten?',
    body: 'Du bist gegangen und die Anlage ist unscharf.',
    lastKnownBody:
      'Du bist gegangen. Vakta konnte die Anlage nicht prüfen; zuletzt war sie unscharf.',
    action: 'Zum Scharfschalten',
  },
  return: {
    title: 'Wenn ich zurückkomme',
    subtitle: 'Ans Unscharfschalten erinnern',
    notificationTitle: '{{name}} unscharf schalten?',
    body: 'Die Anlage ist scharf. Schalte sie unscharf, bevor du hineingehst.',
    lastKnownBody:
      'Vakta konnte die Anlage nicht prüfen; zuletzt war sie scharf. Schalte sie unscharf, bevor du hineingehst.',
    action: 'Zum Unscharfschalten',
  },
  status: {
    ready: 'Erinnerungen sind bereit',
    readyDetail: 'Standort: immer, genau · Mitteilungen an',
    off: 'Erinnerungen sind aus',
    offDetail:
      'Schalte oben eine ein. Vakta schaltet nie anhand deines Standorts scharf oder unscharf.',
    allow: 'Erlauben',
  },
  blockers: {
    homeLocation: 'Für diese Anlage ist noch kein Ort gespeichert.',
    locationServices: 'Die Ortungsdienste sind auf diesem Handy ausgeschaltet.',
    alwaysPermission:
      'Der Standortzugriff muss auf „Immer“ stehen, damit Erinnerungen bei geschlossener App funktionieren.',
    preciseLocation: 'Der genaue Standort ist für Vakta ausgeschaltet.',
    notifications: 'Vakta darf keine Mitteilungen senden.',
    regionLimit:
      'Dieses Handy kann {{max}} Orte überwachen. Schalte die Erinnerungen einer anderen Anlage aus.',
    registration: 'Das Handy konnte den Ort nicht überwachen. Prüfe die Standorteinstellungen.',
  },
  prompts: {
    position: {
      title: 'Standort verwenden?',
      message:
        'Vakta liest deinen Standort einmal, um die Markierung zu setzen. Geteilt wird er erst, wenn du speicherst.',
    },
    foreground: {
      title: 'Standort erlauben',
      message:
        'Dein Handy meldet Vakta, wenn du den Kreis überquerst. Deine Wege werden an niemanden gesendet.',
    },
    always: {
      title: 'Standort immer erlauben',
      message:
        'Erinnerungen müssen auch mit dem Handy in der Tasche funktionieren. Wähle als Nächstes „Immer“.',
    },
    notifications: {
      title: 'Mitteilungen erlauben',
      message: 'Eine Erinnerung erscheint als Mitteilung auf diesem Handy.',
    },
  },
  map: {
    label: 'Karte mit Markierung und einem Kreis mit {{radius}} Radius',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    noPosition: 'Noch kein Ort gewählt.',
    nearestTown: '{{distance}} von {{name}}.',
    noStreets: 'Hier gibt es keine Straßenkarte. Ein Feld misst {{distance}}.',
    loadFailed: 'Die Karte konnte nicht geöffnet werden.',
  },
};
