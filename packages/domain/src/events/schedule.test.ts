import fc from 'fast-check'
import { expect, onTestFinished, test, vi } from 'vitest'
import { MINUTE_MS } from '../common/values'
import { wallTimeAt } from '../common/zones'
import { describeStart, resolveStart } from './schedule'

const NOW = Date.parse('2027-01-01T12:00:00Z')
const inParis = (date, time, occurrence?) =>
  new Date(resolveStart({ date, time, occurrence }, 'Europe/Paris', NOW)).toISOString()

test('18:00 in Paris on the day the clocks go forward is 16:00 UTC, and 01:00 the next day in Tokyo', () => {
  expect(inParis('2027-03-28', '18:00')).toBe('2027-03-28T16:00:00.000Z')
  expect(inParis('2027-03-27', '18:00')).toBe('2027-03-27T17:00:00.000Z')
  expect(wallTimeAt(Date.parse('2027-03-28T16:00:00Z'), 'Asia/Tokyo')).toEqual({ date: '2027-03-29', time: '01:00' })
})

test('the hour that the clocks skip is refused, and the minutes around it are not', () => {
  for (const time of ['02:00', '02:30', '02:59'])
    expect(() => inParis('2027-03-28', time)).toThrow('refusals.events.timeSkipped')
  expect(inParis('2027-03-28', '01:59')).toBe('2027-03-28T00:59:00.000Z')
  expect(inParis('2027-03-28', '03:00')).toBe('2027-03-28T01:00:00.000Z')
})

test('the hour that comes twice needs a choice, which is ignored at any other time', () => {
  expect(() => inParis('2027-10-31', '02:30')).toThrow(
    expect.objectContaining({
      wording: { key: 'refusals.events.timeRepeated', facts: { time: '02:30', place: 'Paris' } },
    }),
  )
  expect(inParis('2027-10-31', '02:30', 'first')).toBe('2027-10-31T00:30:00.000Z')
  expect(inParis('2027-10-31', '02:30', 'second')).toBe('2027-10-31T01:30:00.000Z')
  expect(inParis('2027-10-31', '03:00', 'second')).toBe('2027-10-31T02:00:00.000Z')
})

test('a start that has passed, or whose year looks mistyped, is refused', () => {
  expect(() => inParis('0027-03-28', '18:00')).toThrow('refusals.events.dayPassed')
  expect(() => inParis('2027-01-01', '13:00')).toThrow('refusals.events.timePassed')
  expect(() => inParis('2072-03-28', '18:00')).toThrow('refusals.events.tooFarAhead')
})

test("the machine's own clock change does not shift another zone's time", () => {
  vi.stubEnv('TZ', 'Europe/Paris')
  onTestFinished(() => void vi.unstubAllEnvs())
  expect(wallTimeAt(Date.parse('2027-03-27T17:30:00Z'), 'Asia/Tokyo')).toEqual({ date: '2027-03-28', time: '02:30' })
})

test('any moment near a clock change can be entered again as it is described', () => {
  const changes = fc.constantFrom(
    ['Europe/Paris', '2027-10-31T01:00:00Z'],
    ['America/Santiago', '2027-04-04T03:00:00Z'],
    ['America/Santiago', '2027-09-05T04:00:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00:00Z'],
    ['Pacific/Chatham', '2027-09-25T14:00:00Z'],
    ['America/Los_Angeles', '2027-11-07T09:00:00Z'],
  )
  fc.assert(
    fc.property(changes, fc.integer({ min: -150, max: 150 }), ([zone, change], minutes) => {
      const at = Date.parse(change) + minutes * MINUTE_MS
      expect(resolveStart(describeStart(at, zone), zone, NOW)).toBe(at)
    }),
    { seed: 1, numRuns: 300 },
  )
})
