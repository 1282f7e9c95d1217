import { greetingName } from '@tandem/domain/accounts/account'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useAccount } from '@/hooks/useSession'

/** First messages to edit and send, made from what the two have in common. */
export function ConversationStarters({ tandem, onChoose }: { tandem: MyTandem; onChoose: (text: string) => void }) {
  const { t } = useTranslation()
  const account = useAccount()
  const shared = account.profile?.interests.find((interest) => tandem.partner.profile?.interests.includes(interest))
  const facts = {
    me: greetingName(account),
    name: tandem.partner.displayName,
    learning: tandem.learning,
    teaching: tandem.teaching,
  }
  const starters: [IconName, string][] = [
    ['hand', t('chat.starters.hello', facts)],
    ['heart', shared ? t('chat.starters.interest', { interest: shared }) : t('chat.starters.word', facts)],
    ['calendar-days', t(tandem.mode === 'in_person' ? 'chat.starters.meet' : 'chat.starters.talk', facts)],
  ]

  return (
    <>
      <EmptyState icon="comments" title={t('chat.starters.title', facts)} message={t('chat.starters.message', facts)} />
      <View className="gap-2">
        {starters.map(([icon, text]) => (
          <Card key={icon} className="flex-row items-center" onPress={() => onChoose(text)}>
            <Icon name={icon} tone="info" />
            <Text variant="small" className="flex-1 text-left">
              {text}
            </Text>
          </Card>
        ))}
      </View>
    </>
  )
}
