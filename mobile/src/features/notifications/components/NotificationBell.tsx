import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/Button'
import { useUnreadNotifications } from '../hooks'

export function NotificationBell() {
  const { t } = useTranslation()
  const router = useRouter()
  return (
    <IconButton
      icon="bell"
      label={t('navigation.notifications')}
      badge={useUnreadNotifications()}
      onPress={() => router.push('/notifications')}
    />
  )
}
