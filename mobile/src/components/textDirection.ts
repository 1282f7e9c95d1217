import type { TextStyle } from 'react-native'

// Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '')
}

export function directionStyle(text: string): TextStyle | undefined {
  return isRightToLeft(text) ? { writingDirection: 'rtl', textAlign: 'right' } : undefined
}
