/**
 * ISO 639-1 has a code for these languages and for their standard forms, and people choose either. The whole pairs with
 * each form. Two forms do not pair, since whoever names one means that one.
 */
const forms: [whole: string, form: string][] = [
  ['no', 'nb'],
  ['no', 'nn'],
  ['ak', 'tw'],
]

const otherCodes = new Map<string, string[]>()
for (const [whole, form] of forms) {
  otherCodes.set(whole, [...(otherCodes.get(whole) ?? []), form])
  otherCodes.set(form, [whole])
}

/** The languages that a native speaker of these can offer in return for `learning`. */
export function teachableBy(nativeLanguages: readonly string[], learning: string): readonly string[] {
  if (!nativeLanguages.some((language) => otherCodes.has(language))) return nativeLanguages
  const all = new Set(nativeLanguages.flatMap((language) => [language, ...(otherCodes.get(language) ?? [])]))
  all.delete(learning)
  return [...all]
}
