import type { LanguageBalance } from '@tandem/domain/matching/contract-shapes'
import { onlineCircleOf } from '@tandem/domain/matching/rules'
import { groupBy } from '../../lib/collections'
import type { Network } from './network'
import { currentNetwork } from './network-view'
import type { SeatState } from './seat-states'

const OFFERED_SHOWN = 3

function balanceOf(language: string, learners: SeatState[], network: Network, universityId: string): LanguageBalance {
  const offers = new Map<string, number>()
  const circles = new Set<unknown>()
  for (const { seat } of learners) {
    for (const spoken of seat.nativeLanguages) offers.set(spoken, (offers.get(spoken) ?? 0) + 1)
    circles.add(onlineCircleOf(seat))
  }
  circles.delete(null)

  let [own, partners] = [0, 0]
  for (const tally of network.waitingSpeakersOf(language)) {
    if (tally.universityId === universityId) own += tally.learners
    else if (circles.has(tally.circle) && tally.languages.some((wanted) => offers.has(wanted)))
      partners += tally.learners
  }
  return {
    language,
    learners: learners.length,
    ownSpeakers: own,
    partnerSpeakers: partners,
    shortage: Math.max(learners.length - own - partners, 0),
    offered: [...offers]
      .sort(([, a], [, b]) => b - a)
      .slice(0, OFFERED_SHOWN)
      .map(([offered]) => offered),
  }
}

/** Every language that the university's waiting learners learn or speak. */
export async function languageBalance(universityId: string): Promise<LanguageBalance[]> {
  const network = await currentNetwork()
  const waiting = network.waitingAt(universityId)
  const learners = groupBy(waiting, ({ language }) => language)
  const languages = new Set(learners.keys())
  for (const { seat } of waiting) for (const spoken of seat.nativeLanguages) languages.add(spoken)
  return [...languages]
    .sort()
    .map((language) => balanceOf(language, learners.get(language) ?? [], network, universityId))
    .sort((a, b) => b.shortage - a.shortage || b.learners - a.learners)
}
