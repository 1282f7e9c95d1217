import { z } from 'zod'
import { route } from '../api/declare'
import { PageRequest, pageOf } from '../common/paging'
import { Done, IdList } from '../common/values'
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
    input: z.object({ ids: IdList.optional() }),
    output: Done,
  }),
}
