import { clientEvents } from '@tandem/domain/api/events'
import { routes } from '@tandem/domain/api/routes'
import { expect, test, vi } from 'vitest'
import { useServer } from '../helpers/server'
import { outsiders } from './outsiders'
import { cases, makeWorld } from './world'

const server = useServer()

async function attempt(name, caller, input) {
  if (name in clientEvents && !caller.token) return 'denied'
  const call = name in routes ? caller.api[name](input) : (await caller.connect()).send(name, input)
  return call.then(
    () => 'allowed',
    ({ code, message }) =>
      ['unauthenticated', 'forbidden', 'not_found'].includes(code) ? 'denied' : `${code}: ${message}`,
  )
}

test('every route and event has an access case', () => {
  expect(Object.keys(cases).sort()).toEqual([...Object.keys(routes), ...Object.keys(clientEvents)].sort())
})

test('a stranger cannot open a socket, and so sends no event', async () => {
  const onUnauthenticated = vi.fn()
  void server.connect('not a token', { onUnauthenticated })
  await expect.poll(() => onUnauthenticated).toHaveBeenCalled()
})

test.each(Object.keys(cases))('access to %s', async (name) => {
  const { owner, input = () => ({}), alsoOpenTo = [] } = cases[name]
  const world = await makeWorld(server)
  const denied = outsiders.filter((outsider) => outsider !== owner && !alsoOpenTo.includes(outsider))
  const outcomes = {}
  const sharedInput = await input(world, world[owner])
  for (const outsider of denied) outcomes[outsider] = await attempt(name, world[outsider], sharedInput)
  outcomes[owner] = await attempt(name, world[owner], sharedInput)
  for (const outsider of alsoOpenTo) {
    outcomes[outsider] = await attempt(name, world[outsider], await input(world, world[outsider]))
  }

  const expected = [...denied.map((who) => [who, 'denied']), ...[owner, ...alsoOpenTo].map((who) => [who, 'allowed'])]
  expect(outcomes).toEqual(Object.fromEntries(expected))
})
