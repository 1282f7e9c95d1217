import type { sheetRoutes } from '@tandem/domain/sheets/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { getSheet, listSheets } from '../../services/sheets/browse'
import { countSheets, decideOnSheet, listSheetsToModerate } from '../../services/sheets/moderate'
import { deleteSheet, listMySheets, saveSheet } from '../../services/sheets/write'

export const sheetHandlers: RouteHandlers<typeof sheetRoutes> = {
  listSheets: ({ actor, input }) => listSheets(actor, input),
  listMySheets: ({ actor, input }) => listMySheets(actor, input),
  getSheet: ({ actor, input }) => getSheet(actor, input.sheetId),
  saveSheet: ({ actor, input: { sheetId, ...fields } }) => saveSheet(actor, sheetId, fields),
  deleteSheet: ({ actor, input }) => deleteSheet(actor, input.sheetId),
  listSheetsToModerate: ({ actor, input }) => listSheetsToModerate(actor, input),
  getSheetCounts: ({ actor }) => countSheets(actor),
  decideOnSheet: ({ actor, input }) => decideOnSheet(actor, input),
}
