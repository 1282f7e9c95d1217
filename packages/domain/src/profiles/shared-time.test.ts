import fc from 'fast-check'
import { expect, test } from 'vitest'
import { anyGrid, grid, WINTER } from '../../test/cohorts'
import { freeTimeOf, sharedHours, sharedRanges, sharedSlots } from './shared-time'

const MONDAY_MORNING = 0
const MONDAY_AFTERNOON = 1
const MONDAY_EVENING = 2
const SUNDAY_EVENING = 20
const free = (zone: string, slots: number[], at = WINTER) => freeTimeOf(grid(...slots), zone, at)

test('a Paris evening and a Tokyo evening share nothing', () => {
  expect(sharedHours(free('Europe/Paris', [MONDAY_EVENING]), free('Asia/Tokyo', [MONDAY_EVENING]))).toBe(0)
})

test('each viewer sees the shared time on their own clock and grid', () => {
  const paris = free('Europe/Paris', [MONDAY_AFTERNOON, MONDAY_EVENING])
  const boston = free('America/New_York', [MONDAY_MORNING])
  expect(sharedRanges(paris, boston, 'Europe/Paris', WINTER)).toEqual([{ day: 'monday', from: '13:00', to: '18:00' }])
  expect(sharedRanges(paris, boston, 'Asia/Kathmandu', WINTER)).toEqual([{ day: 'monday', from: '17:45', to: '22:45' }])
  expect(sharedSlots(paris, boston, 'Europe/Paris', WINTER)).toEqual(grid(MONDAY_AFTERNOON, MONDAY_EVENING))
  expect(sharedSlots(paris, boston, 'America/New_York', WINTER)).toEqual(grid(MONDAY_MORNING))
})

test('the week wraps from Sunday to Monday', () => {
  const boston = free('America/New_York', [SUNDAY_EVENING])
  const tokyo = free('Asia/Tokyo', [MONDAY_MORNING])
  expect(sharedHours(boston, tokyo)).toBe(5)
  expect(sharedRanges(boston, tokyo, 'Europe/Paris', WINTER)).toEqual([{ day: 'sunday', from: '23:00', to: '04:00' }])
})

test('the offset changes at the moment that the clocks do', () => {
  const london = free('UTC', [MONDAY_EVENING])
  const hoursAt = (moment) => sharedHours(london, free('Europe/Paris', [MONDAY_EVENING], new Date(moment)))
  expect([hoursAt('2027-03-28T00:59:00Z'), hoursAt('2027-03-28T01:00:00Z')]).toEqual([4, 3])
})

const winterOffsets = {
  'Pacific/Pago_Pago': -11,
  'America/St_Johns': -3.5,
  UTC: 0,
  'Europe/Paris': 1,
  'Asia/Kathmandu': 5.75,
  'Asia/Tokyo': 9,
  'Pacific/Kiritimati': 14,
}

function isFreeAt(utcHour: number, { zone, slots }) {
  const hour = (utcHour + winterOffsets[zone] + 168) % 168
  const part = Math.floor(((hour % 24) - 7) / 5)
  return part >= 0 && part < 3 && slots[Math.floor(hour / 24) * 3 + part] === 1
}

test('shared hours are the real time in common, between any two zones', () => {
  const anyone = fc.record({ zone: fc.constantFrom(...Object.keys(winterOffsets)), slots: anyGrid })
  const moments = Array.from({ length: 168 * 4 }, (_, quarter) => quarter / 4)
  fc.assert(
    fc.property(anyone, anyone, (a, b) => {
      const hours = sharedHours(freeTimeOf(a.slots, a.zone, WINTER), freeTimeOf(b.slots, b.zone, WINTER))
      expect(hours).toBe(moments.filter((hour) => isFreeAt(hour, a) && isFreeAt(hour, b)).length / 4)
    }),
    { seed: 4, numRuns: 500 },
  )
})
