import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { diffCorrection, type DiffPart } from './diff'
import { inSameGroup, interleave } from './grouping'
import { splitLinks } from './links'

const signs = { kept: ['', ''], removed: ['[-', ']'], added: ['[+', ']'] }
const marked = (parts: DiffPart[]) => parts.map(({ text, change }) => signs[change].join(text)).join('')
const side = (parts: DiffPart[], skipped: DiffPart['change']) =>
  parts.map(({ text, change }) => (change === skipped ? '' : text)).join('')

describe('diffCorrection', () => {
  test.each([
    ["J'ai allé à l'ecole", "Je suis allé à l'école", "[-J'ai][+Je suis] allé à l'[-ecole][+école]"],
    ['I have twenty years', 'I am 20 years old', 'I [-have twenty][+am 20] years[+ old]'],
    ['我昨天去学校', '我昨天去了学校', '我昨天去[+了]学校'],
    ['私わ学生です', '私は学生です', '私[-わ][+は]学生です'],
    ['ฉันกินขาว', 'ฉันกินข้าว', 'ฉันกิน[-ข][+ข้]าว'],
    ['나는 학교를 가요', '나는 학교에 가요', '나는 [-학교를][+학교에] 가요'],
    ['أنا ذهب إلى البيت', 'أنا ذهبت إلى البيت', 'أنا [-ذهب][+ذهبت] إلى البيت'],
    ['ok 👍🏻 from 🇫🇷', 'ok 👍🏿 from 🇫🇮', 'ok [-👍🏻][+👍🏿] from [-🇫🇷][+🇫🇮]'],
    ['cafe\u0301', 'café', 'café'],
  ])('%s → %s', (original, corrected, expected) => {
    expect(marked(diffCorrection(original, corrected))).toBe(expected)
  })

  test('a long text that was rewritten is shown as replaced', () => {
    expect(diffCorrection('我'.repeat(2000), '你'.repeat(2000)).map(({ change }) => change)).toEqual([
      'removed',
      'added',
    ])
  })

  test('both texts can be read back from the parts', () => {
    const text = fc.string({
      unit: fc.oneof(fc.constantFrom(...'ab 中\n.'), fc.string({ unit: 'grapheme', size: '-2' })),
    })
    fc.assert(
      fc.property(text, text, (original, corrected) => {
        const parts = diffCorrection(original, corrected)
        expect(side(parts, 'added')).toBe(original.normalize('NFC'))
        expect(side(parts, 'removed')).toBe(corrected.normalize('NFC'))
      }),
      { seed: 1 },
    )
  })
})

describe('splitLinks', () => {
  test.each([
    ['See https://uni.example/a?b=1.', ['https://uni.example/a?b=1']],
    [
      '(http://uni.example/Lyon_(ville)) or www.example.org',
      ['http://uni.example/Lyon_(ville)', 'https://www.example.org'],
    ],
    ['看看https://uni.example/a。好吗', ['https://uni.example/a']],
    ['javascript:alert(1) ftp://uni.example file:///etc mailto:a@uni.example https://', []],
    ['Ciao.It is late', []],
  ])('%s', (text, hrefs) => {
    const parts = splitLinks(text)
    expect(parts.flatMap(({ href }) => href ?? [])).toEqual(hrefs)
    expect(parts.map((part) => part.text).join('')).toBe(text)
  })
})

describe('grouping', () => {
  const at = (day: number, hour: number, minute: number, senderId?: string) => ({
    at: new Date(2027, 2, day, hour, minute).toISOString(),
    senderId,
  })

  test('a group ends with another sender, a pause or midnight', () => {
    expect(inSameGroup(at(1, 10, 0, 'ana'), at(1, 10, 5, 'ana'))).toBe(true)
    expect(inSameGroup(at(1, 10, 0, 'ana'), at(1, 10, 6, 'ana'))).toBe(false)
    expect(inSameGroup(at(1, 10, 0, 'ana'), at(1, 10, 1, 'ben'))).toBe(false)
    expect(inSameGroup(at(1, 23, 59, 'ana'), at(2, 0, 1, 'ana'))).toBe(false)
    expect(inSameGroup(at(1, 10, 0), at(1, 10, 0))).toBe(false)
  })

  test('extras go in by date, and messages stay in order when the clock was set back', () => {
    const [first, second, third] = [at(1, 10, 0, 'ana'), at(1, 9, 0, 'ben'), at(1, 12, 0, 'ana')]
    const [between, last] = [at(1, 11, 0), at(1, 13, 0)]
    expect(interleave([first, second, third], [last, between])).toEqual([first, second, between, third, last])
  })
})
