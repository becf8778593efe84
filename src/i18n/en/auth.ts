export const auth = {
  tagline: 'Check in your class, paid, with one tap each. Even with no signal.',
  email: 'E-mail',
  emailHint: 'We send you a code. There is no password.',
  sendCode: 'Send code',
  codeSent: 'We sent a six-digit code to {{email}}.',
  code: 'Code',
  signIn: 'Sign in',
  changeEmail: 'Use another address',
  signOut: 'Sign out',
  createStudio: {
    title: 'Create your studio',
    message: 'Joining someone else’s? Ask them to invite {{email}}.',
    name: 'Studio name',
    currency: 'Currency',
    timeZone: 'Time zone',
    submit: 'Create studio',
  },
};
