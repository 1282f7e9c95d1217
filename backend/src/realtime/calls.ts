import type { callClientEvents } from '@tandem/domain/calls/contract'
import type { EventHandlers } from './handlers'

export const callEventHandlers: EventHandlers<typeof callClientEvents> = {}
