import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { useAccessCheck } from '@/hooks/useSession'

export function NotFoundScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const admits = useAccessCheck()
  const start = admits('coordinator') ? '/coordinator' : admits('signedIn') ? '/' : '/welcome'
  return (
    <Screen title={t('navigation.appName')}>
      <EmptyState icon="compass" title={t('common.notFound')} message={t('common.notFoundHint')}>
        <Button label={t('common.goHome')} onPress={() => router.dismissTo(start)} />
      </EmptyState>
    </Screen>
  )
}
