import { expect, test } from 'vitest'
import { withCacheEviction } from './storage'

/** A storage that holds these keys and has room for no more. */
function fullWith(keys: string[], failure = 'database or disk is full (code 13 SQLITE_FULL)') {
  const held = new Set(keys)
  const storage = withCacheEviction({
    getItem: async () => null,
    listKeys: async () => [...held],
    removeItem: async (key) => void held.delete(key),
    async setItem(key) {
      if (held.size >= keys.length) throw new Error(failure)
      held.add(key)
    },
  })
  return { storage, gone: () => keys.filter((key) => !held.has(key)) }
}

test("copies give way one at a time, another account's first, and unsent work never does", async () => {
  const copies = ['account:ben:notebook:copy:0', 'account:ana:reads', 'account:ana:notebook:copy:0']
  const { storage, gone } = fullWith([
    ...copies,
    'account:ben:draft:reads',
    'account:ben:notebook:change:1',
    'session-token',
  ])
  for (const count of [1, 2, 3]) {
    await storage.setItem(`account:ana:outbox:${count}`, '')
    expect(gone()).toEqual(copies.slice(0, count))
  }
  await expect(storage.setItem('account:ana:outbox:4', '')).rejects.toThrow('rules.device.full')
  expect(gone()).toEqual(copies)
})

test("a copy does not displace its own account's copies", async () => {
  const { storage, gone } = fullWith(['account:ana:notebook:copy:0'])
  await expect(storage.setItem('account:ana:reads', '')).rejects.toThrow('rules.device.full')
  expect(gone()).toEqual([])
})

test('another failure is not called a full device, and costs no copy', async () => {
  const { storage, gone } = fullWith(['account:ana:reads'], 'The operation is insecure.')
  await expect(storage.setItem('account:ana:outbox:1', '')).rejects.toThrow('rules.device.notSaved')
  expect(gone()).toEqual([])
})
