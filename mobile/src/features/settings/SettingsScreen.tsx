import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { LocalePicker } from '@/features/locale/LocalePicker'
import { PermissionCard } from '@/features/notifications/components/PermissionCard'
import { useAccessCheck } from '@/hooks/useSession'
import { DeleteAccountDialog } from './components/DeleteAccountDialog'
import { DownloadDataRow } from './components/DownloadDataRow'
import { EmailRow } from './components/EmailRow'
import { MailChoices } from './components/MailChoices'
import { NotificationChoices } from './components/NotificationChoices'
import { PasswordDialog } from './components/PasswordDialog'
import { TandemsToEnd } from './components/TandemsToEnd'

export function SettingsScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const admits = useAccessCheck()
  const [open, setOpen] = useState<'password' | 'deletion'>()
  const close = () => setOpen(undefined)

  return (
    <Screen title={t('settings.title')} back="/me">
      <Card flush title={t('settings.account')}>
        {admits('pendingOrActiveLearner') && (
          <ListRow
            icon="sliders"
            tone="accent"
            title={t('onboarding.preferences.title')}
            onPress={() => router.push('/preferences')}
          />
        )}
        <LocalePicker as="row" />
        <EmailRow />
        <ListRow icon="key" title={t('settings.password.title')} onPress={() => setOpen('password')} />
      </Card>
      <NotificationChoices />
      <PermissionCard />
      <MailChoices />
      {admits('activeLearner') && <TandemsToEnd />}
      <Card flush>
        <DownloadDataRow />
        <ListRow icon="trash" tone="danger" title={t('settings.deletion.title')} onPress={() => setOpen('deletion')} />
      </Card>
      {open === 'password' && <PasswordDialog onClose={close} />}
      {open === 'deletion' && <DeleteAccountDialog onClose={close} />}
    </Screen>
  )
}
