import type { Notification } from '@tandem/domain/notifications/notification'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { Tag } from '@/components/Tag'
import { useAdmits } from '@/hooks/useAdmits'
import { usePagedRead, useWrite } from '@/hooks/useApi'
import { timeAgo } from '@/i18n/format'
import { describeNotification } from './describe'
import { useUnreadNotifications } from './hooks'

export function NotificationsScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const admits = useAdmits()
  const isLearner = admits('anyLearner')
  const notifications = usePagedRead('listNotifications')
  const tandems = usePagedRead('listMyTandems', {}, { enabled: admits('activeLearner') })
  const markAllRead = useWrite('markNotificationsRead')
  // If this fails the entry stays unread, which is no reason to interrupt the screen that it opened.
  const markRead = useWrite('markNotificationsRead', { onError: () => undefined })
  const unread = useUnreadNotifications()

  const partnerIn = (tandemId: string) =>
    tandems.items.find(({ id }) => id === tandemId)?.partner.displayName ?? t('notifications.yourPartner')

  function renderRow(notification: Notification) {
    const { id, read, createdAt } = notification
    const { text, href, ...look } = describeNotification(notification, partnerIn)
    function open() {
      if (!read) markRead.mutate({ ids: [id] })
      if (isLearner) router.dismissTo(href)
      else router.navigate(href)
    }
    return (
      <Card flush>
        <ListRow
          {...look}
          title={text}
          subtitle={timeAgo(createdAt)}
          trailing={!read && <Tag tone="info" label={t('notifications.unread')} />}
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
