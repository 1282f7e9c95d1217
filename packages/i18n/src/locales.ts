/** The interface languages, each under its own name. Elsewhere a "language" is one that people learn or speak. */
export const locales = {
  en: { name: 'English', load: () => import('./en') },
  fr: { name: 'Français', load: () => import('./fr') },
  de: { name: 'Deutsch', load: () => import('./de') },
  es: { name: 'Español', load: () => import('./es') },
}
export type Locale = keyof typeof locales

export const localeCodes = Object.keys(locales) as [Locale, ...Locale[]]
export const DEFAULT_LOCALE = 'en' satisfies Locale

export const isLocale = (code: unknown): code is Locale => localeCodes.includes(code as Locale)

/** The first of a device's language tags that has a catalogue, whatever its region: "fr-CA" is French. */
export function chooseLocale(tags: readonly string[]): Locale {
  return tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find(isLocale) ?? DEFAULT_LOCALE
}
