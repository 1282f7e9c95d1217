import type { CallSession, LiveCall } from '@tandem/domain/calls/call'
import type { CallFilter } from '@tandem/domain/calls/contract'
import type { Page } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { Op } from 'sequelize'
import { findPage, orderBy } from '../../lib/database/paging'
import { transaction } from '../../lib/database/transaction'
import { CallPartyRow, CallRow } from '../../models/call'
import { lockUsers } from '../users/users'
import { learnerIdsOf, loadCallView, loadLiveCallView } from './views'

const whereEitherLearner = (learnerId: string) => ({ [Op.or]: [{ callerId: learnerId }, { calleeId: learnerId }] })

export const noSuchCall = () => new Refusal('not_found', 'refusals.calls.notFound')

export const findOwnCall = (learnerId: string, callId: string) =>
  CallRow.findOne({ where: { id: callId, ...whereEitherLearner(learnerId) } })

/** Someone else's call is refused just like one that does not exist. */
async function requireOwnCall(learnerId: string, callId: string): Promise<CallRow> {
  const call = await findOwnCall(learnerId, callId)
  if (!call) throw noSuchCall()
  return call
}

/** Every change to a call holds the lock on both learners, which the end of their tandem takes too. */
export async function lockCall(call: CallRow): Promise<CallRow> {
  await lockUsers(learnerIdsOf(call))
  return call.reload()
}

/** Makes a change under the lock, and gives the call as it then is. */
export function changeOwnCall(
  learnerId: string,
  callId: string,
  change: (call: CallRow) => Promise<unknown>,
): Promise<LiveCall> {
  return transaction(async () => {
    const call = await lockCall(await requireOwnCall(learnerId, callId))
    await change(call)
    return (await loadLiveCallView(call))(learnerId)
  })
}

export async function findCurrentCall(learnerId: string): Promise<CallRow | null> {
  const party = await CallPartyRow.findByPk(learnerId)
  return party && CallRow.findByPk(party.callId)
}

export async function getCurrentCall(learnerId: string): Promise<{ call: LiveCall | null }> {
  const call = await findCurrentCall(learnerId)
  return { call: call && (await loadLiveCallView(call))(learnerId) }
}

export async function listMyCalls(learnerId: string, filter: CallFilter): Promise<Page<CallSession>> {
  const { tandemId, answered } = filter
  const page = await findPage(
    CallRow,
    {
      where: {
        ...whereEitherLearner(learnerId),
        ...(tandemId && { tandemId }),
        ...(answered !== undefined && { answeredAt: { [answered ? Op.not : Op.is]: null } }),
      },
      order: orderBy('DESC', 'startedAt', 'id'),
    },
    filter,
  )
  const toCall = await loadCallView(page.items)
  return { ...page, items: page.items.map((call) => toCall(call, learnerId)) }
}
