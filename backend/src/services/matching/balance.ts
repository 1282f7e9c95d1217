import type { LanguageBalance } from '@tandem/domain/matching/schemas'
import { balanceOf } from '@tandem/domain/matching/supply'
import { groupBy, inBatches } from '../../lib/collections'
import { loadExcludedPairs } from '../proposals/excluded-pairs'
import { READ_BATCH, type SeatState } from '../proposals/seat-states'
import { currentNetwork } from './network-cache'

const seatsOf = (states: Iterable<SeatState>) => Array.from(states, ({ seat }) => seat)

/** Every language that the university's learners are waiting for. */
export async function languageBalance(universityId: string): Promise<LanguageBalance[]> {
  const network = await currentNetwork()
  const waiting = network.waitingAt(universityId)
  const learnerIds = [...new Set(waiting.map(({ userId }) => userId))]
  const exclusions = new Map(
    (await inBatches(learnerIds, READ_BATCH, (ids) => loadExcludedPairs(ids))).flatMap((some) => [...some]),
  )
  return [...groupBy(waiting, ({ language }) => language)]
    .map(([language, learners]) =>
      balanceOf(
        seatsOf(learners),
        [...network.speakersOf(language).values()].flatMap((group) => seatsOf(group.waiting)),
        (learner, speaker) => exclusions.get(learner.learnerId)?.has(speaker.learnerId) ?? false,
      ),
    )
    .sort((a, b) => b.shortage - a.shortage || b.learners - a.learners || a.language.localeCompare(b.language))
}
