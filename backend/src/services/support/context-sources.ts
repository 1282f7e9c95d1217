import { EARLIER_TANDEMS_SHOWN } from '@tandem/domain/support/context'
import { byId, groupBy } from '../../lib/collections'
import { whereEitherLearner } from '../../models/pair'
import { TandemRow } from '../../models/tandem'
import { UserRow } from '../../models/user'
import { diagnoseSeats } from '../matching/diagnosis'
import { loadHours } from '../meetings/hours'
import { learnersOf } from '../partners/find-tandems'
import { loadProfiles } from '../profiles/profiles'
import { loadUniversities } from '../universities/universities'
import { loadActivity } from './activity'

const memberIdsOf = (tandem: TandemRow) => learnersOf(tandem).map(({ id }) => id)

/** All that the contexts of these learners are made from, in a fixed number of queries. Diagnosing costs the most. */
export async function loadContextSources(learnerIds: string[], now: number, { diagnose = true } = {}) {
  const tandems = await TandemRow.findAll({ where: whereEitherLearner(learnerIds), order: ['createdAt', 'id'] })
  const active = tandems.filter(({ status }) => status === 'active')
  const ended = tandems.filter(({ status }) => status === 'ended').sort((a, b) => b.endedAt! - a.endedAt!)
  const userIds = [...learnerIds, ...tandems.flatMap(memberIdsOf), ...ended.flatMap(({ endedById }) => endedById ?? [])]
  const users = byId(await UserRow.findAll({ where: { id: [...new Set(userIds)] }, raw: true }))
  const universities = await loadUniversities([...users.values()].map(({ universityId }) => universityId))
  const profiles = await loadProfiles([...new Set([...learnerIds, ...active.flatMap(memberIdsOf)])])
  const activity = await loadActivity(
    active.map(({ id }) => id),
    now,
  )

  const openSeats = learnerIds.flatMap((userId) =>
    (profiles.get(userId)?.targets ?? []).flatMap(({ language, waitingSince }) =>
      waitingSince ? { userId, language } : [],
    ),
  )
  const diagnoses = diagnose && openSeats.length > 0 ? await diagnoseSeats(openSeats) : []
  const diagnosed = groupBy(
    openSeats.map((seat, index) => ({ ...seat, diagnosis: diagnoses[index] })),
    ({ userId }) => userId,
  )
  const of = (learnerId: string) => (tandem: TandemRow) => memberIdsOf(tandem).includes(learnerId)

  return {
    now,
    users,
    profiles,
    activity,
    hours: await loadHours(learnerIds, { to: now }),
    universityOf: (userId: string) => universities.get(users.get(userId)!.universityId)!,
    activeTandemsOf: (learnerId: string) => active.filter(of(learnerId)),
    endedTandemsOf: (learnerId: string) => ended.filter(of(learnerId)).slice(0, EARLIER_TANDEMS_SHOWN),
    diagnosisOf: (learnerId: string, language: string) =>
      diagnosed.get(learnerId)?.find((seat) => seat.language === language)?.diagnosis ?? null,
  }
}
export type ContextSources = Awaited<ReturnType<typeof loadContextSources>>
