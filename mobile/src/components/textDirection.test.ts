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
