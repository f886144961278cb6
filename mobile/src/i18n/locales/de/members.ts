import type { Translation } from '@vakta/core';
import type { members as source } from '../en/members';

export const members: Translation<typeof source> = {
  title: 'Mitglieder',
  you: 'Du',
  invited: 'Antwort steht aus',
  invitation: 'Einladung',
  restricted: 'Nur Eigentümer und Admins sehen die Mitglieder',
  notFound: 'Diese Person ist kein Mitglied mehr',
  role: 'Rolle',
  roleUntil: '{{role}} · bis {{date}}',
  roleGuide: 'Was die Rollen dürfen',
  roleDescriptions: {
    owner: 'Darf alles, auch die Anlage übertragen oder löschen.',
    admin:
      'Darf scharf und unscharf schalten sowie Geräte, Einstellungen und Mitglieder verwalten.',
    arm: 'Darf scharf und unscharf schalten und Hilferufe senden. Erhält Alarme und sieht Kameras.',
    viewer: 'Erhält Alarme und sieht Status und Kameras. Kann nichts ändern.',
  },
  endDate: {
    title: 'Enddatum',
    subtitle: 'Für Gäste oder hilfsbereite Nachbarn',
    day: 'Tag',
    month: 'Monat',
    summary: 'Der Zugriff endet am {{date}} um {{time}} Uhr.',
  },
  invite: {
    title: 'Jemanden einladen',
    address: 'E-Mail oder Telefonnummer',
    hint: 'Die Person erhält eine Nachricht und hat {{dayCount}} Tage Zeit. Ein Konto braucht sie noch nicht.',
    submit: 'Einladung senden',
    done: 'Die Einladung ist unterwegs',
  },
  remove: {
    active: {
      action: 'Mitglied entfernen',
      question: 'Mitglied entfernen?',
      message:
        '{{name}} verliert sofort den Zugriff und erhält keine Alarme mehr. Hat die Person eine Fernbedienung, entferne sie unter „Geräte“.',
      done: 'Mitglied entfernt',
    },
    invited: {
      action: 'Einladung zurückziehen',
      question: 'Einladung zurückziehen?',
      message: '{{name}} kann sie dann nicht mehr annehmen.',
      done: 'Einladung zurückgezogen',
    },
  },
  invitations: {
    from: 'Einladung von {{name}}',
    until: 'Bis {{date}}',
    accept: {
      action: 'Annehmen',
      done: 'Du bist {{systemName}} beigetreten',
    },
    decline: {
      action: 'Ablehnen',
      done: 'Du hast die Einladung zu {{systemName}} abgelehnt',
    },
    verifyPrompt: 'Eingeladen? E-Mail oder Nummer bestätigen',
  },
  ownership: 'Eigentum',
  yourAccess: 'Dein Zugriff',
  leaveSystem: {
    action: 'Anlage verlassen',
    question: '{{systemName}} verlassen?',
    message:
      'Du erhältst ihre Alarme nicht mehr und brauchst eine neue Einladung, um zurückzukehren.',
    done: 'Du hast {{systemName}} verlassen',
  },
  deleteSystem: {
    action: 'Anlage löschen',
    question: '{{systemName}} löschen?',
    message:
      'Die Zentrale wird unscharf und vergisst ihre Sensoren, sodass bei Einbruch, Feuer oder Wasser niemand alarmiert wird. Alle Mitglieder, Kameras und Kontakte werden entfernt. Das lässt sich nicht rückgängig machen.',
    done: '{{systemName}} wurde gelöscht',
  },
  transfer: {
    title: 'Anlage übertragen',
    subtitle: 'Wähle das Mitglied, das übernimmt.',
    emptyTitle: 'Noch keine anderen Mitglieder',
    emptyMessage:
      'Lade die Person zuerst ein. Sobald sie angenommen hat, kannst du sie hier auswählen.',
    question: 'Anlage an {{name}} übertragen?',
    message: 'Du wirst Admin. Nur der neue Eigentümer kann die Anlage zurückgeben.',
    done: 'Die Anlage gehört jetzt {{name}}',
  },
  replacePanel: {
    title: 'Zentrale ersetzen',
    noPanel: 'Keine Zentrale verbunden',
    subtitle: 'Schalte die neue Zentrale ein und warte, bis sie online ist.',
    message:
      'Geräte, Mitglieder, Kontakte und Verlauf bleiben erhalten. Die Anlage wird unscharf, und die alte Zentrale überwacht sie nicht mehr.',
    submit: 'Diese Zentrale verwenden',
    done: 'Zentrale ersetzt. Prüfe sie mit einem Sensortest.',
  },
};
