import { ignore } from '@tandem/client/serial-queue'
import { chooseLocale, isLocale, localeCodes, type Locale } from '@tandem/i18n/locales'
import { getLocales } from 'expo-localization'
import { create } from 'zustand'
import { currentLocale, showLocale } from '@/i18n'
import { deviceStorage } from '@/storage/accountStorage'

/** A browser also reads it before the app starts, in scripts/preload-locale.js. */
export const LOCALE_KEY = 'locale'
const UNSENT_KEY = 'locale-unsent-for'

/** A choice on Welcome is for whoever signs in next. */
export const NEXT_ACCOUNT = 'next'

/** The account that has yet to be told of a language chosen on this device. */
export const useLocaleStore = create<{ unsentFor: string | null }>(() => ({ unsentFor: null }))

const deviceLocale = () => chooseLocale(getLocales().map(({ languageTag }) => languageTag))

// With full or locked storage, a choice lasts until the app closes.
const read = (key: string) => deviceStorage.getItem(key).catch(() => null)
const save = (key: string, value: string | null) =>
  (value ? deviceStorage.setItem(key, value) : deviceStorage.removeItem(key)).catch(ignore)

/** Starts in the saved language, or the device's. A browser that cannot load it takes any that it can. */
export async function loadSavedLocale(): Promise<void> {
  const [saved, unsentFor] = await Promise.all([read(LOCALE_KEY), read(UNSENT_KEY)])
  useLocaleStore.setState({ unsentFor })
  for (const locale of [isLocale(saved) ? saved : deviceLocale(), ...localeCodes]) {
    if (await showLocale(locale)) return
  }
}

/** Shows a language, now and at the next start. Says whether it could be loaded. */
export async function keepLocale(locale: Locale): Promise<boolean> {
  const isLoaded = await showLocale(locale)
  if (isLoaded) await save(LOCALE_KEY, currentLocale() === deviceLocale() ? null : currentLocale())
  return isLoaded
}

export function setLocaleUnsentFor(accountId: string | null): void {
  useLocaleStore.setState({ unsentFor: accountId })
  // After a restart, someone else may be at this device.
  void save(UNSENT_KEY, accountId === NEXT_ACCOUNT ? null : accountId)
}
