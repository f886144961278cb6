import type { Translation } from '@vakta/core';
import type { push as source } from '../en/push';

export const push: Translation<typeof source> = {
  channels: {
    alarm: 'Alarme und Hilferufe',
    warning: 'Warnungen und Erinnerungen',
    activity: 'Aktivität',
  },
  switchTitle: 'Push-Mitteilungen',
  switchSubtitle: 'Alarme und Aktivität auf diesem Handy',
  permission: {
    title: 'Alarme auf diesem Handy erhalten',
    message:
      'Vakta meldet dir Einbruch, Feuer, Wasser oder einen Hilferuf per Mitteilung, auch wenn die App geschlossen ist. Dein Handy fragt gleich nach der Erlaubnis.',
  },
  notices: {
    off: {
      title: 'Mitteilungen sind aus',
      message: 'Dieses Handy meldet dir keinen Alarm und keinen Hilferuf.',
      action: 'Einschalten',
    },
    needs_permission: {
      title: 'Alarme erreichen dieses Handy noch nicht',
      message: 'Vakta braucht deine Erlaubnis für Mitteilungen.',
      action: 'Mitteilungen erlauben',
    },
    blocked: {
      title: 'Mitteilungen sind blockiert',
      message:
        'Du verpasst Alarme, bis du Mitteilungen von Vakta in den Handy-Einstellungen erlaubst.',
      action: 'Einstellungen öffnen',
    },
    failed: {
      title: 'Mitteilungen konnten nicht eingerichtet werden',
      message:
        'Bei geschlossener App erreichen Alarme dieses Handy womöglich nicht. Alles andere funktioniert.',
      action: 'Erneut versuchen',
    },
  },
};
