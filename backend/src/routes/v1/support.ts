import type { supportRoutes } from '@tandem/domain/support/contract'
import type { RouteHandlers } from '../handlers'

export const supportHandlers: RouteHandlers<typeof supportRoutes> = {}
