import { expect, test } from 'vitest'
import { fillDemo } from '../../src/demo'
import { UserRow } from '../../src/models/user'
import { useServer } from '../helpers/server'

const server = useServer()

test("the Dashboard's figures of reports, sheets and support equal the lists that they open", async () => {
  await fillDemo()
  const seen = { reports: 0, sheets: 0 }
  for (const { id } of await UserRow.findAll({ where: { role: 'coordinator' } })) {
    const { api } = await server.person(id)
    const listed = async (name, filter) => (await api[name]({ ...filter, limit: 200 })).items
    const [{ open }, { pending }] = [await api.getReportCounts(), await api.getSheetCounts()]
    expect(await listed('listReports', { resolved: false })).toHaveLength(open)
    expect(await listed('listSheetsToModerate')).toHaveLength(pending)
    for (const [filter, count] of Object.entries((await api.getSupportFigures({})).counts))
      expect(await listed('listInbox', { filter }), filter).toHaveLength(count)
    seen.reports += open
    seen.sheets += pending
  }
  expect(Object.values(seen)).not.toContain(0)
})
