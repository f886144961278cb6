export const auth = {
  welcome: 'Welcome to Vakta',
  tagline: 'Your alarm, wherever you are',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  fields: {
    name: 'Name',
    nameHint: 'Other members see it in notifications and history.',
    email: 'Email',
    phone: 'Phone number',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{min}} characters.',
    code: 'Six-digit code',
  },
  signUp: {
    action: 'Create an account',
    title: 'Create your account',
    subtitle: 'Then add your panel or accept an invitation.',
    submit: 'Create account',
  },
  sms: {
    action: 'Use an SMS code',
    title: 'Sign in by SMS',
    subtitle: 'No password needed. If you are new, we create your account.',
  },
  reset: {
    title: 'Reset password',
    subtitle: 'A new password signs you out on your other phones.',
    sent: 'If {{address}} has an account, we have sent a code to it.',
    submit: 'Save and sign in',
  },
  code: {
    hint: 'We will send you a six-digit code.',
    send: 'Send code',
    sent: 'We sent a code to {{address}}.',
    validity: 'It is valid for {{minutes}} minutes.',
    resend: 'Send a new code',
    resendIn: 'New code in {{remainingSec}} s',
    resent: 'New code sent',
    changeAddress: {
      email: 'Use another address',
      phone: 'Use another number',
    },
    name_required: 'The code is right. You are new here, so tell us your name.',
    panel_serial_required:
      'The code is right. This email was never verified, so we also need the serial on your panel’s label.',
  },
} as const;
