import { randomUUID } from 'node:crypto'
import { expect, onTestFinished, test } from 'vitest'
import { EventRow } from '../../src/models/event'
import { eventFields } from '../helpers/events'
import { spawnServer } from '../helpers/process'
import { sendWithKey } from '../writes/helpers'
import { startCluster } from './cluster'

test('a write sent to two servers at once, and again after both were killed, is made once', async () => {
  const { a, b, environment } = await startCluster()
  const { token } = await a.coordinator(await a.university())
  const write = { name: 'createEvent', input: eventFields(), token, key: randomUUID() }
  const [first, ...repeats] = await Promise.all([a, b, a, b, a, b].map(({ url }) => sendWithKey(url, write)))
  await Promise.all([a.stop('SIGKILL'), b.stop('SIGKILL')])
  const restarted = await spawnServer(environment)
  onTestFinished(() => restarted.stop('SIGKILL'))
  repeats.push(await sendWithKey(restarted.url, write))

  expect(first).toMatchObject({ status: 200 })
  for (const repeat of repeats) expect(repeat).toEqual(first)
  expect(await EventRow.count()).toBe(1)
})
