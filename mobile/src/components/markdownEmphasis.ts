import { findBlocks } from './markdown'
import { findMarks, WORD_JOINER, type Emphasis } from './markdownMarks'

// Bold and italic are changed letter by letter, and the stars are then written afresh, so that they always pair.

export interface Selection {
  start: number
  end: number
}

export interface Edit extends Selection {
  text: string
}

/** A character, or a link's brackets and URL, which no star may enter. */
interface Letter extends Record<Emphasis, boolean> {
  text: string
  selected: boolean
}

/** Stands for what will be typed at the cursor. Stored text cannot hold it. */
const CURSOR = '\0'
const PLAIN = { bold: false, italic: false }

const isInked = ({ text }: Letter) => text.trim() !== ''

function readLetters({ text, start, end }: Edit): Letter[] {
  const marks = new Map(findMarks(text).map((mark) => [mark.start, mark]))
  const letters: Letter[] = []
  let format = PLAIN
  for (let at = 0, next; at < text.length; at = next) {
    const mark = marks.get(at)
    next = mark?.end ?? at + 1
    if (mark && !('href' in mark.change)) format = { ...format, ...mark.change }
    else letters.push({ text: text.slice(at, next), selected: at >= start && next <= end, ...format })
  }
  return letters
}

/** Marks must touch a word: a space keeps its format only between two letters that have it, and a line break has none. */
function trimFormats(letters: Letter[]): void {
  for (const order of [letters, [...letters].reverse()]) {
    let neighbour = PLAIN
    for (const letter of order) {
      if (letter.text === '\n') neighbour = PLAIN
      if (!isInked(letter)) {
        letter.bold &&= neighbour.bold
        letter.italic &&= neighbour.italic
      }
      neighbour = letter
    }
  }
}

function spell(letters: Letter[], { star, guard }: { star: string; guard: string }): Edit {
  const written = { text: '', start: -1, end: -1 }
  let format = PLAIN
  for (const letter of [...letters, { ...PLAIN, text: '', selected: false }]) {
    const stars = (letter.bold === format.bold ? '' : '**') + (letter.italic === format.italic ? '' : '*')
    if (stars) written.text += guard + stars + guard
    const isChosen = letter.selected && isInked(letter)
    if (isChosen && written.start < 0) written.start = written.text.length
    written.text += letter.text === '*' ? star : letter.text
    if (isChosen) written.end = written.text.length
    format = letter
  }
  return written
}

/** The simplest Markdown that parses back to these letters. */
function writeLetters(letters: Letter[]): Edit {
  trimFormats(letters)
  const looksOf = (all: Letter[]) => all.map(({ text, bold, italic }) => `${text}${+bold}${+italic}`).join('')
  for (const star of ['*', '\\*']) {
    const written = spell(letters, { star, guard: '' })
    if (looksOf(readLetters(written)) === looksOf(letters)) return written
  }
  return spell(letters, { star: '\\*', guard: WORD_JOINER })
}

/** Lets `change` alter the letters of each block that the selection touches. */
function changeSelected(edit: Edit, change: (blocks: Letter[][]) => void): Edit {
  const { text, start, end } = edit
  const touched = findBlocks(text)
    .filter((block) => block.start < end && block.end > start)
    .map((block) => {
      const words = text.slice(block.start, block.end)
      return { ...block, letters: readLetters({ text: words, start: start - block.start, end: end - block.start }) }
    })
    .filter(({ letters }) => letters.some((letter) => letter.selected && isInked(letter)))
  if (touched.length === 0) return edit
  change(touched.map(({ letters }) => letters))

  const result = { text: '', start: -1, end: -1 }
  let position = 0
  for (const block of touched) {
    const written = writeLetters(block.letters)
    result.text += text.slice(position, block.start)
    if (result.start < 0) result.start = result.text.length + written.start
    result.end = result.text.length + written.end
    result.text += written.text
    position = block.end
  }
  return { ...result, text: result.text + text.slice(position) }
}

function changeAtCursor(text: string, at: number, change: (blocks: Letter[][]) => void): Edit {
  const changed = changeSelected({ text: text.slice(0, at) + CURSOR + text.slice(at), start: at, end: at + 1 }, change)
  const { start } = changed
  return { text: changed.text.slice(0, start) + changed.text.slice(start + 1), start, end: start }
}

/** Switches the format of the selection, or of what will be typed at the cursor. */
export const toggleEmphasis =
  (emphasis: Emphasis) =>
  (edit: Edit): Edit => {
    function toggle(blocks: Letter[][]) {
      const selected = blocks.flat().filter((letter) => letter.selected)
      const isOn = selected.filter(isInked).every((letter) => letter[emphasis])
      for (const letter of selected) letter[emphasis] = !isOn
    }
    return edit.start === edit.end ? changeAtCursor(edit.text, edit.start, toggle) : changeSelected(edit, toggle)
  }

/** The edit that keeps marks working when a space or a line break was just typed against them, if one is needed. */
export function repairMarksAfterTyping(before: string, after: string): Edit | undefined {
  if (after.length !== before.length + 1) return undefined
  let at = 0
  while (before[at] === after[at]) at++
  const typed = after.charAt(at)
  if (typed.trim() || !/^\u2060?\*/.test(before.slice(at, at + 2))) return undefined

  let [isInMarks, isFirst] = [false, false]
  const moved = changeAtCursor(before, at, ([letters = []]) => {
    const index = letters.findIndex(({ selected }) => selected)
    const [previous = PLAIN, cursor] = [letters[index - 1], letters[index]!]
    isInMarks = cursor.bold || cursor.italic
    isFirst = (cursor.bold && !previous.bold) || (cursor.italic && !previous.italic)
    if (typed === '\n') Object.assign(cursor, PLAIN)
    letters.splice(index, 0, { ...cursor, text: typed })
  })
  if (!isInMarks) return undefined
  if (isFirst || typed === '\n') return moved
  // Between a space and a word, a closing star would be read as an opening one.
  if (!/^(?:\*|\*{3})[^\s*]/.test(before.slice(at, at + 4))) return undefined
  return { text: after.slice(0, at + 1) + WORD_JOINER + before.slice(at), start: at + 1, end: at + 1 }
}
