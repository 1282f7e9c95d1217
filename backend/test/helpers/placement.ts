import { bands } from '@tandem/domain/placement/bands'
import { banks } from '../../src/services/placement/bank'

export const itemsOf = (language) =>
  bands.flatMap((band) => banks[language][band].map(([prompt, right, ...wrong]) => ({ band, prompt, right, wrong })))

/** What the bank says of a question, as the API gives it. */
export const keyTo = (language, { passage, prompt }) =>
  itemsOf(language).find((item) => item.prompt === (passage ? `${passage}\n${prompt}` : prompt))

/** Says for each band in turn whether to answer rightly: wrong on the first five from B2 up, which makes 15 of 20. */
export function fifteenOfTwenty() {
  let wrong = 0
  return (band) => band < 'B2' || wrong++ >= 5
}
