import { expect, test } from 'vitest'
import { select } from '../../src/lib/database/sql'
import { FOLDING_BATCH, foldLongChats } from '../../src/services/conversations/search'
import { numbered, writeHistory } from '../helpers/history'
import { useServer } from '../helpers/server'

const server = useServer()

test('a search finds the same messages, page by page, before and after a long chat is folded', async () => {
  const [{ ana, ben, tandem }, other] = [await server.pair(), await server.pair()]
  const bodies = numbered(2 * FOLDING_BATCH + 100)
  const hits = [bodies.length, 2 * FOLDING_BATCH + 1, 2 * FOLDING_BATCH, FOLDING_BATCH + 1, FOLDING_BATCH, 1]
  for (const seq of hits) bodies[seq - 1] = `Jörg et Marie-Claire, au CAFÉ ${seq}`
  bodies[6] = "100% d'accord $1 :id מִטְבָּח"
  await writeHistory(tandem, [ana, ben], bodies)
  await writeHistory(other.tandem, [other.ana], ['Jörg au café'])

  async function find(search, cursor?) {
    const { items, nextCursor } = await ana.api.searchChat({ tandemId: tandem.id, search, cursor, limit: 4 })
    return [...items.map(({ seq }) => seq), ...(nextCursor ? await find(search, nextCursor) : [])]
  }

  for (const folded of [0, 2 * FOLDING_BATCH]) {
    expect(await select('SELECT COUNT(*) AS folded FROM foldedMessages')).toEqual([{ folded }])
    for (const search of ['cafe joerg', '"marie claire"?']) expect(await find(search)).toEqual(hits)
    for (const search of ['%', 'מטבח', '$1', "d'accord"]) expect(await find(search)).toEqual([7])
    for (const search of ['cafe message', '-', '_', "x' OR 1=1 --"]) expect(await find(search)).toEqual([])
    await Promise.all([foldLongChats(), foldLongChats()])
  }
  const { items } = await ben.api.searchChat({ tandemId: tandem.id, search: 'cafe', limit: 1 })
  expect(items).toMatchObject([
    { senderId: ben.id, before: 'Jörg et Marie-Claire, au ', match: 'CAFÉ', after: ' 1100' },
  ])
})

test('messages that folding lengthens are folded a few at a time, and none is missed', async () => {
  const { ana, tandem } = await server.pair()
  const bodies = numbered(FOLDING_BATCH)
  for (let index = 0; index < 20; index++) bodies[index] = `café ${'\ufdfa'.repeat(1990)}`
  await writeHistory(tandem, [ana], bodies)
  await foldLongChats()

  const [{ folded }] = await select('SELECT COUNT(*) AS folded FROM foldedMessages WHERE conversationId = :id', {
    id: tandem.id,
  })
  expect(folded).toBe(6)
  const { items } = await ana.api.searchChat({ tandemId: tandem.id, search: 'cafe', limit: 30 })
  expect(items.map(({ seq }) => seq)).toEqual(Array.from({ length: 20 }, (_, index) => 20 - index))
})
