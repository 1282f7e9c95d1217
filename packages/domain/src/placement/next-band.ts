import { levels } from '../profiles/traits'
import type { Band } from './bands'
import { placedLevel, scoreBands, type Answer, type BandScore } from './score'

export const TEST_LENGTH = 20
/** With fewer, a lucky guess or two would pass a band. */
const FEWEST_IN_BAND = 3
export const MOST_IN_BAND = 10

const openingBands: readonly Band[] = ['A1', 'A2', 'B1']

/** How often a learner is taken to be right in the bands up to their level, and in those above it. */
const RIGHT_WITHIN = 0.85
const RIGHT_ABOVE = 0.3

/** The test climbs until its answers are this many times likelier for a lower level than for the highest band asked. */
const ODDS_TO_STOP_CLIMBING = 20

/** For each band, how well being at exactly that level explains the answers, as log odds against A0. */
function logOddsOf(scores: readonly BandScore[]): number[] {
  let sum = 0
  return scores.map(({ asked, correct }) => {
    sum += correct * Math.log(RIGHT_WITHIN / RIGHT_ABOVE)
    sum += (asked - correct) * Math.log((1 - RIGHT_WITHIN) / (1 - RIGHT_ABOVE))
    return sum
  })
}

/** The bands worth another question, the most useful first. A0 is index -1, and has no band. */
function byUsefulness(scores: readonly BandScore[]): (BandScore | undefined)[] {
  const logOdds = logOddsOf(scores)
  const best = Math.max(0, ...logOdds)
  const likeliest = logOdds.indexOf(best)
  const placed = levels.indexOf(placedLevel(scores)) - 1
  const [own, above] = [scores[likeliest], scores[likeliest + 1]]
  return [
    scores.find(({ asked }, index) => asked === 0 && best - logOdds[index]! < Math.log(ODDS_TO_STOP_CLIMBING)),
    // Where the pass mark and the evidence disagree, the higher band was passed by luck or failed by a slip.
    placed === likeliest ? undefined : scores[Math.max(placed, likeliest)],
    ...(own && above && above.asked <= own.asked ? [above, own] : [own, above]),
    scores[likeliest - 1],
    ...scores,
  ]
}

/** The band of the next question, or nothing once the test is over. */
export function nextBand(answers: readonly Answer[]): Band | undefined {
  const left = TEST_LENGTH - answers.length
  if (left <= 0) return undefined
  const scores = scoreBands(answers)
  const owed = scores.find(({ band, asked }) => asked < FEWEST_IN_BAND && (asked > 0 || openingBands.includes(band)))
  const hasRoom = ({ asked }: BandScore) => (asked === 0 ? left >= FEWEST_IN_BAND : asked < MOST_IN_BAND)
  return (owed ?? byUsefulness(scores).find((score) => score && hasRoom(score)))?.band
}
