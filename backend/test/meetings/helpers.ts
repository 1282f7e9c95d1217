import { randomUUID } from 'node:crypto'
import { DAY_MS, MINUTE_MS } from '@tandem/domain/common/values'
import ICAL from 'ical.js'

export const inDays = (days) => Math.round((Date.now() + days * DAY_MS) / MINUTE_MS) * MINUTE_MS

/** Takes meeting steps over a learner's socket. Each gives the step as it was stored. */
export async function planner(learner, tandem) {
  const socket = await learner.connect()
  const take = async (meeting, body = '', clientId = randomUUID()) =>
    (await socket.send('message:send', { tandemId: tandem.id, clientId, body, meeting })).meeting
  const time = (at) => ({ startsAt: new Date(at).toISOString(), minutes: 60 })
  return {
    socket,
    take,
    propose: (at, place = '') => take({ action: 'propose', id: randomUUID(), ...time(at) }, place),
    move: (seen, at, place = '') => take({ ...seen, action: 'move', ...time(at) }, place),
    accept: (seen) => take({ ...seen, action: 'accept' }),
    decline: (seen) => take({ ...seen, action: 'decline' }),
    cancel: (seen) => take({ ...seen, action: 'cancel' }),
  }
}

/** The one entry of a calendar file, read by a library other than the one that wrote it. */
export function readCalendarFile(bytes) {
  const [entry, ...others] = new ICAL.Component(ICAL.parse(Buffer.from(bytes).toString())).getAllSubcomponents('vevent')
  if (others.length > 0) throw new Error('The file has several entries.')
  const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(entry)
  const [start, end] = [startDate, endDate].map((time) => new Date(time.toUnixTime() * 1000).toISOString())
  return {
    uid,
    sequence,
    summary,
    location,
    start,
    end,
    zone: startDate.zone.tzid,
    status: entry.getFirstPropertyValue('status'),
  }
}
