import type { Translation } from '@vakta/core';
import type { history as source } from '../en/history';

export const history: Translation<typeof source> = {
  title: 'Larm och historik',
  filterLabel: 'Visa',
  filters: {
    all: 'Alla',
    alarm: 'Larm',
    emergency: 'Nödlarm',
    arming: 'Larmläge',
    fault: 'Fel',
    setting: 'Inställningar',
    member: 'Medlemmar',
  },
  emptyTitle: 'Inget här än',
  emptyMessages: {
    all: 'Här visas allt som händer i systemet.',
    alarm: 'Ingen sensor har utlöst något larm.',
    emergency: 'Ingen har använt nödknappen.',
    arming: 'När någon larmar på eller av ser du här vem och när.',
    fault: 'Här visas låg batterinivå, strömavbrott och förlorad kontakt.',
    setting: 'Här visas ändringar av inställningar och enheter, och vem som gjorde dem.',
    member: 'Här visas inbjudningar och ändrad åtkomst.',
  },
  incomplete: 'Listan kan vara ofullständig',
  acknowledged: 'Kvitterat',
  unacknowledged: 'Inte kvitterat',
  openCamera: 'Öppna kamera',
};
