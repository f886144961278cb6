import type { Translation } from '@vakta/core';
import type { systems as source } from '../en/systems';

export const systems: Translation<typeof source> = {
  accessEnded: 'Du har inte längre åtkomst till det här systemet.',
  retrying: 'Kontrollera uppkopplingen. Vakta fortsätter att försöka.',
  list: {
    title: 'Dina system',
    add: 'Lägg till ett system',
    emptyTitle: 'Inga system än',
    emptyMessage: 'Koppla in din Vakta-centralenhet och ha dess etikett till hands.',
    addFirst: 'Lägg till ditt första system',
    entryDelay: 'Inpasseringstid pågår',
    openAlarms_one: '{{count}} okvitterat larm',
    openAlarms_other: '{{count}} okvitterade larm',
    accessUntil: 'Din åtkomst upphör {{time}}',
  },
  addPanel: {
    title: 'Lägg till centralenhet',
    subtitle: 'Centralenheten måste vara påslagen och uppkopplad.',
    name: 'Systemets namn',
    nameHint:
      'Namnet finns med i varje notis, sms och samtal, så välj ett som visar vart man ska åka.',
    submit: 'Lägg till system',
  },
  serial: {
    label: 'Centralenhetens serienummer',
    hint: 'Står på centralenhetens etikett.',
    scan: 'Skanna etiketten',
    scanInstruction: 'Rikta kameran mot QR-koden på centralenhetens etikett.',
    wrongCode: 'Det är inte koden för en Vakta-centralenhet.',
    permissionTitle: 'Använda kameran?',
    permissionMessage: 'Vakta använder kameran bara för att läsa koden på centralenhetens etikett.',
    permissionDenied:
      'Vakta får inte använda kameran. Tillåt det i telefonens inställningar eller skriv in serienumret.',
  },
  timeZone: {
    search: 'Sök efter en stad',
    searchHint: 'En stor stad i samma tidszon, med sitt engelska namn.',
    noMatch: 'Ingen tidszon matchar. Prova med huvudstaden.',
  },
  settings: {
    systemSection: 'System',
    personalSection: 'Du',
    PanelSettings: {
      title: 'Centralenhet',
      subtitle: 'Tider, siren och larmkontakter',
    },
    Members: {
      title: 'Medlemmar',
      subtitle: 'Bjud in personer och välj deras roller',
    },
    Schedules: {
      title: 'Scheman',
      subtitle: 'Larma på automatiskt vid valda tider',
    },
    SensorTest: {
      title: 'Sensortest',
      subtitle: 'Kontrollera att alla sensorer svarar',
    },
    Reminders: {
      title: 'Påminnelser',
      subtitle: 'När du går och när du kommer tillbaka',
    },
    Practice: {
      title: 'Öva',
      subtitle: 'Prova ett larm utan att någon larmas',
    },
    Profile: {
      title: 'Profil',
      subtitle: 'Konto, språk och notiser',
    },
  },
};
