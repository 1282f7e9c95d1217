const END_SLACK = 32
/** Leaves the end of the row before in sight. */
const STOP_MARGIN = 56

const bottomOf = (element: HTMLElement) => element.offsetTop + element.offsetHeight

/** Keeps a scrolling element at its end, or at the row being read. Safari has no scroll anchoring of its own. */
export function createScrollAnchor() {
  let following = true
  let lastTop = 0
  // Held by its lower edge, because a row can lose its day divider when history arrives above it.
  let anchor: { row: HTMLElement; bottom: number } | undefined

  return {
    follow() {
      following = true
      lastTop = 0
    },

    /** Call it after every scroll and every change of layout. */
    settle(viewport: HTMLElement, rows: HTMLElement[], includesEnd: boolean, stopAt?: HTMLElement) {
      const end = viewport.scrollHeight - viewport.clientHeight
      const moved = viewport.scrollTop - Math.min(lastTop, end)
      if (moved < -1 || stopAt) following = false

      if (stopAt) viewport.scrollTop = stopAt.offsetTop - STOP_MARGIN
      else if (following) viewport.scrollTop = end
      else if (anchor?.row.isConnected && bottomOf(anchor.row) !== anchor.bottom) {
        viewport.scrollTop += bottomOf(anchor.row) - anchor.bottom
      }

      lastTop = viewport.scrollTop
      following = includesEnd && end - lastTop < (moved > 0 ? END_SLACK : 2)
      const row = following ? undefined : rows.find((each) => bottomOf(each) > lastTop)
      anchor = row && { row, bottom: bottomOf(row) }
      const lowestInView = rows.filter((each) => bottomOf(each) <= lastTop + viewport.clientHeight).length - 1
      return { following, lowestInView, above: lastTop, below: end - lastTop }
    },
  }
}
