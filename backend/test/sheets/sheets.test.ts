import { randomUUID } from 'node:crypto'
import { sheetLimits } from '@tandem/domain/sheets/sheet'
import { expect, test } from 'vitest'
import { insertIntoTable } from '../../src/lib/database/bulk-write'
import { SheetRow } from '../../src/models/sheet'
import { refusalOf, useServer } from '../helpers/server'
import { judge, publishSheet, sheetFields, writeSheet } from '../helpers/sheets'
import { readAll } from '../support-thread/helpers'

const server = useServer()
const titles = ({ items }) => items.map(({ title }) => title).sort()
const edit = (author, { id }, fields) => author.api.saveSheet({ sheetId: id, ...sheetFields(fields) })

test('others see a sheet only while it is approved, and the author hears of each decision', async () => {
  const { ana, ben, coordinatorA, coordinatorB } = await server.pair()
  const sheet = await writeSheet(ana, { language: 'is' })
  const sheetId = sheet.id
  async function expectHidden() {
    expect((await ben.api.listSheets({ language: 'is' })).items).toEqual([])
    for (const reader of [ben, coordinatorB])
      expect(await refusalOf(reader.api.getSheet({ sheetId }))).toMatchObject({ code: 'not_found' })
  }
  await expectHidden()
  expect(await coordinatorA.api.getSheetCounts({})).toEqual({ pending: 1 })
  expect((await coordinatorB.api.listSheetsToModerate({})).items).toEqual([])

  await judge(coordinatorA, sheet)
  expect(await ben.api.getSheet({ sheetId })).toMatchObject({ authorName: 'Ana', body: sheet.body, reason: null })
  expect(await edit(ana, sheet, { language: 'is' })).toMatchObject({ status: 'approved' })

  expect(await refusalOf(judge(coordinatorA, sheet, 'withdraw'))).toMatchObject({ field: 'reason' })
  await judge(coordinatorA, sheet, 'withdraw', 'It is copied from a book.')
  await expectHidden()
  expect(await ana.api.getSheet({ sheetId })).toMatchObject({ status: 'rejected', reason: 'It is copied from a book.' })

  await judge(coordinatorA, sheet, 'restore')
  expect(await edit(ana, sheet, { language: 'is', body: 'New.' })).toMatchObject({ status: 'pending', reason: null })
  await expectHidden()
  const notices = (await ana.api.listNotifications({})).items.filter(({ kind }) => kind === 'sheet_decided')
  expect(notices.map(({ payload }) => payload.approved).sort()).toEqual([false, true, true])
})

test('a decision is refused once the text has changed, or a colleague has decided', async () => {
  const { ana, coordinatorA } = await server.pair()
  const read = await writeSheet(ana)
  await edit(ana, read, { body: 'Something else.' })
  expect(await refusalOf(judge(coordinatorA, read))).toMatchObject({ code: 'conflict' })

  await ana.api.deleteSheet({ sheetId: read.id })
  const again = await edit(ana, read, { body: 'Under the same id.' })
  expect(await refusalOf(judge(coordinatorA, read))).toMatchObject({ code: 'conflict' })

  await judge(coordinatorA, again, 'reject', 'Too short.')
  expect(await refusalOf(judge(coordinatorA, again))).toMatchObject({ message: 'This sheet is rejected already.' })
})

test('an edit of an older revision is refused, but the retry of one that was saved is not', async () => {
  const { ana } = await server.pair()
  const sheet = await writeSheet(ana)
  const fromLaptop = { basedOn: sheet.revision, body: 'From the laptop.' }
  const saved = await edit(ana, sheet, fromLaptop)
  expect(await edit(ana, sheet, fromLaptop)).toEqual(saved)

  const fromPhone = edit(ana, sheet, { basedOn: sheet.revision, body: 'From the phone.' })
  expect(await refusalOf(fromPhone)).toMatchObject({ code: 'conflict', field: 'basedOn' })
  expect(await ana.api.getSheet({ sheetId: sheet.id })).toEqual(saved)
})

test('an edit that races an approval always ends up pending', async () => {
  const { ana, coordinatorA } = await server.pair()
  for (let round = 0; round < 10; round++) {
    const sheet = await writeSheet(ana)
    await Promise.allSettled([judge(coordinatorA, sheet), edit(ana, sheet, { body: 'Unread.' })])
    expect(await ana.api.getSheet({ sheetId: sheet.id })).toMatchObject({ status: 'pending', body: 'Unread.' })
  }
})

test('the list is filtered by language, level and skill, and paged', async () => {
  const { ana, ben, coordinatorA } = await server.pair()
  for (const fields of [
    { title: 'a', language: 'fi', level: 'A1', skills: ['speaking', 'reading'] },
    { title: 'b', language: 'fi', level: 'A1', skills: ['writing'] },
    { title: 'c', language: 'fi', level: 'C2', skills: ['reading'] },
    { title: 'd', language: 'sv', level: 'C2', skills: ['listening'] },
  ])
    await publishSheet(ana, coordinatorA, fields)
  const find = async (filter) => titles(await readAll(ben.api.listSheets, filter, 1))
  expect(await find({ language: 'FI' })).toEqual(['a', 'b', 'c'])
  expect(await find({ level: 'C2' })).toEqual(['c', 'd'])
  expect(await find({ skill: 'reading' })).toEqual(['a', 'c'])
  expect(await find({ language: 'fi', level: 'A1', skill: 'reading' })).toEqual(['a'])
})

test('text is stored as typed, a retry adds no copy, and limits name their field', async () => {
  const { ana } = await server.pair()
  const body = "$1 :name $$ '; PRAGMA foreign_keys; <b>x</b> {{name}} نلتقي"
  const fields = { sheetId: randomUUID(), ...sheetFields({ title: '😀'.repeat(80), body }) }
  await Promise.all([ana.api.saveSheet(fields), ana.api.saveSheet(fields)])
  expect(await ana.api.getSheet({ sheetId: fields.sheetId })).toMatchObject({ title: fields.title, body })
  for (const changed of [`${body}!`, '😀'.repeat(sheetLimits.body)]) {
    await ana.api.saveSheet({ ...fields, body: changed })
    expect((await ana.api.getSheet({ sheetId: fields.sheetId })).body).toBe(changed)
  }
  expect((await ana.api.listMySheets({})).items).toHaveLength(1)
  for (const wrong of [{ title: 'x'.repeat(81) }, { body: ' ' }, { skills: [] }, { language: 'xx' }, { level: 'D1' }])
    expect(await refusalOf(writeSheet(ana, wrong))).toMatchObject({ code: 'invalid', field: Object.keys(wrong)[0] })
})

test('an author at the limit can still edit, but not add', async () => {
  const { ana } = await server.pair()
  const sheet = await writeSheet(ana)
  const row = { ...(await SheetRow.findByPk(sheet.id, { raw: true })), body: 'Copy.' }
  const copies = Array.from({ length: sheetLimits.perAuthor - 1 }, () => ({ ...row, id: randomUUID() }))
  await insertIntoTable('sheets', copies)
  expect(await refusalOf(writeSheet(ana))).toMatchObject({ code: 'conflict' })
  expect(await edit(ana, sheet, { title: 'Edited' })).toMatchObject({ title: 'Edited' })
})
