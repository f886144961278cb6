export const profile = {
  title: 'Profile',
  changeName: 'Change name',
  signInDetails: 'Sign-in details',
  notSet: 'Not set',
  unverifiedEmail: 'Email, not verified',
  lostPhoneAdvice:
    'With an email address and a password, you can sign in even if you lose your phone.',
  languageHint: 'Your notifications use it too.',
  account: 'Account',
  password: {
    change: 'Change password',
    set: 'Set a password',
    current: 'Current password',
    forgotten: 'Forgot it? Sign out and choose “Forgot password?”.',
    forgottenUnverified:
      'Forgot it? Verify your email in Profile, then sign out and choose “Forgot password?”.',
    done: 'Password saved',
  },
  verify: {
    submit: 'Verify',
    email: {
      title: 'Your email',
      subtitle: 'Verify the address that you want to use for sign-in and invitations.',
      done: 'Email verified',
    },
    phone: {
      title: 'Your phone number',
      subtitle: 'Verify the number that you want to use for sign-in and invitations.',
      done: 'Phone number verified',
    },
    invitation: {
      title: 'Find your invitation',
      subtitle:
        'Verify the email or number that was invited. From then on, it is the one that you sign in with.',
      channel: 'How were you invited?',
      byEmail: 'By email',
      bySms: 'By SMS',
    },
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    message: 'This phone gets no alarms or reminders until you sign in again.',
    offline: 'Signed out without a connection. This phone may still get notifications.',
  },
  signOutOthers: {
    action: 'Sign out other phones',
    question: 'Sign out other phones?',
    message: 'They lose access and stop getting alarms. This phone stays signed in.',
    done: 'Your other phones are signed out',
  },
  deleteAccount: {
    action: 'Delete account',
    question: 'Delete your account?',
    message:
      'You leave every system, and your name is removed from its history. This cannot be undone.',
    done: 'Your account was deleted',
  },
} as const;
