export const auth = {
  tagline: 'Your class roll and stamp cards in one.',
  benefits: {
    checkIn: 'One tap to check in, paid',
    payments: 'No stamp or penny lost',
    offline: 'Works with no signal',
  },
  email: 'E-mail',
  emailHint: 'New or returning, we send you a code. No password.',
  sendCode: 'Send code',
  codeSent: 'Enter the six digits we sent to',
  code: 'Code',
  codeHint: 'Not there? Look in your junk folder.',
  codeResent: 'A new code is on its way. Use the latest one.',
  resend: 'Send again',
  resendIn: 'Send again in {{seconds}} s',
  signIn: 'Sign in',
  changeEmail: 'Use another address',
  studioFields: {
    name: 'Studio name',
    currency: 'Currency',
    timeZone: 'Time zone',
  },
  createStudio: {
    title: 'Create your studio',
    message: 'Joining someone else’s? Ask them to invite {{email}}, and it will appear here.',
    invitedTitle: 'You’re invited',
    ownStudio: 'Or start your own',
    submit: 'Create studio',
  },
  invitation: {
    from: '{{email}} invited you to help with check-in.',
    join: 'Join studio',
    joinLabel: 'Join studio {{name}}',
  },
  signOut: 'Sign out',
  signOutDialog: {
    title: 'Sign out?',
    message: 'To get back in you will need a connection and a new code by e-mail.',
    unsentTitle_one: '{{count}} change hasn’t been sent',
    unsentTitle_other: '{{count}} changes haven’t been sent',
    unsentMessage:
      'Unsent changes stay on this phone, and nobody else sees them until you sign in here again with the same address.',
    unsentConfirm: 'Sign out anyway',
  },
  signOutEverywhere: {
    action: 'Sign out on all devices',
    title: 'Sign out on all devices?',
    message: 'Use this if a phone is lost. Every phone, this one too, will need a new code.',
  },
  closeAccount: {
    action: 'Close my account',
    title: 'Close your account?',
    message:
      'Your e-mail address and sign-ins are deleted, and you leave any team you are on. Check-ins and payments that you recorded stay with their studio.',
    done: 'Your account is closed.',
  },
};
