import { Refusal } from '@tandem/domain/common/refusal'
import type { Run } from '@tandem/domain/matching/schemas'
import { UniqueConstraintError } from 'sequelize'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { toInstant } from '../../lib/time'
import { RunRow } from '../../models/matching'

const toRun = ({ id, status, progress, summary, createdAt, finishedAt }: RunRow): Run => ({
  id,
  status,
  progress,
  summary,
  startedAt: toInstant(createdAt),
  finishedAt: toInstant(finishedAt),
})

export const announceRun = (universityId: string) => announceChange([coordinatorsRoom(universityId)], 'matching')

export async function latestRun(universityId: string): Promise<Run | null> {
  const row = await RunRow.findOne({ where: { universityId }, order: [['createdAt', 'DESC']] })
  return row && toRun(row)
}

/** Any server may pick the run up. Asking again before it has finished gives the same run. */
export async function queueRun(universityId: string, withFluent = false): Promise<Run> {
  try {
    const row = await RunRow.create({ universityId, unfinishedFor: universityId, withFluent })
    announceRun(universityId)
    return toRun(row)
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error
    if (await RunRow.count({ where: { unfinishedFor: universityId, withFluent: !withFluent } }))
      throw new Refusal('conflict', 'refusals.matching.otherRun')
    return (await latestRun(universityId))!
  }
}
