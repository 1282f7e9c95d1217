import { diffArrays } from 'diff/lib/diff/array.js'

export interface DiffPart {
  text: string
  change: 'kept' | 'removed' | 'added'
}

// Thai, Lao, Tibetan, Burmese, Khmer, kana and Han: with no spaces to go by, each character counts as a word.
export const UNSPACED = String.raw`\u0e00-\u0fff\u1000-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}`
const LETTER = String.raw`(?![${UNSPACED}])[\p{L}\p{N}]\p{M}*`
/** Pasted words often hold soft hyphens and word joiners, which do not show. */
export const LETTERS = String.raw`${LETTER}(?:[\u00ad\u2060]*${LETTER})*`
const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`
const CHARACTER = String.raw`\S(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d\S)*`
const TOKEN = new RegExp(String.raw`${LETTERS}|\s+|${FLAG}|${CHARACTER}`, 'gu')

/** Beyond this many changed words the text was rewritten, and a finer comparison would be slow and unreadable. */
const MOST_EDITS = 300

const tokenize = (text: string) => text.normalize('NFC').match(TOKEN) ?? []

/** What a correction removed and added, word by word. Neighbouring changes join into one phrase. */
export function diffCorrection(original: string, corrected: string): DiffPart[] {
  const changes = diffArrays(tokenize(original), tokenize(corrected), { maxEditLength: MOST_EDITS }) ?? [
    { value: [original.normalize('NFC')], removed: true, added: false },
    { value: [corrected.normalize('NFC')], removed: false, added: true },
  ]
  const parts: DiffPart[] = []
  let phrase = { removed: '', added: '' }

  function endPhrase(followedBy = '') {
    const sharesLastSpace = phrase.removed.endsWith(' ') && phrase.added.endsWith(' ')
    const end = sharesLastSpace ? -1 : undefined
    parts.push(
      { text: phrase.removed.slice(0, end), change: 'removed' },
      { text: phrase.added.slice(0, end), change: 'added' },
      { text: (sharesLastSpace ? ' ' : '') + followedBy, change: 'kept' },
    )
    phrase = { removed: '', added: '' }
  }

  changes.forEach(({ value, removed, added }, index) => {
    const text = value.join('')
    const bridges = !removed && !added && text === ' ' && index > 0 && index < changes.length - 1
    if (removed || bridges) phrase.removed += text
    if (added || bridges) phrase.added += text
    if (!removed && !added && !bridges) endPhrase(text)
  })
  endPhrase()
  return parts.filter(({ text }) => text !== '')
}
