import { onTestFinished, vi } from 'vitest'

/** Stops the calendar of this process, and so of its server, until the test ends. */
export function setToday(moment) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(moment) })
  onTestFinished(() => void vi.useRealTimers())
}

export const titlesFor = async (learner) => (await learner.api.listEvents({})).items.map(({ title }) => title)

export async function eventNoticesOf(learner) {
  const { items } = await learner.api.listNotifications({})
  return items.filter(({ kind }) => kind.startsWith('event_')).map(({ kind, payload }) => ({ kind, ...payload }))
}
