import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { useRead } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'

/** An address can be confirmed or changed only where the server mails codes. */
export function EmailRow() {
  const { t } = useTranslation()
  const router = useRouter()
  const { email, emailUnconfirmed } = useAccount()
  const byMail = useRead('getCodeDelivery').data?.byMail
  return (
    <ListRow
      icon="envelope"
      title={t('account.email.title')}
      subtitle={emailUnconfirmed ? t('account.email.notConfirmed', { email }) : email}
      onPress={byMail ? () => router.push('/email') : undefined}
    />
  )
}
