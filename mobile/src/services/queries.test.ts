import { beforeEach, expect, jest, test } from '@jest/globals'
import { dehydrate, QueryObserver, type QueryClient } from '@tanstack/react-query'
import { createQueryClient, pagedReadKey, readKey, reloadTopics } from './queries'
import { serializeWithinBudget } from './savedReads'

let client: QueryClient
beforeEach(() => {
  jest.useFakeTimers()
  client = createQueryClient()
})

function watch(queryKey: readonly unknown[], replyMs = 0) {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(() => resolve({}), replyMs)))
  new QueryObserver(client, { queryKey, queryFn }).subscribe(() => undefined)
  return queryFn
}

test('a burst of changes costs one reload, and only of the reads that it touches', async () => {
  const [tandems, me] = [watch(readKey('listMyTandems')), watch(readKey('getMe'))]
  await jest.advanceTimersByTimeAsync(1000)
  for (let change = 0; change < 100; change++) reloadTopics(client, ['tandems'])
  await jest.advanceTimersByTimeAsync(1000)
  expect(tandems).toHaveBeenCalledTimes(2)
  expect(me).toHaveBeenCalledTimes(1)
})

test('a change during a slow first load is not missed', async () => {
  const tandems = watch(readKey('listMyTandems'), 3000)
  reloadTopics(client, ['tandems'])
  await jest.advanceTimersByTimeAsync(10_000)
  expect(tandems).toHaveBeenCalledTimes(2)
})

test('saved reads keep the latest that fit, and only the first page of a list', () => {
  for (let limit = 1; limit <= 50; limit++) {
    const data = { pages: ['x'.repeat(100_000), 'second'], pageParams: [null, 'cursor'] }
    client.setQueryData(pagedReadKey('listMyTandems', { limit }), data, { updatedAt: limit })
  }
  const saved = serializeWithinBudget({ timestamp: 0, buster: '', clientState: dehydrate(client) })
  expect(saved.match(/(?<="limit":)\d+(?=})/g)).toEqual(['50', '49', '48', '47'])
  expect(saved).not.toContain('second')
})
