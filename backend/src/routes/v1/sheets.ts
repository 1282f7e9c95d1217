import type { sheetRoutes } from '@tandem/domain/sheets/contract'
import type { RouteHandlers } from '../handlers'

export const sheetHandlers: RouteHandlers<typeof sheetRoutes> = {}
