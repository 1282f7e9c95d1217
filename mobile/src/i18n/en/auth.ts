export const auth = { signIn: 'Sign in', email: 'University e-mail', password: 'Password' } as const
