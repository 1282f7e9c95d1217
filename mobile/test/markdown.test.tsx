import { describe, expect, it } from '@jest/globals'
import * as fc from 'fast-check'
import { plainTextOf, readMarkdown } from '@/components/markdown'
import { repairMarksAfterTyping, toggleEmphasis, type Edit } from '@/components/markdownEmphasis'

const runsOf = (text: string) => readMarkdown(text).flatMap(({ runs }) => runs)

/** Bold as {…}, italic as ‹…›, and a link's URL after an arrow. */
const shown = (source: string) =>
  runsOf(source)
    .map(({ text, bold, italic, href }) => {
      const slanted = italic ? `‹${text}›` : text
      return (bold ? `{${slanted}}` : slanted) + (href ? `→${href}` : '')
    })
    .join('')

describe('reading', () => {
  it.each([
    'jede*r Lehrer*in und der*die Schüler*in',
    'Lehrer*innen/Schüler*innen, Arzt*Ärztin oder Herr*Frau X',
    '2*3*4 and 5 * 3 * 2',
    '*goed and *eated are wrong',
    'Name*, e-mail*, phone*',
    'Je (***) et tu (***). Il ***, elle ***.',
    'snake_case_name, _this_ and __that__',
    'l`eau et l`air, ~~so~~ ¯\\_(ツ)_/¯ &amp;',
    '> 5 people\n# of words\n* see below\n+ 3\n---\n===',
    'walk[verb](ed)',
  ])('leaves %j as typed', (text) => {
    expect(readMarkdown(text)).toMatchObject([{ kind: 'paragraph', runs: [{ text, bold: false, italic: false }] }])
  })

  it.each([
    ['un*believ*able, *un*happy, mang*eons*', 'un‹believ›able, ‹un›happy, mang‹eons›'],
    ['*parl*er et *chant*er', '‹parl›er et ‹chant›er'],
    ['mang*er* et parl*e*nt, le*s a*mis', 'mang‹er› et parl‹e›nt, le‹s a›mis'],
    ['Lehrer*innen* und *Lehrer*in', 'Lehrer‹innen› und ‹Lehrer›in'],
    ['*Nachbar*innen und Tutor*innen*', '‹Nachbar*innen und Tutor*innen›'],
    ['Nachbar*innen sind *nett*, **Tutor*innen** auch', 'Nachbar*innen sind ‹nett›, {Tutor*innen} auch'],
    ['今天*很*好，**“真的”**吗', '今天‹很›好，{“真的”}吗'],
    ['***a*** **b *c*** *d **e** f*', '{‹a›} {b }{‹c›} ‹d ›{‹e›}‹ f›'],
    ['**word ** and *word *', '{word } and ‹word ›'],
    ['**one\ntwo** **a****b**', '{one\ntwo} {a}{b}'],
    ['[**map**](https://a.example/Lyon_(ville))', '{map}→https://a.example/Lyon_(ville)'],
    [
      '[a](https://https://a.example) [b](www.b.example) [c](https://)',
      'a→https://a.example b→https://www.b.example c',
    ],
    ['[](https://a.example)', 'https://a.example→https://a.example'],
    ['https://a.example/*/x*y', 'https://a.example/*/x*y→https://a.example/*/x*y'],
  ])('formats %j', (text, expected) => {
    expect(shown(text)).toBe(expected)
  })

  it('reads an item of 9,990 tabs', () => {
    const text = `${'\t'.repeat(9990)}x`
    expect(readMarkdown(`- ${text}`)).toMatchObject([{ kind: 'item', runs: [{ text }] }])
  })

  it.each(['>', '*', '*a ', '_a ', '~~a ', '[a](', '[', '> - ', '- a\n', '*a* '])(
    'keeps 20,000 characters of %j as one plain text',
    (unit) => {
      const text = `${unit.repeat(20_000 / unit.length)}x`
      expect(runsOf(text)).toEqual([{ text, bold: false, italic: false }])
    },
  )

  it('formats a long text with many marks and gaps to fill', () => {
    const part =
      '## Step\n\nAsk **where** and *when*: je ____ au ____.\n\n1. One\n   - [a](https://uni.example)\n2. Two\n\n'
    const blocks = readMarkdown(part.repeat(200))
    expect(blocks.filter(({ kind }) => kind === 'heading')).toHaveLength(200)
    expect(blocks.filter(({ depth }) => depth === 1).map(plainTextOf)).toEqual(Array(200).fill('a'))
  })
})

describe('writing', () => {
  /** Types the keys, of which B and I are the toolbar's buttons. */
  function write(keys: string, following = '') {
    let edit: Edit = { text: following, start: 0, end: 0 }
    for (const key of keys) {
      const { text, start } = edit
      const typed = text.slice(0, start) + key + text.slice(start)
      if (key === 'B' || key === 'I') edit = toggleEmphasis(key === 'B' ? 'bold' : 'italic')(edit)
      else edit = repairMarksAfterTyping(text, typed) ?? { text: typed, start: start + 1, end: start + 1 }
    }
    return shown(edit.text)
  }

  it.each([
    ['a BwordB b', 'a {word} b'],
    ['Btwo words Bb', '{two words} b'],
    ['aB wordB', 'a {word}'],
    ['Ba IbI cB d', '{a }{‹b›}{ c} d'],
    ['BIaBI b', '{‹a›} b'],
    ['BTitle\n\n- a', '{Title}a'],
    ['a BBIIb', 'a b'],
  ])('%j gives %j', (keys, expected) => {
    expect(write(keys)).toBe(expected)
  })

  it('slants words that are typed in front of another', () => {
    expect(write('Iso very ', 'good')).toBe('‹so very ›good')
  })

  it('changes the look of exactly the selected letters, whatever the text', () => {
    const piece = fc.constantFrom(..."ab 2.,'(好。*_\\\n)", 'innen', '**', 'Tutor*in')
    const emphasis = fc.constantFrom('bold' as const, 'italic' as const)
    const part = fc.string({ unit: piece, maxLength: 6 })
    const lettersOf = (source: string) =>
      runsOf(source).flatMap((run) => Array.from(run.text.replace(/\s/g, ''), (text) => ({ ...run, text })))

    fc.assert(
      fc.property(part, part, part, emphasis, (head, middle, tail, look) => {
        const text = `${head}x${middle}y${tail}`
        const letters = lettersOf(text)
        const placeOf = (letter: string) => letters.findIndex((each) => each.text === letter)
        const selected = letters.slice(placeOf('x'), placeOf('y') + 1)
        const isOn = selected.every((letter) => letter[look])
        for (const letter of selected) letter[look] = !isOn
        const edit = toggleEmphasis(look)({ text, start: head.length, end: text.length - tail.length })
        expect(lettersOf(edit.text)).toEqual(letters)
      }),
      { seed: 1, numRuns: 2000 },
    )
  })
})
