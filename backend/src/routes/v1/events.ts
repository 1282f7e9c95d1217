import type { eventRoutes } from '@tandem/domain/events/contract'
import type { RouteHandlers } from '../handlers'

export const eventHandlers: RouteHandlers<typeof eventRoutes> = {}
