import type { notebookRoutes } from '@tandem/domain/notebook/contract'
import type { RouteHandlers } from '../handlers'

export const notebookHandlers: RouteHandlers<typeof notebookRoutes> = {}
