import { randomInt } from 'node:crypto'
import type { Band } from '@tandem/domain/placement/bands'
import type { AskedItem } from '../../../models/placement'

/**
 * A prompt is a sentence with a gap, a question, or a short text and a question on the next line. It is unique in its
 * language. The right answer comes first here; the options are shuffled each time they are asked.
 */
export type Item = readonly [prompt: string, right: string, wrong: string, wrong: string, wrong: string]

export type Bank = Record<Band, readonly Item[]>

function shuffled<Value>(values: readonly Value[]): Value[] {
  const left = [...values]
  return values.flatMap(() => left.splice(randomInt(left.length), 1))
}

/** A random item of the band that is not among `asked`, and if possible not among `earlier` either. */
export function drawItem(bank: Bank, band: Band, asked: readonly string[], earlier: readonly string[]): AskedItem {
  const unasked = shuffled(bank[band].filter(([prompt]) => !asked.includes(prompt)))
  const item = unasked.find(([prompt]) => !earlier.includes(prompt)) ?? unasked[0]
  if (!item) throw new Error(`The bank has too few items in ${band}.`)
  const [prompt, right, ...wrong] = item
  const options = shuffled([right, ...wrong])
  return { band, prompt, options, correctIndex: options.indexOf(right) }
}
