import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useAccount } from '@/hooks/useSession'

export function ConfirmEmailNotice() {
  const { t } = useTranslation()
  const router = useRouter()
  const { status, email, emailUnconfirmed, pendingEmail } = useAccount()
  if (!pendingEmail && !(emailUnconfirmed && status === 'pending')) return null
  return (
    <Banner
      tone="warning"
      icon="envelope"
      title={t('account.email.unconfirmed')}
      message={
        pendingEmail ? t('account.email.whyPending', { email: pendingEmail }) : t('account.email.why', { email })
      }
    >
      <View className="items-start pt-1">
        <Button small variant="outline" label={t('account.email.enter')} onPress={() => router.push('/email')} />
      </View>
    </Banner>
  )
}
