export type Emphasis = 'bold' | 'italic'

export interface TextFormat extends Record<Emphasis, boolean> {
  href?: string
}

/** Characters that are not shown, and how the format changes after them. */
export interface Mark {
  start: number
  end: number
  change: Partial<TextFormat>
}

/** An invisible word joiner. Beside stars that could be read as text, it makes them marks. */
export const WORD_JOINER = '\u2060'

const LINK = /\[((?:[^[\]]|\[[^[\]]*\])*)\]\(((?:[^()\n]|\([^()\n]*\))*)\)/g
const BARE_ADDRESS = /https?:\/\/(?:[\w/.%=&?#~:+-]|\*(?=[\w/]))+/g
// Gender stars and products: Tutor*innen, jede*r, der*die, Arzt*Ärztin, 2*3.
const FEMININE_ENDING = /^\p{L}\*(?:innen|in(?![\p{L}]))/u
const STAR_IN_WORD =
  /^(?:\p{L}\*(?:e[mnrs]?|[mnrs]|ne|de[mnr]|die|sie|ih[mnr]|(?:ihr|sein)e?[mnrs]?)(?![\p{L}*])|\p{Ll}\*\p{Lu}\p{Ll}+(?![\p{L}*])|\d\*\d)/u

/** A whole URL is often pasted after the toolbar's "https://", or one without it typed over it. */
function urlOf(typed: string): string | undefined {
  const url = typed.trim().replace(/^https:\/\/(?=https?:\/\/)/i, '')
  if (/^https?:\/\//i.test(url)) return url
  return /^(?:[\w-]+\.)+[a-z]{2,}(?:\/|$)/i.test(url) ? `https://${url}` : undefined
}

interface Stars {
  start: number
  end: number
  canOpen: boolean
  canClose: boolean
  isInWord: boolean
  /** Part of a word, as in Tutor*innen, unless it pairs with a star that is clearly a mark. */
  mayBeSpelling: boolean
  isFeminineEnding: boolean
}

function findStars(text: string): Stars[] {
  return Array.from(text.matchAll(/\*+/g)).flatMap(({ 0: stars, index: start }) => {
    const end = start + stars.length
    const [before, after] = [text.slice(Math.max(start - 2, 0), start), text.slice(end, end + 30)]
    const around = before.slice(-1) + stars + after
    const isGapOrSum = /^(?:\(\*+\)|\[\*+\])/.test(around) || /^\d \* \d/.test(before + stars + after)
    if (isGapOrSum) return []
    const isFeminineEnding = FEMININE_ENDING.test(around)
    return {
      start,
      end,
      canOpen: /^\S/.test(after) && !/^[,.;:!?)](?:\s|$)/.test(after),
      canClose: /\S$/.test(before),
      isInWord: /^[\p{L}\d]\*+[\p{L}\d]/u.test(around),
      mayBeSpelling: isFeminineEnding || STAR_IN_WORD.test(around),
      isFeminineEnding,
    }
  })
}

const isOdd = ({ start, end }: Stars) => (end - start) % 2 === 1

function closesItalic(opener: Stars, stars: Stars, isClosedLater: boolean): boolean {
  if (!stars.canClose) return !stars.canOpen && !opener.isInWord
  if (stars.isFeminineEnding && isClosedLater) return false
  if (!opener.isInWord || !stars.isInWord) return true
  return !(opener.isFeminineEnding || stars.isFeminineEnding || (opener.mayBeSpelling && stars.mayBeSpelling))
}

/** The stars after which, gender stars aside, the next italic mark can only be a closing one. */
function findClosedLater(all: Stars[]): Set<Stars> {
  const found = new Set<Stars>()
  let next: Stars | undefined
  for (const stars of all.filter(isOdd).reverse()) {
    if (next?.canClose && !next.canOpen) found.add(stars)
    if (!stars.isFeminineEnding) next = stars
  }
  return found
}

/** Two stars switch bold and one italic, each by itself. Stars that find no partner stay text. */
function pairStars(text: string): Mark[] {
  const all = findStars(text)
  const closedLater = findClosedLater(all)
  const marks: Mark[] = []
  const open: Partial<Record<Emphasis, Stars>> = {}

  for (const stars of all) {
    let at = stars.start
    const close = (emphasis: Emphasis, { start, end }: Stars) => {
      marks.push({ start, end, change: { [emphasis]: true } })
      marks.push({ start: at, end: (at += end - start), change: { [emphasis]: false } })
      open[emphasis] = undefined
    }
    if (open.bold && stars.end - at >= 2) close('bold', open.bold)
    if (open.italic && isOdd(stars) && closesItalic(open.italic, stars, closedLater.has(stars)))
      close('italic', open.italic)
    const left = stars.canOpen ? stars.end - at : 0
    if (left === 2 || left === 3) open.bold = { ...stars, start: at, end: at + 2 }
    const yieldsToOpener = stars.mayBeSpelling && open.italic?.isInWord === false
    if ((left === 1 || left === 3) && !yieldsToOpener) open.italic = { ...stars, start: stars.end - 1 }
  }
  return marks
}

/** The marks of one paragraph, heading or list item, in order. */
export function findMarks(text: string): Mark[] {
  const marks: Mark[] = []
  const hide = (start: number, length: number, change = {}) => marks.push({ start, end: start + length, change })
  // Parts that cannot hold emphasis are masked with text of the same length, to keep positions.
  const blank = (part: string) => '_'.repeat(part.length)
  const rest = text
    .replace(LINK, (link: string, label: string, typed: string, start: number) => {
      const href = urlOf(typed)
      if (!href) return link
      // A link with no words shows its URL, and one whose URL was never typed is only its words.
      const [head, tail] = label ? [1, typed.length + 3] : [3, 1]
      hide(start, head, { href: href.endsWith('://') ? undefined : href })
      hide(start + link.length - tail, tail, { href: undefined })
      return `[${label}](${blank(typed)})`
    })
    .replace(BARE_ADDRESS, blank)
    .replace(/\\\*|\u2060/g, (found: string, start: number) => {
      hide(start, 1)
      return blank(found)
    })
  return [...marks, ...pairStars(rest)].sort((a, b) => a.start - b.start)
}
