import type { settingsRoutes } from '@tandem/domain/settings/contract'
import type { RouteHandlers } from '../handlers'

export const settingsHandlers: RouteHandlers<typeof settingsRoutes> = {}
