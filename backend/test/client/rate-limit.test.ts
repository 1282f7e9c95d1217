import { randomUUID } from 'node:crypto'
import { createConversations } from '@tandem/client/conversations/conversations'
import { expect, onTestFinished, test, vi } from 'vitest'
import { Disk, eventually, storageOn } from '../helpers/device'
import { storedBodies, useDevices } from './helpers'

const { pair } = useDevices()
const ALLOWANCE = { sends: 600, ms: 30_000 }

test('a message refused for speed stays queued, and goes in its turn once the wait is over', async () => {
  const { ana, chat } = await pair()
  const realtime = await ana.connect({ ackTimeoutMs: 60_000 })
  const start = Date.now()
  onTestFinished(() => void vi.useRealTimers())
  vi.setSystemTime(start)
  await Promise.allSettled(Array.from({ length: ALLOWANCE.sends }, () => realtime.say(chat, '')))
  vi.setSystemTime(start + ALLOWANCE.ms - 50)

  const send = vi.spyOn(realtime, 'send')
  const refusals = () => send.mock.settledResults.filter(({ value }) => value?.code === 'rate_limited')
  const storage = storageOn(new Disk(), () => true)
  // Its own pause outlasts the test, so only the server's time to wait can bring a retry.
  const options = { account: ana, api: ana.api, realtime, storage, newId: randomUUID, retryMs: 600_000 }
  const client = createConversations({ ...options, files: { read: vi.fn(), remove: vi.fn() } })
  onTestFinished(client.start())
  for (const body of ['First', 'Second']) await client.send(chat, { body })
  await eventually(() => expect(refusals().length).toBeGreaterThan(2))
  expect(client.store.getState().outbox.map(({ failure }) => failure)).toEqual([undefined, undefined])
  expect(await storedBodies(ana, chat)).toEqual([])

  vi.setSystemTime(start + ALLOWANCE.ms + 1)
  await eventually(() => expect(client.store.getState().outbox).toEqual([]))
  expect(await storedBodies(ana, chat)).toEqual(['First', 'Second'])
})
