export const panelSettings = {
  title: 'Panel settings',
  refused: 'Only the owner and admins can change these settings',
  delaysAndSiren: 'Delays and siren',
  disarmFirst: 'Disarm it to change the delays or the siren.',
  seconds: 'seconds',
  hints: {
    entryDelaySec: 'Time to disarm after a door opens ({{min}}–\u2060{{max}}).',
    exitDelaySec: 'Time to leave after Away arm ({{min}}–\u2060{{max}}).',
    sirenSec: 'How long the siren sounds in an alarm ({{min}}–\u2060{{max}}).',
    language: 'For SMS and calls to alarm contacts.',
  },
  site: 'About this system',
  saveSite: 'Update details',
  contacts: {
    title: 'Alarm contacts',
    explanation:
      'In an alarm, contacts get an SMS and then a call, in this order. They do not need the app.',
    add: 'Add contact',
    edit: 'Alarm contact',
    label: 'Person or company',
    order: 'Order',
    orderHint: 'Number 1 is contacted first.',
    channelHints: {
      sms: 'Says what, where and when',
      voice: 'Reads the alarm aloud',
    },
    noChannel: 'Turn on SMS, Call or both',
    listFull: 'There are already {{max}} contacts. Remove one first.',
    test: 'Send a test',
    testQuestion: 'Send a test to {{label}}?',
    testMessage:
      '{{phone}} is contacted the same way as in an alarm. The message says that it is only a test.',
    testQueued: 'The test is on its way. Ask {{label}} if it arrives.',
    remove: 'Remove contact',
    removeQuestion: 'Remove {{label}}?',
    removeMessage: 'This number gets no SMS or call for future alarms.',
  },
  setup: {
    title: 'Finish setting up',
    hide: 'Hide',
    sensor: {
      title: 'Add a sensor',
      hint: 'Without one, nothing is being watched',
    },
    notifications: {
      title: 'Turn on notifications',
      hint: 'So that alarms reach this phone',
    },
    contact: {
      title: 'Add an alarm contact',
      hint: 'Someone who gets an SMS and a call',
    },
  },
} as const;
