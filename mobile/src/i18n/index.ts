import './pluralRules'
import type { AppSentences } from '@tandem/i18n/catalogue'
import type { FormatInputs } from '@tandem/i18n/formats'
import { locales, type Locale } from '@tandem/i18n/locales'
import type { AnyPhrase } from '@tandem/i18n/phrase'
import { createTranslator } from '@tandem/i18n/translator'
import { initReactI18next } from 'react-i18next'
import { isolateRightToLeft } from './textDirection'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: AppSentences }
    // A chain of formats takes what its first one takes.
    interpolationFormatTypeMap: FormatInputs & {
      [Name in keyof FormatInputs as `${Name},${string}`]: FormatInputs[Name]
    }
  }
}

// React shows text as text, so values need no HTML escaping, only a guard on their direction.
const translator = createTranslator({ escape: isolateRightToLeft })
export const { i18n } = translator
initReactI18next.init(i18n)

let wanted: Locale | undefined

/** Says whether the language could be loaded. Of two that are loading, the one asked for last is shown. */
export async function showLocale(locale: Locale): Promise<boolean> {
  wanted = locale
  const catalogue = await locales[locale].load().catch(() => null)
  if (!catalogue) return false
  translator.addLocale(locale, catalogue)
  if (locale === wanted) await i18n.changeLanguage(locale)
  return true
}

export const currentLocale = () => i18n.language as Locale
export const currentFormats = () => translator.formatsOf(currentLocale())

/** Puts what a rule returned into the interface language. */
export const say = (phrase: AnyPhrase) => translator.say(currentLocale(), phrase)
