import { i18n } from '.'
import { expect, test } from '@jest/globals'
import { isRightToLeft } from './textDirection'

test.each([
  ['نلتقي في Room 12 غدًا!', true],
  ['12 😀 שלום', true],
  ['Room 12 غدًا', false],
  ['我喜欢学习中文', false],
  ['', false],
])('"%s" takes the direction of its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected)
})

test('a sentence isolates a right-to-left name, and leaves any other as typed', () => {
  const typing = (names: string) => i18n.t('conversation.typing', { names, count: 1 })
  expect(typing('ليلى')).toBe('\u200e\u2068ليلى\u2069 is typing…')
  expect(typing("O'Neil <李雷>")).toBe("O'Neil <李雷> is typing…")
})
