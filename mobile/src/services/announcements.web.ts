const KEPT_MS = 20_000

const region = document.createElement('div')
region.setAttribute('aria-live', 'polite')
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0'

/** A live region speaks only of what is added once it is in the page, so this runs at the start. */
export const prepareAnnouncements = () => document.body.append(region)

/** The text is a label, so that the browser's Find does not stop at it. */
export function announce(text: string): void {
  const entry = document.createElement('div')
  entry.setAttribute('role', 'img')
  entry.setAttribute('aria-label', text)
  entry.style.height = '1px'
  region.append(entry)
  setTimeout(() => entry.remove(), KEPT_MS)
}

/** A browser reads an `alert` or `status` out by itself. */
export const announceAlert: (text: string) => void = () => undefined
