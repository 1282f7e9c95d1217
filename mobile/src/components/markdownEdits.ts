export interface Selection {
  start: number
  end: number
}

export interface Edit extends Selection {
  text: string
}

/** Puts marks round the selected words, or takes them off again. Markdown ignores marks that touch a space. */
const surround =
  (mark: string) =>
  ({ text, start, end }: Edit): Edit => {
    const selected = text.slice(start, end)
    const words = selected.trim()
    const from = start + selected.length - selected.trimStart().length
    const [before, after] = [text.slice(0, from), text.slice(from + words.length)]
    // Two stars are bold, not italic twice over; three are both.
    const isBoldOnly = mark === '*' && before.endsWith('**') && !before.endsWith('***')
    const marked = before.endsWith(mark) && after.startsWith(mark) && !isBoldOnly
    const head = marked ? before.slice(0, -mark.length) : before + mark
    const tail = marked ? after.slice(mark.length) : mark + after
    // Nor does a mark reach from one paragraph or list item to the next.
    const middle = marked
      ? words.replaceAll(`${mark}\n`, '\n').replaceAll(`\n${mark}`, '\n')
      : words.replace(/\s*\n\s*(?:#+ |[-*] |\d+\. )?/g, (gap) => mark + gap + mark)
    return { text: head + middle + tail, start: head.length, end: head.length + middle.length }
  }

const ANY_PREFIX = /^(#+|[-*]|\d+\.) /

/** Starts each selected line with a prefix in place of any other, or takes it off when they all have it. */
const prefixLines =
  (pattern: RegExp, prefix: (index: number) => string) =>
  ({ text, start, end }: Edit): Edit => {
    const from = text.slice(0, start).lastIndexOf('\n') + 1
    const to = `${text}\n`.indexOf('\n', end > start && text[end - 1] === '\n' ? end - 1 : end)
    const lines = text.slice(from, to).split('\n')
    const isGap = (line: string) => line === '' && lines.length > 1
    const marked = lines.every((line) => isGap(line) || pattern.test(line))
    let count = 0
    const middle = lines
      .map((line) => (marked || isGap(line) ? '' : prefix(count++)) + line.replace(ANY_PREFIX, ''))
      .join('\n')
    const last = from + middle.length
    return { text: text.slice(0, from) + middle + text.slice(to), start: start === end ? last : from, end: last }
  }

/** Leaves the address selected, to be typed or pasted over. With no words selected, the cursor waits for them. */
function link({ text, start, end }: Edit): Edit {
  const head = `${text.slice(0, start)}[${text.slice(start, end)}](`
  const address = 'https://'
  const selection =
    start === end ? { start: start + 1, end: start + 1 } : { start: head.length, end: head.length + address.length }
  return { text: `${head}${address})${text.slice(end)}`, ...selection }
}

export const markdownEdits = {
  bold: surround('**'),
  // An underscore would do nothing inside a word, or in Chinese.
  italic: surround('*'),
  heading: prefixLines(/^#+ /, () => '## '),
  bullets: prefixLines(/^[-*] /, () => '- '),
  numbers: prefixLines(/^\d+\. /, (index) => `${index + 1}. `),
  link,
}
