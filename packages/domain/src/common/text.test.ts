import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fold, requiredText } from './text'

const Note = requiredText('A note', 5)

test('length counts code points, after trimming', () => {
  expect(Note.parse(' 😀😀😀😀😀\n')).toBe('😀😀😀😀😀')
  expect(Note.safeParse('abcde😀').error.issues[0].message).toBe('A note can have at most 5 characters.')
})

test('half a surrogate pair is refused', () => {
  expect(Note.safeParse('😀'.slice(0, 1)).success).toBe(false)
})

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => fold(text.normalize('NFC')) === fold(text.normalize('NFD'))),
    { seed: 1 },
  )
  expect(fold('  İSTANBUL   Œuvre ')).toBe('istanbul oeuvre')
})
