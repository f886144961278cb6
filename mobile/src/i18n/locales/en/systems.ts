export const systems = {
  accessEnded: 'You no longer have access to this system.',
  retrying: 'Check your connection. Vakta keeps trying.',
  list: {
    title: 'Your systems',
    add: 'Add a system',
    emptyTitle: 'No systems yet',
    emptyMessage: 'Plug in your Vakta panel, then add it with the serial on its label.',
    addFirst: 'Add your first system',
    entryDelay: 'Entry delay running',
    openAlarms_one: '{{count}} open alarm',
    openAlarms_other: '{{count}} open alarms',
    accessUntil: 'Your access ends {{time}}',
  },
  addPanel: {
    title: 'Add panel',
    subtitle: 'The panel must be switched on and online.',
    name: 'System name',
    nameHint:
      'Every notification, SMS and call gives this name, so choose one that tells people where to go.',
    submit: 'Add system',
  },
  serial: {
    label: 'Panel serial',
    hint: 'Printed on the panel’s label.',
    scan: 'Scan label',
    scanInstruction: 'Point the camera at the QR code on the panel’s label.',
    wrongCode: 'That is not the code of a Vakta panel.',
    permissionTitle: 'Use the camera?',
    permissionMessage: 'Vakta uses the camera only to read the code on your panel’s label.',
    permissionDenied:
      'Vakta is not allowed to use the camera. Allow it in the phone’s settings, or type the serial.',
  },
  timeZone: {
    search: 'Search for a city',
    searchHint: 'A large city in the same zone, by its English name.',
    noMatch: 'No time zone matches. Try the capital.',
  },
  settings: {
    systemSection: 'System',
    personalSection: 'You',
    PanelSettings: {
      title: 'Panel settings',
      subtitle: 'Delays, siren and alarm contacts',
    },
    Members: {
      title: 'Members',
      subtitle: 'Invite people and choose their roles',
    },
    Schedules: {
      title: 'Schedules',
      subtitle: 'Arm automatically at set times',
    },
    SensorTest: {
      title: 'Sensor test',
      subtitle: 'Check that every sensor responds',
    },
    Reminders: {
      title: 'Reminders',
      subtitle: 'When you leave and when you return',
    },
    Practice: {
      title: 'Practice',
      subtitle: 'Try an alarm without alerting anyone',
    },
    Profile: {
      title: 'Profile',
      subtitle: 'Account, language and notifications',
    },
  },
} as const;
