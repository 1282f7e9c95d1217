import type { TextInputProps } from 'react-native'

/** Keyboard and autofill settings for credentials. */
export const inputs = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { secureTextEntry: true, autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false },
  newPassword: { secureTextEntry: true, autoComplete: 'new-password', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>
