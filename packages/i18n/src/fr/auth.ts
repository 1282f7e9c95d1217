import type { Translation } from '../catalogue'

export const auth: Translation<'auth'> = {
  signIn: 'Sign in',
  createAccount: 'Create account',
  email: 'University e-mail',
  password: 'Password',
  passwordHint: 'At least {{count}} characters.',
  expired: 'Your session has ended. Sign in again, and anything unsent will go out.',
  welcome: {
    title: 'Teach your language. Learn theirs.',
    pitch: 'Your university finds you a student who speaks what you want to learn.',
    choose: 'Choose your university',
    chooseFirst: 'Choose your university first.',
    search: 'Search universities',
    noMatch: 'No partner university has that name.',
    empty: 'No universities yet',
    emptyHint: 'Ask your language centre to add yours.',
  },
  contact: 'Locked out, or is your address taken? Write to {{email}}.',
  contactUnknown: 'Locked out? Choose your university on the welcome screen to see whom to write to.',
  forgot: 'Forgot your password?',
  reset: {
    title: 'Reset your password',
    how: 'Ask your coordinator for a one-time code. They send it to your university address.',
    code: 'Code',
    newPassword: 'New password',
    submit: 'Set password and sign in',
  },
}
