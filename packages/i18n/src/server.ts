import { localeCodes, locales } from './locales'
import { createTranslator } from './translator'

// The result is plain text. Whoever puts it into HTML escapes it.
const translator = createTranslator({ escapeValue: false })

for (const locale of localeCodes) {
  const forServer: object = await import(`./${locale}/server/index.ts`)
  translator.addLocale(locale, { ...(await locales[locale].load()), ...forServer })
}

/** Every language at once, with the sentences that only the server needs. The app must not import this. */
export const { say, formatsOf } = translator
