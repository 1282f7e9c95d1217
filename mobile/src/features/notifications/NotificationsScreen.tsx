import type { Notification } from '@tandem/domain/notifications/notification'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { usePagedRead, useWrite } from '@/hooks/useApi'
import { useAccessCheck } from '@/hooks/useSession'
import { timeAgo } from '@/i18n/format'
import { describeNotification } from './describe'
import { usePartnerNames, useUnreadNotifications } from './hooks'

export function NotificationsScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const admits = useAccessCheck()
  const isLearner = admits('anyLearner')
  const notifications = usePagedRead('listNotifications')
  const { partnerIn } = usePartnerNames()
  const markAllRead = useWrite('markNotificationsRead')
  // If this fails the entry stays unread, which is no reason to interrupt the screen that it opened.
  const markRead = useWrite('markNotificationsRead', { quiet: true })
  const unread = useUnreadNotifications()

  /** Back leads to this list again, except from a tab. Chats, events and sheets are closed to a suspended learner. */
  function show(href: string) {
    if (href === '/' || href === '/support') router.dismissTo(href)
    else if (isLearner && !admits('activeLearner')) router.dismissTo('/')
    else router.navigate(href)
  }

  function renderRow(notification: Notification) {
    const { id, read, createdAt } = notification
    const { text, href, ...look } = describeNotification(notification, partnerIn)
    function open() {
      if (!read) markRead.mutate({ ids: [id] })
      show(href)
    }
    return (
      <Card flush>
        <ListRow
          {...look}
          title={text}
          subtitle={timeAgo(createdAt)}
          trailing={
            !read && (
              <View
                accessible
                role="img"
                aria-label={t('notifications.unread')}
                className="h-3 w-3 rounded-full bg-info"
              />
            )
          }
          onPress={open}
        />
      </Card>
    )
  }

  return (
    <Screen
      scroll={false}
      back={isLearner}
      title={t('navigation.notifications')}
      actions={
        unread > 0 && (
          <IconButton
            icon="check-double"
            label={t('notifications.markAllRead')}
            loading={markAllRead.isPending}
            onPress={() => markAllRead.mutate({})}
          />
        )
      }
    >
      <PagedList
        layout="cards"
        query={notifications}
        renderItem={renderRow}
        empty={<EmptyState icon="bell" title={t('notifications.empty')} message={t('notifications.emptyHint')} />}
      />
    </Screen>
  )
}
