// Hebrew, Arabic, Syriac, Thaana and N'Ko, their presentation forms, and Adlam.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{1e900}-\u{1e95f}]/u

/** A text runs the way its first letter does, as in the Unicode bidirectional algorithm. */
export function directionOf(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr'
}
