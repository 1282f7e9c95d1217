/** Only a browser has a page, and other tabs. */
export function keepPageInLocale(): void {}
