import type { Notification } from '@tandem/domain/notifications/notification'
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
import { PermissionCard, PermissionOffer } from './components/PermissionCard'
import { describeNotification } from './describe'
import { useOpenNotification, usePartnerNames, useUnreadNotifications } from './hooks'

export function NotificationsScreen() {
  const { t } = useTranslation()
  const isLearner = useAccessCheck()('anyLearner')
  const notifications = usePagedRead('listNotifications')
  const { partnerIn } = usePartnerNames()
  const markAllRead = useWrite('markNotificationsRead')
  const open = useOpenNotification()
  const unread = useUnreadNotifications()

  function renderRow(notification: Notification) {
    const { id, read, createdAt } = notification
    const { text, href, ...look } = describeNotification(notification, partnerIn)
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
          onPress={() => open({ id, href, read })}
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
        header={isLearner ? <PermissionOffer /> : <PermissionCard />}
        renderItem={renderRow}
        empty={<EmptyState icon="bell" title={t('notifications.empty')} message={t('notifications.emptyHint')} />}
      />
    </Screen>
  )
}
