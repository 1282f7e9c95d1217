import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/Icon'
import { Heading, Text, UserText } from '@/components/Text'
import { useAccount } from '@/hooks/useSession'

/** Why a learner was rejected or suspended, and what they can do about it. */
export function InactiveAccountNotice({ status }: { status: 'rejected' | 'suspended' }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { statusReason, university } = useAccount()
  return (
    <Card>
      <IconTile name={status === 'suspended' ? 'circle-pause' : 'circle-exclamation'} tone="warning" size={56} />
      <Heading variant="title">{t(`home.stopped.${status}`)}</Heading>
      {!!statusReason && (
        <View className="gap-1 rounded-2xl bg-sunken p-4">
          <Text variant="label" tone="muted">
            {t('home.stopped.reason')}
          </Text>
          <UserText>{statusReason}</UserText>
        </View>
      )}
      <Text selectable tone="muted">
        {t('home.stopped.next', { email: university.contactEmail })}
      </Text>
      <Button icon="life-ring" label={t('home.stopped.write')} onPress={() => router.navigate('/support')} />
    </Card>
  )
}
