import type { reportRoutes } from '@tandem/domain/reports/contract'
import type { RouteHandlers } from '../handlers'

export const reportHandlers: RouteHandlers<typeof reportRoutes> = {}
