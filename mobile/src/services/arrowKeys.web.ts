/** Props for a list or grid, and for each of its rows. A `radiogroup` or a `tablist` needs neither. */
export const arrowGroup = { dataSet: { arrows: 'group' } }
export const arrowRow = { dataSet: { arrows: 'row' } }

const GROUP = '[role=radiogroup], [role=tablist], [data-arrows=group]'
const ROW = '[role=radio], [role=tab], [data-arrows=row]'
const CONTROL = ':is([tabindex="0"], [data-passed-over], a[href]):not([aria-disabled=true])'
const CHOSEN = '[role=radio][aria-checked=true], [aria-selected=true], [aria-current=true]'

const lastVisited = new WeakMap<Element, Element>()

const all = (parent: ParentNode, selector: string) => [...parent.querySelectorAll<HTMLElement>(selector)]
const controlsOf = (row: HTMLElement) => (row.matches(CONTROL) ? [row] : all(row, CONTROL))
const rowsOf = (group: Element) =>
  all(group, ROW).filter((row) => row.closest(GROUP) === group && controlsOf(row).length > 0)

function centreOf(element: Element): number {
  const { left, width } = element.getBoundingClientRect()
  return left + width / 2
}

/** Where Tab enters a group, or the row that it is in. */
function currentRow(group: Element, rows: HTMLElement[]): HTMLElement | undefined {
  return (
    rows.find((row) => row.contains(document.activeElement)) ??
    rows.find((row) => row.matches(CHOSEN) || row.querySelector(CHOSEN)) ??
    rows.find((row) => row === lastVisited.get(group)) ??
    rows.find((row) => row.getBoundingClientRect().top >= group.getBoundingClientRect().top) ??
    rows.at(-1)
  )
}

/** For this one key press, takes every other row out of the tab order. The browser then moves the focus as usual. */
function passOverOtherRows(group: Element): void {
  const rows = rowsOf(group)
  const current = currentRow(group, rows)
  if (current?.contains(document.activeElement)) lastVisited.set(group, current)
  for (const control of rows.filter((row) => row !== current).flatMap(controlsOf)) {
    control.tabIndex = -1
    control.toggleAttribute('data-passed-over', true)
  }
}

function restoreTabOrder(): void {
  for (const control of all(document, '[data-passed-over]')) {
    control.tabIndex = 0
    control.toggleAttribute('data-passed-over', false)
  }
}

function controlAfterKey(key: string, from: HTMLElement, group: Element): HTMLElement | undefined {
  const rows = rowsOf(group)
  const index = rows.findIndex((row) => row.contains(from))
  const row = rows[index]
  if (!row) return undefined
  const step = { ArrowUp: -1, ArrowLeft: -1, ArrowDown: 1, ArrowRight: 1, Home: -index, End: rows.length - 1 - index }[
    key
  ]
  if (step === undefined) return undefined
  // Radios and tabs are rows of their own, and go round.
  if (row === from) return rows.at((index + step) % rows.length)

  if (key === 'ArrowLeft' || key === 'ArrowRight') return controlsOf(row)[controlsOf(row).indexOf(from) + step]
  const distanceTo = (control: Element) => Math.abs(centreOf(control) - centreOf(from))
  const nextRow = rows[index + step]
  return nextRow && controlsOf(nextRow).sort((a, b) => distanceTo(a) - distanceTo(b))[0]
}

function onKeyDown(event: KeyboardEvent): void {
  const { key, target, altKey, ctrlKey, metaKey, shiftKey } = event
  if (altKey || ctrlKey || metaKey || !(target instanceof HTMLElement)) return
  if (key === 'Tab') {
    restoreTabOrder()
    all(document, GROUP).forEach(passOverOtherRows)
    setTimeout(restoreTabOrder)
    return
  }
  const group = target.closest(GROUP)
  const next = group && !shiftKey && target.matches(CONTROL) && controlAfterKey(key, target, group)
  if (!next) return
  event.preventDefault()
  next.focus()
  // Radios that are also marked as a group act at once when chosen, so there the arrows only move.
  if (next.role === 'radio' && !group.matches('[data-arrows]')) next.click()
}

/** Makes each list, grid, radio group and row of tabs one stop for Tab, with the arrows, Home and End inside it. */
export const listenForArrowKeys = (): void => document.addEventListener('keydown', onKeyDown, true)
