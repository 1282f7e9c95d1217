import { expect, test } from 'vitest'
import { MINUTE_MS } from '../common/values'
import { freeStarts } from './free-starts'
import { countOnce, minutesOf } from './hours'

const timeOf =
  (kind) =>
  (from, minutes, partnerId = 'ben') => ({
    kind,
    tandemId: partnerId,
    partnerId,
    startsAt: (10_000 + from) * MINUTE_MS,
    ms: minutes * MINUTE_MS,
  })
const [call, video, inPerson] = ['call', 'video_meeting', 'meeting_in_person'].map(timeOf)

test.each([
  ['a video meeting and its call', [video(0, 60), call(2, 55)], 60],
  ['a call that began after its meeting should have ended', [video(0, 30), call(120, 30)], 30],
  ['a call that outlasted its meeting', [video(0, 30), call(0, 80)], 80],
  ['a call that dropped and was made again', [video(0, 60), call(0, 20), call(21, 45)], 65],
  ['one call for two meetings in a row', [video(0, 60), video(60, 60), call(0, 90)], 120],
  ['a call to find each other', [call(-5, 2), inPerson(0, 60)], 60],
  ['lunch together and a call that evening', [inPerson(0, 60), call(420, 30)], 90],
  ['one meeting that both proposed', [inPerson(0, 60), inPerson(0, 90)], 90],
  ['meetings with two partners that overlap', [inPerson(0, 60), inPerson(30, 60, 'cem')], 90],
  ["another partner's call that runs into a meeting", [call(-20, 30, 'cem'), inPerson(0, 60)], 80],
  ["another partner's call right after a meeting", [video(0, 60), call(60, 30, 'cem')], 90],
  ['a video meeting and a call the next day', [video(0, 60), call(1440, 30)], 90],
])('hours count %s once', (_name, times, minutes) => {
  expect(minutesOf(countOnce(times))).toBe(minutes)
  expect(minutesOf(countOnce([...times].reverse()))).toBe(minutes)
})

const week = (timeZone, ...slots) => ({
  timeZone,
  availability: Array.from({ length: 21 }, (_, slot) => +slots.includes(slot)),
})
const startsOf = (weeks, now) => freeStarts(weeks, Date.parse(now)).map((at) => new Date(at).toISOString().slice(0, 16))

test('the times on offer are shared in real time, also after a change of the clocks', () => {
  const evenings = week('Europe/Paris', 17, 2)
  // 19:00 in Paris, on the Saturday before the change and the Monday after it.
  expect(startsOf([evenings, evenings], '2027-03-26T08:00Z')).toEqual(['2027-03-27T18:00', '2027-03-29T17:00'])
  expect(startsOf([evenings, week('Asia/Tokyo', 17, 2)], '2027-03-26T08:00Z')).toEqual([])
  expect(startsOf([week('Europe/Paris', 0), week('Asia/Tokyo', 2)], '2027-01-08T08:00Z')).toEqual(['2027-01-11T09:00'])
})
