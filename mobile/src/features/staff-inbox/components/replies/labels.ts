import type { Placeholder } from '@tandem/domain/support/placeholders'
import { isUniversityFact } from '@tandem/domain/support/university-facts'
import { localeCodes, locales } from '@tandem/i18n/locales'
import { i18n } from '@/i18n'

export const placeholderName = (name: Placeholder) =>
  isUniversityFact(name) ? i18n.t(`drafting.facts.names.${name}`) : i18n.t(`inbox.placeholders.${name}`)

/** The languages in which a reply can be written, each under its own name. */
export const localeOptions = localeCodes.map((value) => ({ value, label: locales[value].name }))
