import { typedTextOf } from '@tandem/domain/notebook/changes'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { eventually } from '../helpers/device'
import { useServer } from '../helpers/server'
import { openNotebook } from './device'
import { entryFields, listFields, storedItems, wordFields } from './items'

const SEED = 20270301
const server = useServer()

const edits = ['addList', 'addWord', 'addWord', 'tick', 'addEntry', 'rewrite', 'rewrite', 'rewrite', 'remove'] as const
const faults = ['goOffline', 'goOffline', 'settle', 'settle', 'loseReply', 'restart'] as const
const step = fc.record({ device: fc.nat(2), action: fc.constantFrom(...edits, ...faults), pick: fc.nat(1000) })

const inIdOrder = (items) => [...items].sort((a, b) => a.id.localeCompare(b.id))

async function play(steps) {
  const ana = await server.learner(await server.university())
  const phone = await openNotebook(server.url(), ana)
  const laptop = await openNotebook(server.url(), ana)
  const devices = [phone, laptop, await openNotebook(server.url(), ana, laptop.disk)]
  const deleted = new Set<string>()
  /** Each text that nobody has knowingly replaced, with the ids whose deletion may take it. */
  const texts = new Map<string, string[]>()

  for (const [index, { device: which, action, pick }] of steps.entries()) {
    const device = devices[which]
    const { client } = device
    const one = (items) => items[pick % items.length]
    const [list, word, entry] = [one(device.state().lists), one(device.state().words), one(device.state().journal)]
    const item = one(device.items())
    const text = `<${index}>`
    const actions = {
      addList: async () => texts.set(text, [await client.create(listFields(text))]),
      addWord: async () => list && texts.set(text, [list.id, await client.create(wordFields(list.id, text))]),
      tick: () => word && client.edit(word, { mastered: !word.mastered }),
      addEntry: async () => texts.set(text, [await client.create(entryFields(text))]),
      async rewrite() {
        if (!entry) return
        await client.edit(entry, { body: text })
        texts.delete(entry.body)
        texts.set(text, [entry.id])
      },
      async remove() {
        // Until it has synced, a device cannot know which text the server will set aside.
        if (!item || (item.isOtherVersion && device.state().unsynced.size > 0)) return
        await client.remove(item.id)
        deleted.add(item.id)
        texts.delete(item.body)
      },
      goOffline: device.link.goDown,
      settle: device.settle,
      loseReply: device.loseNextReply,
      restart: device.restart,
    }
    await actions[action]()
  }

  for (const device of devices) await device.settle()
  for (const { client, state } of devices) {
    for (const asked of state().refused) if (asked.change.action === 'delete') await client.insist(asked)
  }
  const stored = await eventually(async () => {
    for (const device of devices) await device.settle()
    const items = inIdOrder(await storedItems(ana))
    for (const device of devices) expect(inIdOrder(device.items())).toEqual(items)
    return items
  })
  const refused = devices.flatMap((device) => device.state().refused.map(({ change }) => typedTextOf(change)))
  devices.forEach((device) => device.close())

  expect(stored.filter(({ id, listId }) => deleted.has(id) || deleted.has(listId))).toEqual([])
  const kept = stored.map(({ name, term, body }) => name ?? term ?? body)
  expect(new Set(kept).size).toBe(kept.length)
  const mustRemain = [...texts].filter(([, ids]) => !ids.some((id) => deleted.has(id))).map(([text]) => text)
  expect([...kept, ...refused]).toEqual(expect.arrayContaining(mustRemain))
}

test(
  `two devices and a second tab agree, and lose, double and bring back nothing (seed ${SEED})`,
  { timeout: 300_000 },
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), play), {
      seed: SEED,
      numRuns: 8,
      endOnFailure: true,
    }),
)
