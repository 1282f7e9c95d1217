import { Refusal } from '@tandem/domain/common/refusal'
import type { CreationAttributes } from 'sequelize'
import { execute } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { TandemRow } from '../../models/tandem'
import { openTandemChats } from '../conversations/open'
import { announceTandems } from './announce'

/** Starts tandems for pairs that the caller has checked against the matching rules, under `lockUsers`. */
export function startTandems(pairs: CreationAttributes<TandemRow>[]): Promise<TandemRow[]> {
  return transaction(async () => {
    const tandems = await TandemRow.bulkCreate(pairs)
    for (const { id, learnerAId, languageA, learnerBId, languageB } of tandems) {
      const seated = await execute(
        `UPDATE seats SET tandemId = :id, askToLookAgain = FALSE WHERE tandemId IS NULL
         AND (userId = :learnerAId AND language = :languageA OR userId = :learnerBId AND language = :languageB)`,
        { id, learnerAId, languageA, learnerBId, languageB },
      )
      if (seated !== 2) throw new Refusal('conflict', 'One of these learners has a tandem in this language already.')
    }
    await openTandemChats(tandems)
    await announceTandems('tandem_started', tandems)
    return tandems
  })
}
