import { find } from 'linkifyjs'

export interface TextPart {
  text: string
  /** Set on an http(s) address. */
  href?: string
}

const WEB_ADDRESS = /^(https?:\/\/|www\.)/i
// Chinese and Japanese put no space between an address and the punctuation that follows it.
const FULL_WIDTH_PUNCTUATION = /[\u3001-\u3003\u3008-\u3011\uff01\uff08\uff09\uff0c\uff1a\uff1b\uff1f]/g

/** Cuts a text into its links and the rest. A bare "word.de" is more often a missing space, and stays text. */
export function splitLinks(text: string): TextPart[] {
  if (!/https?:\/\/|www\./i.test(text)) return [{ text }]
  const parts: TextPart[] = []
  let position = 0
  const links = find(text.replace(FULL_WIDTH_PUNCTUATION, ' '), 'url', { defaultProtocol: 'https' })
  for (const { start, end, value, href } of links) {
    if (!WEB_ADDRESS.test(value)) continue
    if (start > position) parts.push({ text: text.slice(position, start) })
    parts.push({ text: value, href })
    position = end
  }
  if (position < text.length) parts.push({ text: text.slice(position) })
  return parts
}
