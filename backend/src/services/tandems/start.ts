import { Refusal } from '@tandem/domain/common/refusal'
import type { CreationAttributes } from 'sequelize'
import { execute } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { TandemRow } from '../../models/tandem'
import { learnersOf } from '../partners/find-tandems'
import { announceTandems } from './announce'
import { openTandemChats } from './chat'

async function takeSeats(tandems: TandemRow[]): Promise<void> {
  // A seat with an active tandem and no `tandemId` is one of these.
  const asSide = (side: 'A' | 'B') =>
    `(SELECT MIN(id) FROM tandems WHERE learner${side}Id = seats.userId AND language${side} = seats.language AND status = 'active')`
  const tandemOfSeat = `COALESCE(${asSide('A')}, ${asSide('B')})`
  const seated = await execute(
    `UPDATE seats SET tandemId = ${tandemOfSeat}, askToLookAgain = FALSE
     WHERE userId IN (:userIds) AND tandemId IS NULL AND ${tandemOfSeat} IS NOT NULL`,
    { userIds: tandems.flatMap(learnersOf).map(({ id }) => id) },
  )
  if (seated !== 2 * tandems.length) throw new Refusal('conflict', 'refusals.matching.seatTaken')
}

/** Starts tandems for pairs that the caller has checked against the matching rules, under `lockUsers`. */
export function startTandems(pairs: CreationAttributes<TandemRow>[]): Promise<TandemRow[]> {
  return transaction(async () => {
    const tandems = await TandemRow.bulkCreate(pairs)
    await takeSeats(tandems)
    await openTandemChats(tandems)
    await announceTandems('tandem_started', tandems)
    return tandems
  })
}
