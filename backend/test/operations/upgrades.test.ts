import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { brotliDecompressSync } from 'node:zlib'
import { admits } from '@tandem/domain/api/access'
import { routes } from '@tandem/domain/api/routes'
import { fold, searchable } from '@tandem/domain/common/search'
import Sqlite from 'better-sqlite3'
import { expect, onTestFinished, test } from 'vitest'
import { closeDatabase, openDatabase } from '../../src/database'
import { DEMO_PASSWORD, emailOf } from '../../src/demo/network/universities'
import { insertIntoTable } from '../../src/lib/database/bulk-write'
import { connect, sequelize } from '../../src/lib/database/connection'
import { select } from '../../src/lib/database/sql'
import { transaction } from '../../src/lib/database/transaction'
import { migrations } from '../../src/migrations'
import { startServer } from '../../src/server'
import { createPeople } from '../helpers/people'
import { emptyInstallation, onMysql } from './installation'

// One demo database from each release that changed the schema. scripts/make-fixture.ts adds one.
const RELEASES = new URL('releases/', import.meta.url)

function readTables(content: Buffer) {
  const database = new Sqlite(content)
  const names = database.prepare("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
  return Object.fromEntries(
    names
      .pluck()
      .all()
      .map((name) => [name, database.prepare(`SELECT * FROM ${name}`).all()]),
  )
}

/** Gives MySQL the schema and the rows that the release had. */
async function recreateOnMysql(url: string, tables) {
  connect({ url })
  await sequelize.query('CREATE TABLE migrations (name VARCHAR(255) PRIMARY KEY)')
  for (const { name, up } of migrations) if (tables.migrations.some((row) => row.name === name)) await up()
  await transaction(async () => {
    await sequelize.query('SET FOREIGN_KEY_CHECKS = 0')
    for (const [table, rows] of Object.entries(tables)) {
      await sequelize.query(`DELETE FROM ${table}`)
      await insertIntoTable(table, rows)
    }
  })
  await closeDatabase()
}

/** The copies of text that searches read, as today's rule makes them. */
const refolded = {
  universities: ({ name }) => ({ foldedName: fold(name) }),
  users: ({ displayName }) => ({ foldedName: searchable(displayName) }),
  sheets: ({ title }) => ({ foldedTitle: searchable(title) }),
  savedReplies: ({ title, body }) => ({ foldedTitle: searchable(title), foldedText: searchable(`${title} ${body}`) }),
  supportTexts: ({ learnerId, seq }, { messages }) => ({
    folded: searchable(messages.find((row) => row.conversationId === learnerId && row.seq === seq).body),
  }),
}

async function expectEveryRowKept(tables) {
  for (const [table, rows] of Object.entries(tables)) {
    if (rows.length === 0) continue
    const kept = await select(`SELECT ${Object.keys(rows[0]).join(', ')} FROM ${table}`)
    const expected = rows.map((row) => ({ ...row, ...refolded[table]?.(row, tables) }))
    expect(kept, table).toEqual(expect.arrayContaining(expected))
  }
}

/** Every read that needs no input works for an old account, also those of features that its release lacked. */
async function expectEveryReadWorks({ api, role, status }) {
  for (const [name, { method, access, input }] of Object.entries(routes)) {
    const isOpen = admits(access, role === 'coordinator' ? role : status)
    if (method === 'get' && isOpen && input.safeParse({}).success)
      await expect(api[name](), name).resolves.toBeDefined()
  }
}

async function expectEveryMessageShown(people, { conversations, messages, tandems }) {
  const essence = ({ id, seq, senderId, body, sentAt }) => ({ id, seq, senderId, body, sentAt: +new Date(sentAt) })
  let shown = 0
  for (const { id } of conversations) {
    const tandem = tandems.find((row) => row.id === id)
    const memberIds = tandem ? [tandem.learnerAId, tandem.learnerBId] : [id]
    const reader = people.find((person) => memberIds.includes(person.id) && (!tandem || person.status === 'active'))
    const stored = messages.filter(({ conversationId }) => conversationId === id).sort((a, b) => a.seq - b.seq)
    const page = await reader.api.listMessages({ conversationId: id, afterSeq: 0, limit: 200 })
    expect(page.messages.map(essence)).toEqual(stored.map(essence))
    shown += stored.length
  }
  expect(shown).toBeGreaterThan(50)
}

test.each(readdirSync(RELEASES))('the database of release %s opens with nothing lost', async (release) => {
  const { environment, file } = await emptyInstallation()
  const content = brotliDecompressSync(readFileSync(new URL(release, RELEASES)))
  const tables = readTables(content)
  if (onMysql) await recreateOnMysql(environment.DATABASE_URL, tables)
  else writeFileSync(file, content)

  await openDatabase()
  onTestFinished(closeDatabase)
  await expectEveryRowKept(tables)
  expect(await select('SELECT name FROM migrations')).toHaveLength(migrations.length)

  const server = await startServer()
  const { apiFor, person, closeSockets } = createPeople(() => server.url)
  onTestFinished(() => Promise.all([closeSockets(), server.stop()]))
  const people = []
  for (const { id, status } of tables.users) if (status !== 'deleted') people.push(await person(id))
  await expectEveryMessageShown(people, tables)
  const { account } = await apiFor().signIn({ email: emailOf('maya', 'harrowmere'), password: DEMO_PASSWORD })
  const maya = people.find(({ id }) => id === account.id)
  const helen = people.find(({ email }) => email === emailOf('helen', 'harrowmere'))
  const oneOfEachStatus = new Map(people.map((someone) => [someone.status, someone])).values()
  for (const someone of [maya, helen, ...oneOfEachStatus]) await expectEveryReadWorks(someone)

  const { lastSeq } = tables.conversations.find(({ id }) => id === maya.id) ?? { lastSeq: 0 }
  expect(await (await maya.connect()).sayInSupport('After the upgrade')).toMatchObject({ seq: lastSeq + 1 })
})

test('a database from a newer release is refused, and not migrated', async () => {
  const { environment, file } = await emptyInstallation()
  await openDatabase()
  await sequelize.query(`UPDATE migrations SET name = '999-later' WHERE name = '${migrations.at(-1).name}'`)
  await closeDatabase()

  await expect(openDatabase()).rejects.toThrow(/from a newer release.*999-later/)

  connect(onMysql ? { url: environment.DATABASE_URL } : { file })
  onTestFinished(closeDatabase)
  expect(await select('SELECT name FROM migrations')).toHaveLength(migrations.length)
})
