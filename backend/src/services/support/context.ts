import { MINUTE_MS } from '@tandem/domain/common/values'
import { minutesOf } from '@tandem/domain/meetings/hours'
import { greetingName } from '@tandem/domain/accounts/account'
import type { Profile } from '@tandem/domain/profiles/profile'
import { freeTimeOf, sharedHours, sharedRanges } from '@tandem/domain/profiles/shared-time'
import { LAST_MEETINGS_SHOWN, type LearnerContext, type TandemContext } from '@tandem/domain/support/context'
import { endingFor } from '@tandem/domain/support/ending'
import { daysSince } from '@tandem/domain/support/tandem-problem'
import { DEFAULT_LOCALE } from '@tandem/i18n/locales'
import { toInstant } from '../../lib/time'
import type { TandemRow } from '../../models/tandem'
import { noSuchConversation } from '../conversations/participants'
import { tandemSeenBy } from '../partners/find-tandems'
import { partnerNameIn } from '../partners/views'
import { activityOf } from './activity'
import { loadContextSources, type ContextSources } from './context-sources'

function basicsOf(tandem: TandemRow, learnerId: string, { users, universityOf }: ContextSources) {
  const { partnerId, learning, teaching } = tandemSeenBy(tandem, learnerId)
  const user = users.get(partnerId)!
  const universityName = user.status === 'deleted' ? null : universityOf(partnerId).name
  // The name can end up in a reply, so it is the one that the learner knows.
  const partner = { displayName: partnerNameIn(tandem, user), universityName }
  return { id: tandem.id, partner, learning, teaching, mode: tandem.mode, startedAt: toInstant(tandem.createdAt) }
}

const levelIn = ({ targets }: Profile, language: string) =>
  targets.find((target) => target.language === language)?.level ?? 'A0'

function hoursIn(tandem: TandemRow, learnerId: string, { hours }: ContextSources): TandemContext['hours'] {
  const times = hours.get(learnerId)!.times.filter(({ tandemId }) => tandemId === tandem.id)
  if (times.length === 0) return undefined
  const lastMeetings = times
    .filter(({ kind }) => kind !== 'call')
    .slice(-LAST_MEETINGS_SHOWN)
    .reverse()
    .map(({ startsAt, ms }) => ({ startsAt: toInstant(startsAt), minutes: ms / MINUTE_MS }))
  return { minutes: minutesOf(times), lastMeetings }
}

function describeActive(tandem: TandemRow, learnerId: string, sources: ContextSources): TandemContext | undefined {
  const { now, profiles, activity, universityOf } = sources
  const { partnerId } = tandemSeenBy(tandem, learnerId)
  const [own, theirs] = [profiles.get(learnerId), profiles.get(partnerId)]
  // An account was deleted between two of the reads.
  if (!own || !theirs) return undefined
  const basics = basicsOf(tandem, learnerId, sources)
  const at = new Date(now)
  const { timeZone } = universityOf(learnerId)
  const ownTime = freeTimeOf(own.availability, timeZone, at)
  const theirTime = freeTimeOf(theirs.availability, universityOf(partnerId).timeZone, at)
  return {
    ...basics,
    ...activityOf(activity.get(tandem.id)!, learnerId),
    hours: hoursIn(tandem, learnerId, sources),
    ageDays: daysSince(basics.startedAt, now),
    level: levelIn(own, basics.learning),
    partnerLevel: levelIn(theirs, basics.teaching),
    isPartnerLevelSet: theirs.targets.some(({ language, levelSource }) => language === basics.teaching && levelSource),
    sharedHours: sharedHours(ownTime, theirTime),
    sharedTimes: sharedRanges(ownTime, theirTime, timeZone, at),
    sharedInterests: own.interests.filter((interest) => theirs.interests.includes(interest)),
  }
}

function describeEnded(tandem: TandemRow, learnerId: string, sources: ContextSources) {
  const { users } = sources
  const ended = { reason: tandem.endReason!, note: tandem.endNote, endedBy: users.get(tandem.endedById ?? '') ?? null }
  return {
    ...basicsOf(tandem, learnerId, sources),
    endedAt: toInstant(tandem.endedAt!),
    ending: endingFor(users.get(learnerId)!, tandemSeenBy(tandem, learnerId).partnerId, ended),
  }
}

function describeLearner(learnerId: string, profile: Profile, sources: ContextSources): LearnerContext {
  const { now } = sources
  const { displayName, preferredName, locale, email, status, statusReason, createdAt } = sources.users.get(learnerId)!
  const joinedAt = toInstant(createdAt)
  const targets = profile.targets.map((target) => ({
    ...target,
    daysWaiting: target.waitingSince === null ? null : daysSince(target.waitingSince, now),
    diagnosis: sources.diagnosisOf(learnerId, target.language),
  }))
  const waits = status === 'pending' ? [daysSince(joinedAt, now)] : targets.flatMap((seat) => seat.daysWaiting ?? [])
  return {
    ...profile,
    displayName,
    greetingName: greetingName({ displayName, preferredName }),
    locale: locale ?? DEFAULT_LOCALE,
    email: email ?? '',
    universityName: sources.universityOf(learnerId).name,
    status,
    statusReason,
    joinedAt,
    daysWaiting: waits.length > 0 ? Math.max(...waits) : null,
    targets,
    tandems: sources.activeTandemsOf(learnerId).flatMap((tandem) => describeActive(tandem, learnerId, sources) ?? []),
    earlierTandems: sources.endedTandemsOf(learnerId).map((tandem) => describeEnded(tandem, learnerId, sources)),
  }
}

/** By learner id. A context is worked out on each read, so it is never out of date. */
export async function loadContexts(
  learnerIds: string[],
  now: number,
  options?: { diagnose: boolean },
): Promise<Map<string, LearnerContext>> {
  const contexts = new Map<string, LearnerContext>()
  if (learnerIds.length === 0) return contexts
  const sources = await loadContextSources(learnerIds, now, options)
  for (const id of learnerIds) {
    const profile = sources.profiles.get(id)
    if (profile) contexts.set(id, describeLearner(id, profile, sources))
  }
  return contexts
}

export async function loadContext(learnerId: string, now: number): Promise<LearnerContext> {
  const context = (await loadContexts([learnerId], now)).get(learnerId)
  if (!context) throw noSuchConversation()
  return context
}
