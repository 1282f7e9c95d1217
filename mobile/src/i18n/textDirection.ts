import type { TextStyle } from 'react-native'

// Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '')
}

/**
 * Keeps a right-to-left name or title from reordering the sentence around it. The mark before the isolate is for a
 * sentence that starts with the name, which would otherwise take the name's direction.
 */
export const isolateRightToLeft = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text)

export function directionStyle(text: string): TextStyle | undefined {
  return isRightToLeft(text) ? { writingDirection: 'rtl', textAlign: 'right' } : undefined
}
