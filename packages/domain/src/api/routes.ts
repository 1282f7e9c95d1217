import type { z } from 'zod'
import { accountRoutes } from '../accounts/contract'
import { cardRoutes } from '../cards/contract'
import { callRoutes } from '../calls/contract'
import { conversationRoutes } from '../conversations/contract'
import { eventRoutes } from '../events/contract'
import { learnerRoutes } from '../learners/contract'
import { mailRoutes } from '../mail/contract'
import { matchingRoutes } from '../matching/contract'
import { mediaRoutes } from '../media/contract'
import { meetingRoutes } from '../meetings/contract'
import { notebookRoutes } from '../notebook/contract'
import { notificationRoutes } from '../notifications/contract'
import { placementRoutes } from '../placement/contract'
import { profileRoutes } from '../profiles/contract'
import { reportRoutes } from '../reports/contract'
import { settingsRoutes } from '../settings/contract'
import { sheetRoutes } from '../sheets/contract'
import { bulkMessageRoutes } from '../support/bulk-contract'
import { supportRoutes } from '../support/contract'
import { urgentRoutes } from '../support/urgent-contract'
import { tandemRoutes } from '../tandems/contract'

export const API_PREFIX = '/api/v1'

/** Every HTTP route. The server, the client, OpenAPI and the access test all read this list. */
export const routes = {
  ...accountRoutes,
  ...bulkMessageRoutes,
  ...cardRoutes,
  ...callRoutes,
  ...conversationRoutes,
  ...eventRoutes,
  ...learnerRoutes,
  ...mailRoutes,
  ...matchingRoutes,
  ...mediaRoutes,
  ...meetingRoutes,
  ...notebookRoutes,
  ...notificationRoutes,
  ...placementRoutes,
  ...profileRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...sheetRoutes,
  ...supportRoutes,
  ...tandemRoutes,
  ...urgentRoutes,
}

export type Routes = typeof routes
export type RouteName = keyof Routes
export type RouteInput<Name extends RouteName> = z.input<Routes[Name]['input']>
export type RouteOutput<Name extends RouteName> = z.output<Routes[Name]['output']>
