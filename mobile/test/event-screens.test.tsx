import { expect, jest, test } from '@jest/globals'
import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import type { LearnerEvent } from '@tandem/domain/events/event'
import { act, screen, waitFor } from '@testing-library/react-native'
import type { DateMode } from '@/components/dateValue'
import { EventScreen } from '@/features/events/EventScreen'
import { EventsScreen } from '@/features/events/EventsScreen'
import { OrganisedEventsScreen } from '@/features/staff-events/OrganisedEventsScreen'
import { coordinator, idOf, pageOf } from './fixtures'
import { openPicker, press, renderScreen, typeInto } from './render'

const cafe: LearnerEvent = {
  id: idOf(70),
  title: 'Language café',
  description: 'One table a language.',
  startsAt: `${new Date(Date.now() + 7 * DAY_MS).toISOString().slice(0, 10)}T12:15:00.000Z`,
  online: false,
  location: 'Room 12',
  capacity: 10,
  placesTaken: 9,
  status: 'scheduled',
  // A zone that this engine does not know, as Hermes on iOS does not know some real ones.
  organiser: { id: idOf(71), name: 'Clairval', timeZone: 'Asia/Far_Away', utcOffset: '+04:45' },
  registered: false,
}
const params = { eventId: cafe.id }

test('Events lists the places left, or says that there is none to come', async () => {
  const { unmount } = renderScreen(<EventsScreen />, { replies: { listEvents: pageOf(cafe) } })
  expect(await screen.findByText('1 place left')).toBeTruthy()
  unmount()
  renderScreen(<EventsScreen />, { replies: { listEvents: pageOf() } })
  expect(await screen.findByText('No events coming up')).toBeTruthy()
})

test("an event names the organiser's time, and registers the learner", async () => {
  let event = cafe
  const registerForEvent = () => (event = { ...cafe, registered: true, placesTaken: 10 })
  renderScreen(<EventScreen />, { params, replies: { getEvent: () => event, registerForEvent } })
  expect(await screen.findByText(/17:00 in Far Away$/)).toBeTruthy()
  await press('Register')
  expect(await screen.findByRole('button', { name: 'Cancel registration' })).toBeEnabled()
})

test('a full event cannot be registered for', async () => {
  renderScreen(<EventScreen />, { params, replies: { getEvent: { ...cafe, placesTaken: 10 } } })
  expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled()
})

/** Opens the phone's picker of a field, lets `change` alter the date that it shows, and confirms. */
async function pick(field: RegExp, mode: DateMode, change: (shown: Date) => unknown) {
  await press(field)
  const picker = openPicker(mode)
  expect(picker.mode).toBe(mode)
  const chosen = new Date(picker.value)
  change(chosen)
  await act(async () => picker.onValueChange({}, chosen))
}

test("a coordinator enters a start with the phone's pickers, and says which of a repeated time is meant", async () => {
  const createEvent = jest.fn((input: { occurrence?: unknown }) => {
    if (!input.occurrence) throw Refusal.inWords('invalid', '02:30 comes twice.', { field: 'occurrence' })
    return cafe
  })
  const registrant = { id: idOf(72), displayName: 'Yui', universityName: 'Hoshimi', email: null }
  const replies = {
    createEvent,
    listOrganisedEvents: pageOf(cafe),
    getOrganisedEvent: { ...cafe, start: { date: '2027-10-31', time: '02:30' } },
    listRegistrants: pageOf({ ...registrant, registeredAt: new Date().toISOString() }),
  }
  renderScreen(<OrganisedEventsScreen />, { account: coordinator, replies })
  await press('New event')
  await typeInto('Title', 'Night walk')
  await typeInto('Where to meet', 'Main gate')
  await pick(/^Day/, 'date', (day) => day.setFullYear(2027, 9, 31))
  await pick(/^Start time: 18:00/, 'time', (time) => time.setHours(time.getHours() - 16, 30))
  await press('Publish')
  await press('After they go back', 'radio')
  await press('Publish')

  const start = { date: '2027-10-31', time: '02:30', occurrence: 'second' }
  await waitFor(() => expect(createEvent).toHaveBeenLastCalledWith(expect.objectContaining({ ...start, capacity: 20 })))
  expect(await screen.findByText('Hoshimi')).toBeTruthy()
})
