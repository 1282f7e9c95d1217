import type { Operation } from '@tandem/domain/api/declare'
import type { HandlersOf } from '../lib/dispatch'

export interface SocketContext {
  socketId: string
}

export type EventHandlers<Declared extends Record<string, Operation>> = HandlersOf<Declared, SocketContext>
