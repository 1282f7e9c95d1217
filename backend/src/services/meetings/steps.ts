import { Refusal } from '@tandem/domain/common/refusal'
import { countCharacters } from '@tandem/domain/common/text'
import { DAY_MS } from '@tandem/domain/common/values'
import {
  endOfMeeting,
  meetingLimits,
  statusAfter,
  type MeetingRequest,
  type MeetingStep,
} from '@tandem/domain/meetings/meeting'
import { literal, Op } from 'sequelize'
import { MeetingRow } from '../../models/meeting'
import { TandemRow } from '../../models/tandem'
import { announceMeetings, nextNoticeAt, withdrawNotices } from './notices'
import { STILL_ON, toPlan } from './views'

/** A chat message that takes a step. Its conversation is locked, so the partners' steps come one after the other. */
interface StepMessage {
  tandemId: string
  senderId: string
  body: string
}

function planOf(time: { startsAt: string; minutes: number }, { senderId, body }: StepMessage, revision: number) {
  const startsAt = Date.parse(time.startsAt)
  const { daysAhead: days, place: max } = meetingLimits
  if (startsAt <= Date.now()) throw new Refusal('invalid', 'refusals.meetings.timePassed')
  if (startsAt > Date.now() + days * DAY_MS)
    throw new Refusal('invalid', { key: 'refusals.meetings.tooFar', facts: { days } })
  if (countCharacters(body) > max) throw new Refusal('invalid', { key: 'rules.tooLong.place', facts: { max } })
  const place = body.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null
  return { startsAt, minutes: time.minutes, place, proposerId: senderId, planRevision: revision }
}

async function propose(request: Extract<MeetingRequest, { action: 'propose' }>, message: StepMessage) {
  const { tandemId } = message
  const max = meetingLimits.upcoming
  const plan = planOf(request, message, 1)
  if (await MeetingRow.findByPk(request.id)) throw new Refusal('conflict', 'refusals.meetings.idTaken')
  const upcoming = await MeetingRow.count({ where: { tandemId, status: STILL_ON, startsAt: { [Op.gt]: Date.now() } } })
  if (upcoming >= max) throw new Refusal('too_large', { key: 'refusals.meetings.tooMany', facts: { max } })
  return MeetingRow.create({ ...plan, id: request.id, tandemId, status: 'proposed', revision: 1 })
}

async function change(request: Exclude<MeetingRequest, { action: 'propose' }>, message: StepMessage) {
  const meeting = await MeetingRow.findOne({ where: { id: request.id, tandemId: message.tandemId }, lock: true })
  if (!meeting) throw new Refusal('not_found', 'refusals.meetings.notFound')
  if (!STILL_ON.includes(meeting.status)) throw new Refusal('conflict', 'refusals.meetings.off')
  if (endOfMeeting(meeting) <= Date.now()) throw new Refusal('conflict', 'refusals.meetings.timePassed')
  // An acceptance that the sender has not seen is no obstacle. A time or place that they have not seen is.
  if (request.revision < meeting.planRevision || request.revision > meeting.revision)
    throw new Refusal('conflict', 'refusals.meetings.changed')
  if (request.action === 'accept' || request.action === 'decline') {
    if (meeting.status === 'agreed') throw new Refusal('conflict', 'refusals.meetings.agreed')
    if (meeting.proposerId === message.senderId) throw new Refusal('invalid', 'refusals.meetings.ownProposal')
  }
  const revision = meeting.revision + 1
  const status = statusAfter[request.action]
  return meeting.update({
    ...(request.action === 'move' && planOf(request, message, revision)),
    revision,
    status,
    noticeDueAt: status === 'agreed' ? nextNoticeAt(meeting, Date.now()) : null,
  })
}

/** Gives what the message keeps of the step. A refused step has changed nothing. */
export async function takeMeetingStep(request: MeetingRequest, message: StepMessage): Promise<MeetingStep | Refusal> {
  let meeting: MeetingRow
  try {
    meeting = await (request.action === 'propose' ? propose(request, message) : change(request, message))
  } catch (error) {
    if (error instanceof Refusal) return error
    throw error
  }
  const tandem = await TandemRow.findByPk(message.tandemId, { rejectOnEmpty: true })
  await withdrawNotices([tandem], ({ meetingId }) => meetingId === meeting.id)
  announceMeetings(tandem)
  return { ...toPlan(meeting), action: request.action }
}

/** For tandems that have just ended, whose learners are locked. */
export async function cancelMeetingsOf(tandems: TandemRow[]): Promise<void> {
  const ids = new Set(tandems.map(({ id }) => id))
  const tandemId = [...ids]
  await MeetingRow.update({ noticeDueAt: null }, { where: { tandemId } })
  await MeetingRow.update(
    { status: 'cancelled', revision: literal('revision + 1') },
    { where: { tandemId, status: STILL_ON, startsAt: { [Op.gt]: Date.now() } } },
  )
  await withdrawNotices(tandems, (about) => ids.has(about.tandemId))
}
