import { findBlocks } from './markdown'
import { toggleEmphasis, type Edit } from './markdownEmphasis'

const ANY_PREFIX = /^(#{2,6}|-|\d+\.) /

/** Starts each selected line with a prefix in place of any other, or takes it off when they all have it. */
const prefixLines =
  (pattern: RegExp, prefix: (index: number) => string, replaced = ANY_PREFIX) =>
  ({ text, start, end }: Edit): Edit => {
    const from = text.slice(0, start).lastIndexOf('\n') + 1
    const to = `${text}\n`.indexOf('\n', end > start && text[end - 1] === '\n' ? end - 1 : end)
    const lines = text.slice(from, to).split('\n')
    const isGap = (line: string) => line === '' && lines.length > 1
    const marked = lines.every((line) => isGap(line) || pattern.test(line))
    let count = 0
    const middle = lines
      .map((line) => (marked || isGap(line) ? '' : prefix(count++)) + line.replace(replaced, ''))
      .join('\n')
    const last = from + middle.length
    return { text: text.slice(0, from) + middle + text.slice(to), start: start === end ? last : from, end: last }
  }

/** A link stays on one line, and leaves out the line's prefix, brackets, and the stars round its words. */
function wordsToLink({ text, start, end }: Edit) {
  const from = Math.max(start, findBlocks(text).find((block) => block.end > start)?.start ?? end)
  const words = /[^\s*[\]](?:[^\n[\]]*[^\s*[\]\\])?/.exec(text.slice(from, end))
  return words ? { start: from + words.index, end: from + words.index + words[0].length } : { start: end, end }
}

/** Leaves the URL selected, to be typed or pasted over. With no words selected, the cursor waits for them. */
function link(edit: Edit): Edit {
  const { text, start, end } = { ...edit, ...wordsToLink(edit) }
  const head = `${text.slice(0, start)}[${text.slice(start, end)}](`
  const url = 'https://'
  const selection =
    start === end ? { start: start + 1, end: start + 1 } : { start: head.length, end: head.length + url.length }
  return { text: `${head}${url})${text.slice(end)}`, ...selection }
}

export const markdownEdits = {
  bold: toggleEmphasis('bold'),
  italic: toggleEmphasis('italic'),
  // A heading keeps its number, which may be a date.
  heading: prefixLines(/^#{2,6} /, () => '## ', /^(#{2,6}|-) /),
  bullets: prefixLines(/^- /, () => '- '),
  numbers: prefixLines(/^\d+\. /, (index) => `${index + 1}. `),
  link,
}
