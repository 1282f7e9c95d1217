import type { Routes } from '@tandem/domain/api/routes'
import type { RouteHandlers } from '../../lib/dispatch'
import { accountHandlers } from './accounts'
import { bulkMessageHandlers } from './bulk-messages'
import { callHandlers } from './calls'
import { cardHandlers } from './cards'
import { conversationHandlers } from './conversations'
import { eventHandlers } from './events'
import { learnerHandlers } from './learners'
import { mailHandlers } from './mail'
import { matchingHandlers } from './matching'
import { mediaHandlers } from './media'
import { meetingHandlers } from './meetings'
import { notebookHandlers } from './notebook'
import { notificationHandlers } from './notifications'
import { placementHandlers } from './placement'
import { profileHandlers } from './profiles'
import { reportHandlers } from './reports'
import { settingsHandlers } from './settings'
import { sheetHandlers } from './sheets'
import { supportHandlers } from './support'
import { tandemHandlers } from './tandems'
import { urgentHandlers } from './urgent'

export const routeHandlers: RouteHandlers<Routes> = {
  ...accountHandlers,
  ...bulkMessageHandlers,
  ...cardHandlers,
  ...callHandlers,
  ...conversationHandlers,
  ...eventHandlers,
  ...learnerHandlers,
  ...mailHandlers,
  ...matchingHandlers,
  ...mediaHandlers,
  ...meetingHandlers,
  ...notebookHandlers,
  ...notificationHandlers,
  ...placementHandlers,
  ...profileHandlers,
  ...reportHandlers,
  ...settingsHandlers,
  ...sheetHandlers,
  ...supportHandlers,
  ...tandemHandlers,
  ...urgentHandlers,
}
