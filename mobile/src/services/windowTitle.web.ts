const title = { text: document.title, unread: 0 }

/** The count shows only while the tab is hidden. A tab in view has its own badges. */
export function setWindowTitle(change: Partial<typeof title>): void {
  const { text, unread } = Object.assign(title, change)
  document.title = document.hidden && unread > 0 ? `(${unread}) ${text}` : text
}

document.addEventListener('visibilitychange', () => setWindowTitle({}))
