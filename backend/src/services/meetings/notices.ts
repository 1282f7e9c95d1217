import { DAY_MS } from '@tandem/domain/common/values'
import { endOfMeeting } from '@tandem/domain/meetings/meeting'
import type { NotificationPayload } from '@tandem/domain/notifications/notification'
import { Op } from 'sequelize'
import { inBatches } from '../../lib/collections'
import { holdUsers, transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { toInstant } from '../../lib/time'
import { MeetingRow } from '../../models/meeting'
import { NotificationRow } from '../../models/notification'
import { TandemRow } from '../../models/tandem'
import { announceNotices, notifyEach } from '../notifications/notifier'
import { learnersOf } from '../partners/find-tandems'
import { answerColumnOf } from './views'

type AboutMeeting = NotificationPayload<'meeting_reminder'>

const learnerIdsOf = (tandem: TandemRow) => learnersOf(tandem).map(({ id }) => id)

export function announceMeetings(tandem: TandemRow): void {
  announceChange(learnerIdsOf(tandem).map(userRoom), 'meetings')
  announceChange([tandem.universityAId, tandem.universityBId].map(coordinatorsRoom), 'tandems')
}

/** An agreed meeting is recalled a day before it starts, and asked about when it ends. */
export const nextNoticeAt = (meeting: MeetingRow, now: number) =>
  [meeting.startsAt - DAY_MS, endOfMeeting(meeting)].find((at) => at > now) ?? null

/** Takes reminders and questions that no longer hold off these learners' lists. */
export async function withdrawNotices(
  tandems: TandemRow[],
  isOutdated: (about: AboutMeeting, userId: string) => boolean,
): Promise<void> {
  const where = { userId: tandems.flatMap(learnerIdsOf), kind: ['meeting_reminder', 'meeting_question'] }
  const outdated = (await NotificationRow.findAll({ where })).filter(({ payload, userId }) =>
    isOutdated(payload as AboutMeeting, userId),
  )
  if (outdated.length === 0) return
  await NotificationRow.destroy({ where: { id: outdated.map(({ id }) => id) } })
  announceNotices(outdated.map(({ userId }) => userId))
}

async function sendNotice({ id: meetingId, tandemId }: MeetingRow, now: number): Promise<void> {
  const tandem = await TandemRow.findByPk(tandemId, { rejectOnEmpty: true })
  await holdUsers(learnerIdsOf(tandem), 'shared')
  const meeting = await MeetingRow.findByPk(meetingId, { lock: true, rejectOnEmpty: true })
  // Another server may have sent it, or a partner moved the meeting.
  if ((meeting.noticeDueAt ?? Infinity) > now) return
  await meeting.update({ noticeDueAt: nextNoticeAt(meeting, now) })
  const isOver = endOfMeeting(meeting) <= now
  const kind = isOver ? 'meeting_question' : 'meeting_reminder'
  const payload = { tandemId, meetingId, startsAt: toInstant(meeting.startsAt) }
  const unanswered = learnerIdsOf(tandem).filter((userId) => meeting[answerColumnOf(tandem, userId)] === null)
  await notifyEach(unanswered.map((userId) => ({ userId, kind, payload })))
  if (isOver) announceMeetings(tandem)
}

export async function sendDueMeetingNotices(now = Date.now()): Promise<void> {
  const due = await MeetingRow.findAll({ where: { noticeDueAt: { [Op.lte]: now } } })
  await inBatches(due, 1, ([meeting]) => transaction(() => sendNotice(meeting!, now)))
}
