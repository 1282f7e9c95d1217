import { splitLinks } from '@tandem/domain/conversations/links'
import { findMarks, type TextFormat } from './markdownMarks'

// Only what the toolbar writes is formatting. Full Markdown would eat what learners type: 10~15, (___), Tutor*innen.

/** Each block and each run becomes a view. */
const MOST_VIEWS = 5000
const DEEPEST = 4
const PREFIX = /^(?:#{2,6}|([ \t]*)(-|\d{1,9}\.)) /

interface BlockShape {
  kind: 'paragraph' | 'heading' | 'item'
  /** An item's "-" or number, as typed. */
  marker?: string
  depth: number
}

export interface TextRun extends TextFormat {
  text: string
}

export interface Block extends BlockShape {
  runs: TextRun[]
}

/** Where each block's words are. A block goes on until a blank line or the next prefix; a heading is one line. */
export function findBlocks(text: string) {
  const blocks: (BlockShape & { start: number; end: number })[] = []
  for (const { 0: line, index } of text.matchAll(/[^\r\n]+/g)) {
    if (!line.trim()) continue
    const [prefix = '', indent = '', marker] = PREFIX.exec(line) ?? []
    const [last, end] = [blocks.at(-1), index + line.length]
    if (!prefix && last && last.kind !== 'heading' && /^\r?\n$/.test(text.slice(last.end, index))) {
      last.end = end
    } else {
      const kind = marker ? 'item' : prefix ? 'heading' : 'paragraph'
      const depth = Math.min(indent.replaceAll('\t', '  ').length >> 1, DEEPEST)
      blocks.push({ kind, marker, depth, start: index + prefix.length, end })
    }
  }
  return blocks
}

function readRuns(words: string): TextRun[] {
  const runs: TextRun[] = []
  let format: TextFormat = { bold: false, italic: false }
  let position = 0
  for (const { start, end, change } of [...findMarks(words), { start: words.length, end: 0, change: {} }]) {
    const text = words.slice(position, start)
    if (text) for (const part of format.href ? [{ text }] : splitLinks(text)) runs.push({ ...format, ...part })
    format = { ...format, ...change }
    position = end
  }
  return runs
}

/** A text with more pieces than a screen can draw comes back as one plain block. */
export function readMarkdown(text: string): Block[] {
  const blocks = findBlocks(text).map(({ start, end, ...shape }) => ({
    ...shape,
    runs: readRuns(text.slice(start, end)),
  }))
  const views = blocks.reduce((count, { runs }) => count + 1 + runs.length, 0)
  return views <= MOST_VIEWS ? blocks : [{ kind: 'paragraph', depth: 0, runs: [{ text, bold: false, italic: false }] }]
}

export const plainTextOf = ({ runs }: Block) => runs.map(({ text }) => text).join('')
