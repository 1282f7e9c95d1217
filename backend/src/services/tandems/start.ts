import { Refusal } from '@tandem/domain/common/refusal'
import type { CreationAttributes } from 'sequelize'
import { execute } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { TandemRow } from '../../models/tandem'
import { learnersOf } from '../partners/find-tandems'
import { announceTandems } from './announce'
import { openTandemChats } from './chat'

async function takeSeats(tandems: TandemRow[]): Promise<void> {
  const ofSeat = `FROM tandems WHERE id IN (:ids) AND (learnerAId = seats.userId AND languageA = seats.language
    OR learnerBId = seats.userId AND languageB = seats.language)`
  const seated = await execute(
    `UPDATE seats SET tandemId = (SELECT MIN(id) ${ofSeat}), askToLookAgain = FALSE
     WHERE userId IN (:userIds) AND tandemId IS NULL AND (SELECT COUNT(*) ${ofSeat}) > 0`,
    { ids: tandems.map(({ id }) => id), userIds: tandems.flatMap(learnersOf).map(({ id }) => id) },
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
