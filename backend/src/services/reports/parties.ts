import type { Party } from '@tandem/domain/reports/report'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import type { ReportRow } from '../../models/report'
import { UserRow } from '../../models/user'
import { loadUniversities } from '../universities/universities'
import { isInUse, loadMailboxAccounts } from '../users/mailboxes'

type Account = Pick<UserRow, 'id' | 'status'>

/** The two learners of each report, as this coordinator may see them: with an e-mail only for their own university's. */
export async function loadParties({ universityId }: Actor, reports: ReportRow[]) {
  const ids = reports.flatMap(({ reporterId, reportedId }) => [reporterId, reportedId])
  const found = await UserRow.findAll({ where: { id: ids }, raw: true })
  const users = byId(found)
  const accountsOf = await loadMailboxAccounts(reports.map(({ reportedId }) => reportedId))
  const universities = await loadUniversities(found.map((user) => user.universityId))

  /** The reported account, or once that is deleted another of its mailbox, an active one first. */
  function accountToActOn(reported: UserRow): Account | undefined {
    if (isInUse(reported)) return reported
    const others = accountsOf(reported.id).filter((other) => isInUse(other) && other.universityId === universityId)
    return others.find(({ status }) => status === 'active') ?? others.at(-1)
  }

  function toParty(user: Pick<UserRow, 'displayName' | 'email' | 'universityId'>, inUse: Account | undefined): Party {
    const account = inUse ? { id: inUse.id, status: inUse.status } : null
    const own = user.universityId === universityId ? { email: user.email, account } : null
    return { displayName: user.displayName, universityName: universities.get(user.universityId)!.name, own }
  }

  return ({ reporterId, reportedId, reportedName, reportedEmail }: ReportRow) => {
    const [reporter, reported] = [users.get(reporterId)!, users.get(reportedId)!]
    return {
      reporter: toParty(reporter, isInUse(reporter) ? reporter : undefined),
      reported: toParty({ ...reported, displayName: reportedName, email: reportedEmail }, accountToActOn(reported)),
    }
  }
}
