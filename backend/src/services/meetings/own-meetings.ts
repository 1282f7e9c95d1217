import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import { minutesOf } from '@tandem/domain/meetings/hours'
import { endOfMeeting, type Meeting } from '@tandem/domain/meetings/meeting'
import { Op } from 'sequelize'
import { groupBy } from '../../lib/collections'
import { findPage, orderBy } from '../../lib/database/paging'
import { transaction } from '../../lib/database/transaction'
import { ConversationRow } from '../../models/conversation'
import { MeetingRow } from '../../models/meeting'
import { whereEitherLearner } from '../../models/pair'
import { TandemRow } from '../../models/tandem'
import { activeTandemsOf, requireOwnTandem } from '../partners/find-tandems'
import { lockUsers } from '../users/users'
import { loadHours } from './hours'
import { announceMeetings, withdrawNotices } from './notices'
import { answerColumnOf, loadMeetingView, STILL_ON } from './views'

/** After this, only the chat still asks whether a meeting took place. */
const ASKED_ON_HOME_MS = 14 * DAY_MS

export async function findOwnMeeting(learnerId: string, meetingId: string) {
  const meeting = await MeetingRow.findByPk(meetingId)
  const tandem =
    meeting && (await TandemRow.findOne({ where: { id: meeting.tandemId, ...whereEitherLearner(learnerId) } }))
  return tandem && { meeting, tandem }
}

/** Someone else's meeting is refused just like one that does not exist. */
async function requireOwnMeeting(learnerId: string, meetingId: string) {
  const found = await findOwnMeeting(learnerId, meetingId)
  if (!found) throw new Refusal('not_found', 'refusals.meetings.notFound')
  return found
}

export async function getMeeting(learnerId: string, meetingId: string): Promise<Meeting> {
  const { meeting, tandem } = await requireOwnMeeting(learnerId, meetingId)
  return (await loadMeetingView(learnerId, [tandem]))(meeting)
}

export async function listMeetings(learnerId: string, tandemId: string, request: PageRequest): Promise<Page<Meeting>> {
  const toMeeting = await loadMeetingView(learnerId, [await requireOwnTandem(learnerId, tandemId)])
  const where = { tandemId, status: STILL_ON }
  const page = await findPage(MeetingRow, { where, order: orderBy('DESC', 'startsAt', 'id') }, request)
  return { ...page, items: page.items.map(toMeeting) }
}

export async function getNextMeeting(learnerId: string) {
  const tandems = await activeTandemsOf([learnerId])
  const tandemId = tandems.map(({ id }) => id)
  const rows = await MeetingRow.findAll({
    where: { tandemId, status: STILL_ON, startsAt: { [Op.gt]: Date.now() - ASKED_ON_HOME_MS } },
    order: ['startsAt'],
  })
  const meetings = rows.length === 0 ? [] : rows.map(await loadMeetingView(learnerId, tandems))
  const agreed = meetings.filter(({ status }) => status === 'agreed')
  return {
    next: [...agreed, ...meetings].find(({ isOver }) => !isOver) ?? null,
    unanswered: agreed.find(({ isOver, ownMinutes }) => isOver && ownMinutes === null) ?? null,
  }
}

export function answerMeeting(learnerId: string, meetingId: string, minutes: number): Promise<Meeting> {
  return transaction(async () => {
    const { meeting, tandem } = await requireOwnMeeting(learnerId, meetingId)
    await lockUsers([tandem.learnerAId, tandem.learnerBId])
    // The answer would change the former partner's hours, and nothing may reach them.
    if ((await tandem.reload()).status === 'ended') throw new Refusal('tandem_ended', 'refusals.tandems.ended')
    if ((await meeting.reload()).status !== 'agreed' || endOfMeeting(meeting) > Date.now())
      throw new Refusal('conflict', 'refusals.meetings.notOver')
    await meeting.update({ [answerColumnOf(tandem, learnerId)]: minutes })
    const { startsAt } = meeting
    if (minutes > 0) {
      const where = { id: tandem.id, lastActivityAt: { [Op.lt]: startsAt } }
      await ConversationRow.update({ lastActivityAt: startsAt }, { where })
    }
    await withdrawNotices([tandem], (about, userId) => about.meetingId === meetingId && userId === learnerId)
    announceMeetings(tandem)
    return (await loadMeetingView(learnerId, [tandem]))(meeting)
  })
}

export async function getMyHours(learnerId: string) {
  const { minutes, times } = (await loadHours([learnerId])).get(learnerId)!
  const byTandem = [...groupBy(times, ({ tandemId }) => tandemId)]
  return { minutes, tandems: byTandem.map(([tandemId, own]) => ({ tandemId, minutes: minutesOf(own) })) }
}
