import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import type { AttentionEntry } from '@tandem/domain/support/advice'
import {
  attentionReasonOf,
  isTandemLookedAfter,
  needsChatTurns,
  type AttentionReason,
  type SupportContact,
} from '@tandem/domain/support/attention'
import type { OwnContext } from '@tandem/domain/support/context'
import type { Dismissal } from '@tandem/domain/support/contract'
import { problemOf } from '@tandem/domain/support/tandem-problem'
import type { Actor } from '../../lib/actor'
import { positionOf, toPage } from '../../lib/database/paging'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { DismissalRow, InPersonTandemRow } from '../../models/support'
import { requireSide } from '../conversations/participants'
import { requireOwnTandem } from '../partners/find-tandems'
import { loadActivity, loadChatTurns, pulseOf } from './activity'
import { findCandidates, type Candidate, type Place } from './attention-candidates'
import { loadContexts } from './context'

const LARGEST_BATCH = 1000

/** Leaves out whom the rules clear on activity alone, since a whole context costs far more. */
async function withoutHealthy(candidates: Candidate[], now: number): Promise<Candidate[]> {
  const activity = await loadActivity([...new Set(candidates.flatMap(({ tandemId }) => tandemId ?? []))], now)
  const troubled = candidates.flatMap((candidate) => {
    const { tandemId, learnerId } = candidate
    const pulse = tandemId && pulseOf(activity.get(tandemId)!, learnerId)
    return pulse && problemOf(pulse, now) ? { candidate, tandemId, pulse } : []
  })
  const turns = await loadChatTurns(
    troubled.flatMap(({ candidate, tandemId, pulse }) => (needsChatTurns(candidate, pulse, now) ? tandemId : [])),
    now,
  )
  const unattended = new Set(
    troubled.flatMap(({ candidate, tandemId, pulse }) =>
      isTandemLookedAfter(candidate, pulse, now, turns.get(tandemId)) ? [] : candidate,
    ),
  )
  return candidates.filter((candidate) => !candidate.tandemId || unattended.has(candidate))
}

/** Why each of these learners is under Needs attention, if they are. */
export async function findConcerns(
  learners: { context: OwnContext; contact: SupportContact }[],
  now: number,
): Promise<(AttentionReason | undefined)[]> {
  const tandemIds = learners.flatMap(({ context, contact }) =>
    context.tandems.flatMap((tandem) => (needsChatTurns(contact, tandem, now) ? tandem.id : [])),
  )
  const turns = await loadChatTurns(tandemIds, now)
  return learners.map(({ context, contact }) => attentionReasonOf(context, now, contact, turns))
}

/** A learner with several concerns is listed once, at the place of the first. */
async function toEntries(candidates: Candidate[], now: number): Promise<(AttentionEntry & Place)[]> {
  const contacts = new Map(candidates.map((candidate) => [candidate.learnerId, candidate]))
  const contexts = await loadContexts([...contacts.keys()], now)
  const learners = [...contexts].map(([learnerId, context]) => ({
    learnerId,
    context,
    contact: contacts.get(learnerId)!,
  }))
  const concerns = await findConcerns(learners, now)
  return learners.flatMap(({ learnerId, context }, index) => {
    const concern = concerns[index]
    const isHere = candidates.some((one) => one.learnerId === learnerId && one.since === concern?.since)
    return isHere ? { ...concern!, learnerId, learner: { id: learnerId, displayName: context.displayName } } : []
  })
}

export async function listNeedsAttention(
  { universityId }: Actor,
  { cursor, limit }: PageRequest,
): Promise<Page<AttentionEntry>> {
  const now = Date.now()
  const [since, learnerId] = cursor ? positionOf(cursor, 2) : [0, '']
  let after: Place | undefined = { since: Number(since) || 0, learnerId: String(learnerId) }
  const entries = new Map<string, AttentionEntry & Place>()
  const troubled: Candidate[] = []
  let batchSize = limit + 1
  while (entries.size <= limit && (after || troubled.length > 0)) {
    const needed = limit + 1 - entries.size
    if (after && troubled.length < needed) {
      const { candidates, end } = await findCandidates(universityId, after, batchSize, now)
      troubled.push(...(await withoutHealthy(candidates, now)))
      after = end && { since: end.since, learnerId: end.learnerId }
      batchSize = Math.min(batchSize * 2, LARGEST_BATCH)
    } else {
      for (const entry of await toEntries(troubled.splice(0, needed), now)) entries.set(entry.learnerId, entry)
    }
  }
  return toPage([...entries.values()], limit, (entry) => [entry.since, entry.learnerId])
}

export function setDismissed(coordinator: Actor, dismissal: Dismissal, isDismissed: boolean): Promise<void> {
  const { learnerId, meetInPersonTandemId: tandemId } = dismissal
  return transaction(async () => {
    await requireSide(coordinator, learnerId, { lock: true })
    if (tandemId) {
      const { mode } = await requireOwnTandem(learnerId, tandemId)
      if (mode === 'online') throw new Refusal('conflict', 'This tandem is online only.')
      await (isDismissed
        ? InPersonTandemRow.bulkCreate([{ tandemId }], { ignoreDuplicates: true })
        : InPersonTandemRow.destroy({ where: { tandemId } }))
    } else {
      await DismissalRow.destroy({ where: { learnerId } })
      if (isDismissed) await DismissalRow.create({ learnerId, dismissedAt: Date.now() })
    }
    announceChange([coordinatorsRoom(coordinator.universityId)], 'support')
  })
}
