import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { insertIntoTable } from '../../src/lib/database/bulk-write'
import { execute } from '../../src/lib/database/sql'
import { refusalOf, useServer } from '../helpers/server'
import { setUpSupport } from '../support-thread/helpers'

const server = useServer()
const INVISIBLE = '\u200b'

test('a name or a message in which nothing shows is refused as empty', async () => {
  const { ana } = await setUpSupport(server)
  expect(await refusalOf(ana.api.editProfile({ displayName: INVISIBLE }))).toMatchObject({
    message: 'Your name cannot be empty.',
  })
  expect(await refusalOf((await ana.connect()).sayInSupport(INVISIBLE))).toMatchObject({
    message: 'A message cannot be empty.',
  })
})

test('such text that is already stored can still be read', async () => {
  const { uni, ana, carla } = await setUpSupport(server)
  await carla.api.addSavedReply({ title: 'Rooms', body: 'Upstairs' })
  await execute('UPDATE savedReplies SET title = ?, body = ?', [INVISIBLE, INVISIBLE])
  await execute('UPDATE universities SET country = ? WHERE id = ?', [INVISIBLE, uni.id])
  await execute('UPDATE users SET displayName = ? WHERE id = ?', [INVISIBLE, ana.id])
  const list = { id: randomUUID(), kind: 'list', name: INVISIBLE, language: 'fr', createdAt: new Date().toISOString() }
  await insertIntoTable('notebookItems', [
    { userId: ana.id, id: list.id, kind: 'list', revision: 1, content: JSON.stringify(list) },
  ])

  expect((await carla.api.listSavedReplies()).items).toMatchObject([{ title: INVISIBLE }])
  expect((await carla.api.listLearners()).items).toMatchObject([{ displayName: INVISIBLE }])
  expect((await carla.api.listUniversities()).items).toContainEqual(expect.objectContaining({ country: INVISIBLE }))
  expect((await ana.api.readNotebook()).items).toMatchObject([list])
})
