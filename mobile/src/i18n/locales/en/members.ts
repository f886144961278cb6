export const members = {
  title: 'Members',
  you: 'You',
  invited: 'Waiting for an answer',
  invitation: 'Invitation',
  restricted: 'Only the owner and admins can see members',
  notFound: 'This person is no longer a member',
  role: 'Role',
  roleUntil: '{{role}} · until {{date}}',
  roleGuide: 'What each role can do',
  roleDescriptions: {
    owner: 'Can do everything, including transferring or deleting the system.',
    admin: 'Can arm and disarm, and manage devices, settings and members.',
    arm: 'Can arm, disarm and send an emergency. Gets alarms and sees cameras.',
    viewer: 'Gets alarms and sees status and cameras. Cannot change anything.',
  },
  endDate: {
    title: 'End date',
    subtitle: 'For a guest or a neighbour who helps out',
    day: 'Day',
    month: 'Month',
    summary: 'Access ends on {{date}} at {{time}}.',
  },
  invite: {
    title: 'Invite someone',
    address: 'Email or phone number',
    hint: 'They get a message and have {{dayCount}} days to accept. They do not need an account beforehand.',
    submit: 'Send invitation',
    done: 'The invitation is on its way',
  },
  remove: {
    active: {
      action: 'Remove member',
      question: 'Remove this member?',
      message:
        '{{name}} loses access and stops getting alarms at once. If they have a remote control, remove it under Devices.',
      done: 'Member removed',
    },
    invited: {
      action: 'Withdraw invitation',
      question: 'Withdraw the invitation?',
      message: '{{name}} can no longer accept it.',
      done: 'Invitation withdrawn',
    },
  },
  invitations: {
    from: 'Invitation from {{name}}',
    until: 'Until {{date}}',
    accept: {
      action: 'Accept',
      done: 'You joined {{systemName}}',
    },
    decline: {
      action: 'Decline',
      done: 'You declined the invitation to {{systemName}}',
    },
    verifyPrompt: 'Invited? Verify your email or number',
  },
  ownership: 'Ownership',
  yourAccess: 'Your access',
  leaveSystem: {
    action: 'Leave system',
    question: 'Leave {{systemName}}?',
    message: 'You stop getting its alarms, and need a new invitation to come back.',
    done: 'You left {{systemName}}',
  },
  deleteSystem: {
    action: 'Delete system',
    question: 'Delete {{systemName}}?',
    message:
      'The panel disarms and forgets its sensors, so nobody is alerted to a burglary, fire or leak. All members, cameras and contacts are removed. This cannot be undone.',
    done: '{{systemName}} was deleted',
  },
  transfer: {
    title: 'Transfer ownership',
    subtitle: 'Choose the member who takes over.',
    emptyTitle: 'No other members yet',
    emptyMessage: 'Invite the new owner first. Once they have accepted, you can choose them here.',
    question: 'Make {{name}} the owner?',
    message: 'You become an admin. Only the new owner can give the system back.',
    done: '{{name}} is now the owner',
  },
  replacePanel: {
    title: 'Replace panel',
    noPanel: 'No panel is connected',
    subtitle: 'Switch on the new panel and wait until it is online.',
    message:
      'Devices, members, contacts and history stay. The system is disarmed, and the old panel stops guarding it.',
    submit: 'Use this panel',
    done: 'Panel replaced. Run a sensor test to check it.',
  },
} as const;
