import { describe, expect, test } from 'vitest'
import { palettes, tones } from './colors'

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

test('contrast follows the WCAG formula', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21)
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54)
})

describe.each(Object.entries(palettes))('the %s palette meets WCAG AA', (_, palette) => {
  const grounds = [palette.page, palette.surface, palette.sunken]

  test.each(tones)('%s', (tone) => {
    const { solid, edge, soft, ink } = palette[tone]
    const pairs = [
      [palette.onSolid, solid],
      [palette.onSolid, edge],
      ...[ink, palette.ink, palette.muted].flatMap((text) => [soft, ...grounds].map((ground) => [text, ground])),
    ]
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([])
  })

  test("an input's border can be seen", () => {
    expect(contrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3)
  })
})
