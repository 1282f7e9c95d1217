import type { Party } from '@tandem/domain/reports/report'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import type { ReportRow } from '../../models/report'
import { UniversityRow } from '../../models/university'
import { UserRow } from '../../models/user'

export async function loadUniversityNames(rows: { universityId: string }[]) {
  const where = { id: [...new Set(rows.map(({ universityId }) => universityId))] }
  const universities = byId(await UniversityRow.findAll({ where, attributes: ['id', 'name'], raw: true }))
  return ({ universityId }: { universityId: string }) => universities.get(universityId)!.name
}

/** The two learners of each report, as this coordinator may see them: an address only of their own. */
export async function loadParties({ universityId }: Actor, reports: ReportRow[]) {
  const ids = reports.flatMap(({ reporterId, reportedId }) => [reporterId, reportedId])
  const emails = reports.flatMap(({ reportedEmail }) => reportedEmail ?? [])
  const found = await UserRow.findAll({ where: { [Op.or]: [{ id: ids }, { email: emails }] }, raw: true })
  const users = byId(found)
  const ownLearners = found.filter((user) => user.universityId === universityId && user.role === 'learner')
  const accounts = new Map(ownLearners.map(({ id, email, status }) => [email, { id, status }]))
  const universityNameOf = await loadUniversityNames(found)

  function toParty(user: UserRow, { displayName, email }: Pick<UserRow, 'displayName' | 'email'> = user): Party {
    const account = (email && accounts.get(email)) || null
    const own = user.universityId === universityId ? { email, account } : null
    return { displayName, universityName: universityNameOf(user), own }
  }

  return ({ reporterId, reportedId, reportedName, reportedEmail }: ReportRow) => ({
    reporter: toParty(users.get(reporterId)!),
    reported: toParty(users.get(reportedId)!, { displayName: reportedName, email: reportedEmail }),
  })
}
