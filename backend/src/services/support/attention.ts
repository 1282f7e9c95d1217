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
import { DEFAULT_LOCALE, type Locale } from '@tandem/i18n/locales'
import type { Actor } from '../../lib/actor'
import { positionOf, toPage } from '../../lib/database/paging'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { DismissalRow, InPersonTandemRow } from '../../models/support'
import { requireSide } from '../conversations/participants'
import { requireOwnTandem } from '../partners/find-tandems'
import { activityOf, loadActivity, loadChatTurns } from './activity'
import { findCandidates, type AttentionCandidate, type ListPosition } from './attention-candidates'
import { loadContexts } from './context'
import { wordDraft } from './draft-words'
import { loadUniversityFacts } from './university-facts'

const LARGEST_BATCH = 1000

/** Drops the tandems whose activity alone shows that they need no attention, before the costly contexts are loaded. */
async function withoutHealthy(candidates: AttentionCandidate[], now: number): Promise<AttentionCandidate[]> {
  const rows = await loadActivity([...new Set(candidates.flatMap(({ tandemId }) => tandemId ?? []))], now)
  const troubled = candidates.flatMap((candidate) => {
    const { tandemId, learnerId } = candidate
    const activity = tandemId && activityOf(rows.get(tandemId)!, learnerId)
    return activity && problemOf(activity, now) ? { candidate, tandemId, activity } : []
  })
  const turns = await loadChatTurns(
    troubled.flatMap(({ candidate, tandemId, activity }) => (needsChatTurns(candidate, activity, now) ? tandemId : [])),
    now,
  )
  const unattended = new Set(
    troubled.flatMap(({ candidate, tandemId, activity }) =>
      isTandemLookedAfter(candidate, activity, now, turns.get(tandemId)) ? [] : candidate,
    ),
  )
  return candidates.filter((candidate) => !candidate.tandemId || unattended.has(candidate))
}

/** Why each of these learners is under Needs attention, if they are. */
export async function findAttentionReasons(
  learners: { context: OwnContext; contact: SupportContact }[],
  now: number,
): Promise<(AttentionReason | undefined)[]> {
  const tandemIds = learners.flatMap(({ context, contact }) =>
    context.tandems.flatMap((tandem) => (needsChatTurns(contact, tandem, now) ? tandem.id : [])),
  )
  const turns = await loadChatTurns(tandemIds, now)
  return learners.map(({ context, contact }) => attentionReasonOf(context, now, contact, turns))
}

type Listed = AttentionReason & ListPosition & { context: OwnContext }

/** A learner with several reasons is listed once, at the place of the first. */
async function toEntries(candidates: AttentionCandidate[], now: number): Promise<Listed[]> {
  const contacts = new Map(candidates.map((candidate) => [candidate.learnerId, candidate]))
  const contexts = await loadContexts([...contacts.keys()], now)
  const learners = [...contexts].map(([learnerId, context]) => ({
    learnerId,
    context,
    contact: contacts.get(learnerId)!,
  }))
  const reasons = await findAttentionReasons(learners, now)
  return learners.flatMap(({ learnerId, context }, index) => {
    const reason = reasons[index]
    const isHere = candidates.some((one) => one.learnerId === learnerId && one.since === reason?.since)
    return isHere ? { ...reason!, learnerId, context } : []
  })
}

export async function listNeedsAttention(
  { universityId }: Actor,
  { cursor, limit }: PageRequest,
  reader: Locale = DEFAULT_LOCALE,
): Promise<Page<AttentionEntry>> {
  const now = Date.now()
  const [since, learnerId] = cursor ? positionOf(cursor, 2) : [0, '']
  let after: ListPosition | undefined = { since: Number(since) || 0, learnerId: String(learnerId) }
  const entries = new Map<string, Listed>()
  const troubled: AttentionCandidate[] = []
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
  const page = toPage([...entries.values()], limit, (entry) => [entry.since, entry.learnerId])
  const facts = await loadUniversityFacts(universityId)
  const items = page.items.map(({ learnerId, context, draft, mayMeetInPerson }) => ({
    learner: { id: learnerId, displayName: context.displayName },
    draft: wordDraft(draft, { context, facts }, reader),
    mayMeetInPerson,
  }))
  return { ...page, items }
}

export function setDismissed(coordinator: Actor, dismissal: Dismissal, isDismissed: boolean): Promise<void> {
  const { learnerId, meetInPersonTandemId: tandemId } = dismissal
  return transaction(async () => {
    await requireSide(coordinator, learnerId, { lock: true })
    if (tandemId) {
      const { mode } = await requireOwnTandem(learnerId, tandemId)
      if (mode === 'online') throw new Refusal('conflict', 'refusals.support.onlineOnly')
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
