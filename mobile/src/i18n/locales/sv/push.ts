import type { Translation } from '@vakta/core';
import type { push as source } from '../en/push';

export const push: Translation<typeof source> = {
  channels: {
    alarm: 'Larm och nödlarm',
    warning: 'Varningar och påminnelser',
    activity: 'Händelser',
  },
  switchTitle: 'Pushnotiser',
  switchSubtitle: 'Larm och händelser på den här telefonen',
  permission: {
    title: 'Få larm på den här telefonen',
    message:
      'Vakta använder notiser för att meddela dig om inbrott, brand, läcka eller nödlarm, även när appen är stängd. Telefonen ber dig nu att tillåta dem.',
  },
  notices: {
    off: {
      title: 'Notiser är avstängda',
      message: 'Den här telefonen meddelar dig inte vid larm eller nödlarm.',
      action: 'Slå på',
    },
    needs_permission: {
      title: 'Larm når inte den här telefonen än',
      message: 'Vakta behöver din tillåtelse för att skicka notiser.',
      action: 'Tillåt notiser',
    },
    blocked: {
      title: 'Notiser är blockerade',
      message: 'Du missar larm tills du tillåter Vaktas notiser i telefonens inställningar.',
      action: 'Öppna Inställningar',
    },
    failed: {
      title: 'Det gick inte att ställa in notiser',
      message: 'Larm kanske inte når den här telefonen när appen är stängd. Allt annat fungerar.',
      action: 'Försök igen',
    },
  },
};
