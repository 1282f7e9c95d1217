import type { LanguageBalance } from '@tandem/domain/matching/contract-shapes'
import { onlineCircleOf } from '@tandem/domain/matching/rules'
import { groupBy } from '../../lib/collections'
import type { Network } from './network'
import { currentNetwork } from './network-view'
import type { SeatState } from './seat-states'

const OFFERED_SHOWN = 3

function balanceOf(language: string, waiting: SeatState[], network: Network, universityId: string): LanguageBalance {
  const learners = waiting.filter((state) => state.language === language)
  const offers = groupBy(
    learners.flatMap(({ seat }) => seat.nativeLanguages),
    (spoken) => spoken,
  )
  const circles = new Set(learners.map(({ seat }) => onlineCircleOf(seat)).filter((circle) => circle !== null))
  const speaking = waiting.filter(({ seat }) => seat.nativeLanguages.includes(language))
  const ownSpeakers = new Set(speaking.map(({ userId }) => userId))

  const partnerSpeakers = new Set<string>()
  for (const offered of offers.keys()) {
    const { open = [], taken = [] } = network.speakersOf(language).get(offered) ?? {}
    for (const { isWaiting, seat } of [...open, ...taken]) {
      const circle = isWaiting && seat.universityId !== universityId && onlineCircleOf(seat)
      if (circle && circles.has(circle)) partnerSpeakers.add(seat.learnerId)
    }
  }
  return {
    language,
    learners: learners.length,
    ownSpeakers: ownSpeakers.size,
    partnerSpeakers: partnerSpeakers.size,
    shortage: Math.max(learners.length - ownSpeakers.size - partnerSpeakers.size, 0),
    offered: [...offers]
      .sort(([, a], [, b]) => b.length - a.length)
      .slice(0, OFFERED_SHOWN)
      .map(([offered]) => offered),
  }
}

/** Every language that the university's waiting learners learn or speak. */
export async function languageBalance(universityId: string): Promise<LanguageBalance[]> {
  const network = await currentNetwork()
  const waiting = network.waitingAt(universityId)
  const languages = new Set(waiting.flatMap(({ seat }) => [seat.language, ...seat.nativeLanguages]))
  return [...languages]
    .sort()
    .map((language) => balanceOf(language, waiting, network, universityId))
    .sort((a, b) => b.shortage - a.shortage || b.learners - a.learners)
}
