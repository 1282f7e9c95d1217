import { expect, test } from 'vitest'
import { fault } from './faults'
import { requiredText, spellingOf } from './text'

const Note = requiredText('staffNote', 5)

test('length counts code points, after trimming', () => {
  expect(Note.parse(' 😀😀😀😀😀\n')).toBe('😀😀😀😀😀')
  expect(Note.safeParse('abcde😀').error.issues[0].message).toBe(
    fault({ key: 'rules.tooLong.staffNote', facts: { max: 5 } }),
  )
})

test('half a surrogate pair is refused', () => {
  expect(Note.safeParse('😀'.slice(0, 1)).success).toBe(false)
})

test('a word is the same in any case and composition, but not with other accents', () => {
  expect(spellingOf(' SCHO\u0308\u00adN ')).toBe(spellingOf('schön'))
  expect(spellingOf('l’eau')).toBe(spellingOf("l'eau"))
  expect(spellingOf('schön')).not.toBe(spellingOf('schon'))
})

test.each(['\u200b', ' \u2060\u00ad ', '\u3164', '\u2800', '\u200f\ufe0f'])(
  '%j is empty, since nothing shows',
  (text) => {
    expect(Note.safeParse(text).error.issues).toMatchObject([{ message: fault('rules.empty.staffNote') }])
  },
)

test('invisible characters beside visible ones are kept', () => {
  for (const text of ['👩\u200d🎓', 'a\u200cb', '❤\ufe0f']) expect(Note.parse(text)).toBe(text)
})
