import type { callRoutes } from '@tandem/domain/calls/contract'
import type { RouteHandlers } from '../handlers'

export const callHandlers: RouteHandlers<typeof callRoutes> = {}
