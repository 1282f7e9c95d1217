import { starterTopics, type StarterTopic } from '../conversations/message'
import type { OwnContext } from './context'
import { problemOf } from './tandem-problem'

/** Every topic, with those that fit the learner first. */
export function starterTopicsFor({ targets, tandems }: OwnContext, now: number): StarterTopic[] {
  const fits: Record<StarterTopic, boolean> = {
    finding_partner: targets.some(({ tandemId }) => !tandemId),
    partner_silent: tandems.some((tandem) => problemOf(tandem, now) !== null),
    what_to_practise: true,
    my_level: true,
    other: false,
  }
  return [...starterTopics].sort((a, b) => Number(fits[b]) - Number(fits[a]))
}
