export const push = {
  channels: {
    alarm: 'Alarms and emergencies',
    warning: 'Warnings and reminders',
    activity: 'Activity',
  },
  switchTitle: 'Push notifications',
  switchSubtitle: 'Alarms and activity on this phone',
  permission: {
    title: 'Get alarms on this phone',
    message:
      'Vakta uses notifications to tell you about a burglary, fire, leak or emergency, even when the app is closed. Your phone will now ask you to allow them.',
  },
  notices: {
    off: {
      title: 'Notifications are off',
      message: 'This phone will not tell you about an alarm or an emergency.',
      action: 'Turn on',
    },
    needs_permission: {
      title: 'Alarms cannot reach this phone yet',
      message: 'Vakta needs your permission to notify you.',
      action: 'Allow notifications',
    },
    blocked: {
      title: 'Notifications are blocked',
      message:
        'You will miss alarms until you allow Vakta’s notifications in the phone’s settings.',
      action: 'Open Settings',
    },
    failed: {
      title: 'Notifications could not be set up',
      message: 'Alarms may not reach this phone while the app is closed. Everything else works.',
      action: 'Try again',
    },
  },
} as const;
