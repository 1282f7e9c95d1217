import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { execute, select } from '../../src/lib/database/sql'
import { transaction } from '../../src/lib/database/transaction'
import { up } from '../../src/migrations/014-search-rule'
import { appendMessages } from '../../src/services/conversations/append'
import { supportThreadRules } from '../../src/services/support/messages'
import { requireUniversityByIdOrName } from '../../src/services/universities/universities'
import { editUniversity } from '../../src/services/use-cases/edit-university'
import { useServer } from '../helpers/server'
import { setUpSupport } from '../support-thread/helpers'

const server = useServer()
const TEXT = 'Jörg’s מִטְבָّח E-Mail ١٢ علی コーヒー $1 :id ?'
const foldedColumns = [
  ['users', 'foldedName'],
  ['sheets', 'foldedTitle'],
  ['supportTexts', 'folded'],
  ['supportNotes', 'folded'],
  ['savedReplies', 'foldedTitle'],
  ['savedReplies', 'foldedText'],
]
const readFolded = () =>
  Promise.all(foldedColumns.map(([table, column]) => select(`SELECT ${column} FROM ${table} ORDER BY 1`)))

test('the migration folds stored text as new text is folded, over several pages, and can run again', async () => {
  const { ana, learner, carla, aboutAna } = await setUpSupport(server)
  for (const { id, actor } of [ana, await learner(TEXT)]) {
    const message = { rules: supportThreadRules, conversationId: id, sender: actor }
    await appendMessages(
      Array.from({ length: 300 }, (_, index) => ({ ...message, clientId: randomUUID(), body: `${TEXT} ${index}` })),
    )
  }
  await carla.api.addSupportNote({ ...aboutAna, body: `${TEXT} PRAGMA foreign_keys;` })
  await carla.api.addSavedReply({ title: TEXT, body: TEXT })
  await ana.api.saveSheet({
    sheetId: randomUUID(),
    title: TEXT,
    body: 'Talk.',
    language: 'fr',
    level: 'A1',
    skills: ['speaking'],
  })
  const expected = await readFolded()
  for (const [table, column] of foldedColumns) await execute(`UPDATE ${table} SET ${column} = 'stale'`)

  for (let run = 0; run < 2; run++) {
    await transaction(up)
    expect(await readFolded()).toEqual(expected)
  }
})

test('two universities whose names now fold alike both stay usable', async () => {
  const plain = await server.university({ name: 'St Johns' })
  const { id } = await server.university()
  await execute('UPDATE universities SET name = ?, foldedName = ? WHERE id = ?', ["St John's", "st john's", id])
  await transaction(up)

  expect(await requireUniversityByIdOrName('St Johns')).toMatchObject({ id: plain.id })
  expect(await requireUniversityByIdOrName("St John's")).toMatchObject({ id })
  expect(await editUniversity(id, { country: 'Canada' })).toMatchObject({ country: 'Canada' })
})
