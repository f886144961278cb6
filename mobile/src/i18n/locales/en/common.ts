export const common = {
  save: 'Save',
  saved: 'Saved',
  done: 'Done',
  remove: 'Remove',
  countOfMax: '{{current}} of {{max}}',
  justNow: 'just now',
  today: 'Today',
  yesterday: 'Yesterday',
  updated: 'Updated {{age}}',
  lastKnown: 'Last known · {{age}}',
  online: 'Online',
  offline: 'Offline',
  tabs: {
    Dashboard: 'Dashboard',
    Devices: 'Devices',
    History: 'History',
    Settings: 'Settings',
  },
  connection: {
    updating: 'Updating…',
    unreachable: 'No connection to Vakta',
    panelOffline: 'Panel is offline',
    lastSeen: 'Last seen {{time}}. Check its power and connection.',
    neverSeen: 'Check its power and connection.',
  },
  unsaved: {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'The app ran into a problem. Your alarm system does not depend on the app to keep running.',
    restart: 'Restart Vakta',
  },
} as const;
