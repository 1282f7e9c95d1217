import { Lexer, Tokenizer, type Token } from 'marked'

const MAX_DEPTH = 12
/** In characters scanned. 20,000 characters with marks on every line use about half of it. */
const MAX_WORK = 1_000_000
/** What a block or a run of text counts for, since each becomes a view. */
const STEP = 75

/**
 * Leaves HTML, tables, link definitions and indented lines as text. It also counts its work and throws past a limit,
 * because marked takes seconds over thousands of unclosed marks, and overflows the stack on deep nesting.
 */
class BoundedTokenizer extends Tokenizer {
  private depth = 0
  private work = 0

  private spend(amount: number) {
    this.work += amount
    if (this.work > MAX_WORK || this.depth > MAX_DEPTH) throw new RangeError('The text is too intricate to format.')
  }

  /** A mark that opens and never closes was looked for to the end of `source`. */
  private nested<Found extends Token>(source: string, opener: RegExp | null, read: () => Found | undefined) {
    this.depth += 1
    const found = read()
    this.depth -= 1
    this.spend(found ? found.raw.length : opener?.test(source) ? source.length : 0)
    return found
  }

  // The lexer tries `space` first for each block, and `escape` first for each run of text.
  override space(source: string) {
    this.spend(STEP)
    return super.space(source)
  }
  override escape(source: string) {
    this.spend(STEP)
    return super.escape(source)
  }
  override blockquote(source: string) {
    return this.nested(source, null, () => super.blockquote(source))
  }
  override list(source: string) {
    const list = this.nested(source, null, () => super.list(source))
    this.spend((list?.items.length ?? 0) * STEP)
    return list
  }
  override link(source: string) {
    return this.nested(source, /^!?\[/, () => super.link(source))
  }
  override emStrong(source: string, masked: string, before?: string) {
    return this.nested(source, /^[*_]/, () => super.emStrong(source, masked, before))
  }
  override del(source: string, masked: string, before?: string) {
    return this.nested(source, /^~/, () => super.del(source, masked, before))
  }
  override html = () => undefined
  override tag = () => undefined
  override table = () => undefined
  override def = () => undefined
  override code = () => undefined
}

/** A text that is too intricate to format comes back as one plain block. */
export function readMarkdown(text: string): Token[] {
  try {
    return Lexer.lex(text, { gfm: true, breaks: true, tokenizer: new BoundedTokenizer() })
  } catch {
    return [{ type: 'text', raw: text, text }]
  }
}
