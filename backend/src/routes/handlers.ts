import type { Route } from '@tandem/domain/api/declare'
import type { HandlersOf } from '../lib/dispatch'

export interface RequestContext {
  /** The client's network address. */
  address: string
}

export type RouteHandlers<Declared extends Record<string, Route>> = HandlersOf<Declared, RequestContext>
