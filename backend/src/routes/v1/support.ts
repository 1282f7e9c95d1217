import { Refusal } from '@tandem/domain/common/refusal'
import { supportRoutes } from '@tandem/domain/support/contract'
import type { RouteHandlers } from '../handlers'

const notYet = () => Promise.reject(new Refusal('unavailable', 'Support is not available yet.'))

export const supportHandlers = Object.fromEntries(
  Object.keys(supportRoutes).map((name) => [name, notYet]),
) as unknown as RouteHandlers<typeof supportRoutes>
