// These run in the browser.

/**
 * All that a screen says, to the eye or to a screen reader. Left out are text that is marked with its language, and
 * announcements and errors, which keep the language that they came in.
 */
export function readTexts() {
  const elements = [...document.body.querySelectorAll('*:not(script, style, noscript, textarea)')]
  return elements
    .filter((element) => element.checkVisibility() && !element.closest('body [lang], body > [aria-live], [role=alert]'))
    .flatMap((element) => [
      ...[...element.childNodes].filter((node) => node instanceof Text).map((node) => node.data),
      ...['aria-label', 'aria-valuetext', 'placeholder', 'title'].map((name) => element.getAttribute(name) ?? ''),
    ])
}

/** The texts of the screen, or of the dialog over it, that are cut off, broken inside a word or drawn over another. */
export function findMisfits() {
  const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.querySelector('#root')
  const ancestorsOf = (element) => (element === scope ? [] : [element, ...ancestorsOf(element.parentElement)])
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll'

  const words = []
  const nodes = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT)
  while (nodes.nextNode()) {
    const node = nodes.currentNode
    if (!node.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue
    // A screen that is kept behind the open one.
    if (node.parentElement.closest('[aria-hidden=true] [role=main]')) continue
    const around = ancestorsOf(node.parentElement).map((element) => ({ element, style: getComputedStyle(element) }))
    const scroller = around.find(({ style }) => scrolls(style.overflowX) || scrolls(style.overflowY))
    const inside = scroller ? around.slice(0, around.indexOf(scroller)) : around
    const clips = inside
      .filter(({ style }) => style.overflowX !== 'visible')
      .map(({ element }) => element.getBoundingClientRect())
    for (const { 0: word, index } of node.data.matchAll(/[\p{Script=Latin}\d]+/gu)) {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      const lines = new Set([...range.getClientRects()].map(({ top }) => top)).size
      words.push({ node, scroller, clips, lines, box: range.getBoundingClientRect() })
    }
  }

  const middleOf = ({ top, bottom }) => (top + bottom) / 2
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 && Math.abs(middleOf(a) - middleOf(b)) < a.height / 2

  const isClipped = ({ box, clips }) => clips.some((clip) => box.right > clip.right + 1 || middleOf(box) > clip.bottom)

  function faultOf({ node, scroller, clips, lines, box }) {
    const isOffScreen = !scrolls(scroller?.style.overflowX) && (box.left < 0 || box.right > innerWidth)
    if (isOffScreen || isClipped({ box, clips })) return 'cut off'
    if (lines > 1) return 'broken'
    const isOver = (other) =>
      other.node !== node &&
      other.scroller?.element === scroller?.element &&
      !isClipped(other) &&
      other.lines === 1 &&
      overlap(box, other.box)
    return words.some(isOver) && 'overlaps'
  }
  return words.flatMap((word) => (faultOf(word) ? [{ fault: faultOf(word), text: word.node.data }] : []))
}

/** Takes the place of Metro's `__d` around a catalogue's script, and writes its sentences in Cyrillic letters. */
export function defineScrambled(factory, ...rest) {
  const scrambleText = (text) =>
    text.replace(/\{\{.*?\}\}|\p{Script=Latin}/gu, (found) =>
      found.length > 1 ? found : String.fromCharCode(0x430 + (found.charCodeAt(0) % 32)),
    )
  function scramble(tree) {
    for (const [key, value] of Object.entries(tree)) {
      if (typeof value === 'string') tree[key] = scrambleText(value)
      else scramble(value)
    }
  }
  const scrambled = (...parameters) => {
    factory(...parameters)
    const { scriptMark, grammar, ...sentences } = parameters[4].exports
    if (scriptMark) scramble([sentences, grammar.languageNames])
  }
  globalThis.__d(scrambled, ...rest)
}
