import { z } from 'zod'
import { route } from '../api/declare'
import { PageRequest, pageOf } from '../common/paging'
import { Done, Id, IdList } from '../common/values'
import { Notification } from './notification'

export const notificationRoutes = {
  listNotifications: route({
    summary: 'The in-app notifications, newest first, with the badge count',
    method: 'get',
    path: '/notifications',
    access: 'signedIn',
    topics: ['notifications'],
    input: PageRequest,
    output: pageOf(Notification).extend({ unread: z.number() }),
  }),
  markNotificationsRead: route({
    summary: 'Mark some notifications as read, or all',
    method: 'post',
    path: '/notifications/read',
    access: 'signedIn',
    topics: ['notifications'],
    input: z.object({
      ids: IdList.optional(),
      missedCallsIn: Id.optional().describe('In place of `ids`: the missed calls of this tandem.'),
    }),
    output: Done,
  }),
}
