import type { matchingRoutes } from '@tandem/domain/matching/contract'
import type { RouteHandlers } from '../handlers'

export const matchingHandlers: RouteHandlers<typeof matchingRoutes> = {}
