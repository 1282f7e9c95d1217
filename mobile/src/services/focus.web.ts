import { i18n } from '@/i18n'
import { setWindowTitle } from './windowTitle.web'

const START = '[role=heading][tabindex="-1"]'
const REMEMBERED = 100

/** The controls that had the focus, latest last. Going back to a field would open a phone's keyboard, so none is kept. */
let visited: HTMLElement[] = []
document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement) || target.matches(`${START}, input, textarea`)) return
  visited = [...visited.filter((each) => each !== target && each.isConnected).slice(-REMEMBERED), target]
})

/** The starting points of the screen that is shown and of the dialogs over it, latest last. */
const headings = new Set<HTMLElement>()

function settleFocus(): void {
  const shown = [...headings].filter((heading) => heading.getClientRects().length > 0)
  const topDialog = [...document.querySelectorAll('[aria-modal]')].at(-1)
  const scope = topDialog ?? shown.at(-1)?.closest('main')
  const isInScope = (element: Element | null) => !!scope?.contains(element) && !!element?.getClientRects().length
  if (isInScope(document.activeElement)) return
  const target = [...shown, ...visited].filter(isInScope).at(-1)
  target?.focus({ preventScroll: true })
}

/**
 * When a heading comes or goes, the focus goes back to where it was on that screen or dialog, or else to the heading.
 * Focus that is there already, as in a field that asked for it, stays.
 */
export function focusHeading(heading: HTMLElement): () => void {
  headings.add(heading)
  // After the other effects, which may show the screen or focus a field.
  setTimeout(settleFocus)
  return () => {
    headings.delete(heading)
    setTimeout(settleFocus)
  }
}

/** A detail pane's heading is left out, so that learners' names stay out of a coordinator's history. */
export function setWindowTitleFrom(heading: HTMLElement): void {
  if (heading.closest('main')?.querySelector('h1') !== heading) return
  setWindowTitle({ text: `${heading.textContent} · ${i18n.t('navigation.appName')}` })
}
