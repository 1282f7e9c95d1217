import { i18n } from '@/i18n'
import { loadSavedLocale, LOCALE_KEY } from '@/stores/locale'

/** `<html lang>` follows the app's language, and the app follows a choice made in another tab. */
export function keepPageInLocale(): void {
  i18n.on('languageChanged', (locale) => (document.documentElement.lang = locale))
  window.addEventListener('storage', ({ key }) => key === LOCALE_KEY && void loadSavedLocale())
}
