export const reminders = {
  title: 'Reminders',
  subtitle: 'Your position stays on this phone',
  notForViewers:
    'Reminders are for members who can arm and disarm. Ask the owner if you need that.',
  home: {
    radius: 'Radius',
    useCurrent: 'Use my current location',
    unsetHint: 'Use your current location, or drag the map until the pin is on the building.',
    sharedHint: 'The location and radius apply to all members.',
    readOnlyHint: 'The owner or an admin sets the location and radius.',
    positionFailed: 'Your position could not be found. Try again near a window, or drag the map.',
    positionBlocked:
      'Vakta cannot read your precise location. Allow it in the phone’s settings, or drag the map.',
  },
  leave: {
    title: 'When I leave',
    subtitle: 'Remind me to arm',
    notificationTitle: 'Arm {{name}}?',
    body: 'You have left and the system is disarmed.',
    lastKnownBody:
      'You have left. Vakta could not check the system; its last known state is disarmed.',
    action: 'Open to arm',
  },
  return: {
    title: 'When I return',
    subtitle: 'Remind me to disarm',
    notificationTitle: 'Disarm {{name}}?',
    body: 'The system is armed. Disarm before you go in.',
    lastKnownBody:
      'Vakta could not check the system; its last known state is armed. Disarm before you go in.',
    action: 'Open to disarm',
  },
  status: {
    ready: 'Reminders are ready',
    readyDetail: 'Location: always, precise · Notifications on',
    off: 'Reminders are off',
    offDetail: 'Turn one on above. Vakta never arms or disarms by location.',
    allow: 'Allow',
  },
  blockers: {
    homeLocation: 'No location is saved for this system yet.',
    locationServices: 'Location services are turned off on this phone.',
    alwaysPermission:
      'Location access must be set to “Always”, so that reminders work while the app is closed.',
    preciseLocation: 'Precise location is turned off for Vakta.',
    notifications: 'Notifications are not allowed for Vakta.',
    regionLimit: 'This phone can watch {{max}} locations. Turn off reminders for another system.',
    registration: 'The phone could not start watching this location. Check its location settings.',
  },
  prompts: {
    position: {
      title: 'Use your location?',
      message: 'Vakta reads your position once to move the pin. Nothing is shared until you save.',
    },
    foreground: {
      title: 'Allow location',
      message:
        'Your phone tells Vakta when you cross the circle. Your movements are never sent to anyone.',
    },
    always: {
      title: 'Allow location all the time',
      message:
        'Reminders have to work with the phone in your pocket. Choose “Always” or “Allow all the time” next.',
    },
    notifications: {
      title: 'Allow notifications',
      message: 'A reminder arrives as a notification on this phone.',
    },
  },
  map: {
    label: 'Map with a pin and a circle of {{radius}} radius',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    noPosition: 'No location chosen yet.',
    nearestTown: '{{distance}} from {{name}}.',
    noStreets: 'No street map here; each square is {{distance}}.',
    loadFailed: 'The map could not be opened.',
  },
} as const;
