import { bands, GAP, testedLanguages } from '@tandem/domain/placement/bands'
import { MOST_IN_BAND } from '@tandem/domain/placement/next-band'
import { describe, expect, test } from 'vitest'
import { banks } from '../../src/services/placement/bank'
import { drawItem } from '../../src/services/placement/bank/draw'
import { itemsOf } from '../helpers/placement'

describe.each(testedLanguages)('the %s bank', (language) => {
  const items = itemsOf(language)

  test('has more items in each band than one attempt can use, and no prompt twice', () => {
    for (const band of bands) expect(banks[language][band].length).toBeGreaterThan(MOST_IN_BAND)
    expect(new Set(items.map(({ prompt }) => prompt.toLowerCase())).size).toBe(items.length)
  })

  test('gives each item four different options, and either one gap or a question', () => {
    for (const { prompt, right, wrong } of items) {
      expect(new Set([right, ...wrong].map((option) => option.trim().toLowerCase())).size, prompt).toBe(4)
      expect(prompt.split('\n').length, prompt).toBeLessThanOrEqual(2)
      if (prompt.includes(GAP)) expect(prompt.match(/_+/g), prompt).toEqual([GAP])
      else expect(prompt).toMatch(/\?$/)
    }
  })

  test('has reading in every band', () => {
    expect(new Set(items.filter(({ prompt }) => prompt.includes('\n')).map(({ band }) => band))).toEqual(new Set(bands))
  })

  test.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('does not reward or punish always picking the %s option', (_name, extreme) => {
    const chances = items.map(({ right, wrong }) => {
      const lengths = [right, ...wrong].map(({ length }) => length)
      const picked = extreme(...lengths)
      return right.length === picked ? 1 / lengths.filter((length) => length === picked).length : 0
    })
    const share = chances.reduce((sum, chance) => sum + chance) / items.length
    expect(Math.abs(share - 0.25)).toBeLessThan(0.08)
  })

  test('puts the right answer in each position equally often', () => {
    const draws = Array.from({ length: 6000 }, (_, n) => drawItem(banks[language], bands[n % bands.length], [], []))
    const rightOf = new Map(items.map(({ prompt, right }) => [prompt, right]))
    expect(draws.filter(({ prompt, options, correctIndex }) => options[correctIndex] !== rightOf.get(prompt))).toEqual(
      [],
    )
    // The margin is nine standard deviations, so chance never fails this.
    for (const position of [0, 1, 2, 3])
      expect(draws.filter(({ correctIndex }) => correctIndex === position).length / draws.length).toBeCloseTo(0.25, 1)
  })
})
