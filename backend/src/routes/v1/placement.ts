import type { placementRoutes } from '@tandem/domain/placement/contract'
import type { RouteHandlers } from '../handlers'

export const placementHandlers: RouteHandlers<typeof placementRoutes> = {}
