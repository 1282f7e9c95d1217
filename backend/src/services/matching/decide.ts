import { Refusal } from '@tandem/domain/common/refusal'
import { DECISION_BATCH, type ChosenProposals, type ClearProposals } from '@tandem/domain/matching/contract'
import { ReportWarning } from '@tandem/domain/matching/rules'
import type { DecisionResult } from '@tandem/domain/matching/schemas'
import type { Locale } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import { literal, Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { inBatches } from '../../lib/collections'
import { holdUsers, transaction } from '../../lib/database/transaction'
import { ProposalRow, RejectedPairRow } from '../../models/matching'
import { includesUniversity } from '../../models/pair'
import { checkPairs, learnerIdsOf, proposalColumns, tandemColumns, type RefusedPair } from '../proposals/check-pairs'
import {
  closeProposals,
  hasExpired,
  lapseProposals,
  openProposalsOf,
  recheckProposals,
  whereOpenAt,
  type StoredProposal,
} from '../proposals/proposals'
import { startTandems } from '../tandems/start'
import { loadNames } from '../users/users'
import { loadReportedLearners } from './reported-learners'
import { hasNoWarningSql } from './views'

/** On SQLite a message waits for the transaction before it, and this many take a few dozen milliseconds. */
const DECISIONS_PER_TRANSACTION = 100

interface Decided {
  done: number
  refused: Omit<DecisionResult['refused'][number], 'message'>[]
}

/** Gives each refused proposal its reason in words. */
export const withMessages = <Result extends Decided>(locale: Locale, { refused, ...rest }: Result) => ({
  ...rest,
  refused: refused.map((one) => ({ ...one, message: say(locale, { key: `refusals.obstacles.${one.reason}` }) })),
})

type Decision = (open: StoredProposal[]) => Promise<{ done: number; refused: RefusedPair<StoredProposal>[] }>

/** Applies a decision to those of the proposals that are still open once their learners are locked. */
function decideLocked(batch: StoredProposal[], decision: Decision): Promise<Decided> {
  return transaction(async () => {
    await holdUsers(learnerIdsOf(batch), 'exclusive')
    const proposals = await ProposalRow.findAll({ where: { id: batch.map(({ id }) => id) }, lock: true, raw: true })
    const late = proposals.flatMap((pair) => {
      const obstacle = pair.closedBecause ?? (hasExpired(pair) && 'expired')
      return obstacle ? [{ pair, obstacle }] : []
    })
    const outcome = await decision(proposals.filter((proposal) => !late.some(({ pair }) => pair === proposal)))
    const refused = [...late, ...outcome.refused]
    // A proposal that a report holds back stays open, for the coordinator who may confirm it.
    await lapseProposals(
      refused.filter(({ pair, obstacle }) => !pair.closedBecause && !(obstacle in ReportWarning.enum)),
    )
    const learners = await loadNames(learnerIdsOf(refused.map(({ pair }) => pair)))
    return {
      done: outcome.done,
      refused: refused.map(({ pair, obstacle }) => ({
        proposalId: pair.id,
        names: learnerIdsOf([pair]).map((id) => learners.get(id)!.displayName),
        reason: obstacle,
      })),
    }
  })
}

async function decide(proposals: StoredProposal[], decision: Decision): Promise<Decided> {
  const outcomes = await inBatches(proposals, DECISIONS_PER_TRANSACTION, (batch) => decideLocked(batch, decision))
  return {
    done: outcomes.reduce((sum, { done }) => sum + done, 0),
    refused: outcomes.flatMap(({ refused }) => refused),
  }
}

const confirmation =
  (
    coordinator: Actor,
    { despiteWarnings, despiteReport = [] }: { despiteWarnings: boolean; despiteReport?: string[] },
  ): Decision =>
  async (open) => {
    const { allowed, refused } = await checkPairs(open)
    const held = despiteWarnings ? [] : allowed.filter((checked) => proposalColumns(checked).hasWarning)
    await recheckProposals(held.map(({ pair }) => pair))
    const reported = await loadReportedLearners(coordinator)
    const confirmed: typeof allowed = []
    for (const checked of allowed.filter((one) => !held.includes(one))) {
      const { pair, a, b } = checked
      const obstacle = reported.obstacleTo([a, b], despiteReport.includes(pair.id))
      if (obstacle) refused.push({ pair, obstacle })
      else confirmed.push(checked)
    }
    await closeProposals(
      confirmed.map(({ pair }) => pair),
      'confirmed',
    )
    if (confirmed.length > 0) await startTandems(confirmed.map(tandemColumns))
    return { done: confirmed.length, refused }
  }

const rejection: Decision = async (open) => {
  await RejectedPairRow.bulkCreate(
    open.map(({ learnerAId, learnerBId }) => ({ learnerAId, learnerBId })),
    { ignoreDuplicates: true },
  )
  await closeProposals(open, 'rejected')
  // Two bilingual learners may have been proposed to each other twice.
  await recheckProposals(await openProposalsOf(learnerIdsOf(open)))
  return { done: open.length, refused: [] }
}

async function requireProposals({ universityId }: Actor, ids: string[]): Promise<ProposalRow[]> {
  const proposals = (await ProposalRow.findAll({ where: { id: ids } })).filter(includesUniversity(universityId))
  if (proposals.length < new Set(ids).size) throw new Refusal('not_found', 'refusals.matching.proposalNotFound')
  return proposals
}

export async function confirmProposals(
  coordinator: Actor,
  { proposalIds, despiteReport }: ChosenProposals,
): Promise<Decided> {
  const proposals = await requireProposals(coordinator, proposalIds)
  return decide(proposals, confirmation(coordinator, { despiteWarnings: true, despiteReport }))
}

export async function rejectProposals(coordinator: Actor, ids: string[]): Promise<Decided> {
  return decide(await requireProposals(coordinator, ids), rejection)
}

export async function confirmClearProposals(coordinator: Actor, { language, proposedBy, all }: ClearProposals) {
  const where = {
    [Op.and]: [whereOpenAt(coordinator.universityId, language), literal(hasNoWarningSql())],
    ...(proposedBy && { firstProposedAt: { [Op.lte]: Date.parse(proposedBy) } }),
  }
  const proposals = await ProposalRow.findAll({ where, limit: all ? undefined : DECISION_BATCH, raw: true })
  // In the order of their learners, each transaction rewrites fewer pages of the indexes.
  proposals.sort((a, b) => (a.learnerAId < b.learnerAId ? -1 : 1))
  const { done, refused } = await decide(proposals, confirmation(coordinator, { despiteWarnings: false }))
  // What a colleague, or an earlier try of this request, has confirmed meanwhile is no failure.
  return {
    done,
    refused: refused.filter(({ reason }) => reason !== 'confirmed'),
    remaining: await ProposalRow.count({ where }),
  }
}
