export const emergency = {
  button: {
    hold: 'Hold 3 s',
    keepHolding: 'Hold on',
    holdHint: 'Nothing was sent. Hold the button for 3 seconds.',
  },
  live: {
    buttonLabel: 'SOS, send emergency',
    confirmTitle: 'Send an emergency?',
    confirmMessage:
      'Vakta alerts all members and alarm contacts that you need help. It does not call the emergency services.',
    confirm: 'Send emergency',
  },
  sending: {
    title: 'Sending…',
    message: 'Contacting Vakta to alert your members and alarm contacts.',
  },
  notSent: {
    title: 'Not sent',
    message: 'Vakta has not confirmed your emergency. If you are in danger, call now.',
  },
  retrying: 'Trying again while this screen is open',
  paused: 'Vakta stopped trying when you left this screen.',
  sendNow: 'Send now',
  stopTrying: 'Stop trying',
  call: 'Call {{number}}',
  callNotStarted: 'The call did not start. Dial {{number}} on any phone.',
  position: {
    share: 'Share my position',
    update: 'Update my position',
    settingSection: 'In a real emergency',
    settingHint: 'Members see where you are until the emergency ends.',
    permissionTitle: 'Help others find you',
    prompt:
      'Members see your position only during your emergency. It is deleted when the emergency ends. Your phone will now ask for location access.',
    settings:
      'Location access is blocked for Vakta. Continue to the phone’s settings, allow it, then try again.',
    denied: 'Your position is not shared without location access.',
    failed: 'Your position was not shared. Check location services and your connection.',
  },
  practice: {
    title: 'Practice',
    subtitle: 'Know what to do before it matters',
    badge: 'Practice only: nobody is alerted',
    instruction: 'Hold the button until the ring is full. Letting go early cancels it.',
    buttonLabel: 'SOS, practice',
    confirmTitle: 'Practise an emergency?',
    confirmMessage: 'The real button asks you to confirm in the same way. Nothing is sent now.',
    confirm: 'Finish practice',
    completedTitle: 'That is all it takes',
    completedMessage:
      'Nobody was alerted. On the Dashboard, the same hold alerts every member and alarm contact.',
  },
  testAlarm: {
    title: 'Test alarm',
    explanation: 'Check that an alarm would wake you. Only you get it, and it is marked as a test.',
    send: 'Send me a test alarm',
    sentTitle: 'The test alarm is on its way',
    sentMessage: 'If you hear nothing, check the phone’s volume and Do Not Disturb.',
  },
} as const;
