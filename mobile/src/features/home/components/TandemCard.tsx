import type { MyTandem } from '@tandem/domain/tandems/contract'
import type { Tone } from '@tandem/theme/colors'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Button, IconButton } from '@/components/Button'
import { HeroCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Tag, TagRow } from '@/components/Tag'
import { Heading, Text } from '@/components/Text'
import { modeIcons } from '@/components/traits'
import { CallButton } from '@/features/calls/components/CallButton'
import { usePalette } from '@/hooks/useLook'
import { languageName, modeName } from '@/i18n/format'
import { useUnreadMessages } from '../hooks'

function Exchanged({ label, language }: { label: string; language: string }) {
  return (
    <View className="flex-1 items-center">
      <Text variant="small" tone="onSolid">
        {label}
      </Text>
      <Text variant="heading" tone="onSolid" className="text-center">
        {languageName(language)}
      </Text>
    </View>
  )
}

export function TandemCard({ tandem, tone = 'info' }: { tandem: MyTandem; tone?: Tone }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { id, partner, mode, learning, teaching } = tandem
  const unread = useUnreadMessages().inTandem(id)
  const backgroundColor = usePalette()[tone].edge
  return (
    <HeroCard tone={tone}>
      <TagRow>
        <Tag tone="primary" icon="check" label={t('home.tandem.matched')} />
        <Tag tone={tone} icon={modeIcons[mode]} label={modeName(mode)} />
      </TagRow>
      <View className="flex-row items-center gap-3">
        <Avatar name={partner.displayName} size={60} />
        <View className="flex-1">
          <Heading variant="title" tone="onSolid" numberOfLines={3} className="text-left">
            {partner.displayName}
          </Heading>
          <Text variant="small" tone="onSolid" className="text-left">
            {partner.university?.name}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2 rounded-2xl p-3" style={{ backgroundColor }}>
        <Exchanged label={t('home.tandem.youLearn')} language={learning} />
        <Icon name="right-left" tone="onSolid" />
        <Exchanged label={t('home.tandem.youTeach')} language={teaching} />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Button
            variant="outline"
            tone={tone}
            icon="comment"
            label={t('home.tandem.message')}
            badge={unread}
            onPress={() => router.push(`/chat/${id}`)}
          />
        </View>
        <CallButton iconOnly tandem={tandem} tone={tone} />
        <IconButton
          icon="user"
          tone={tone}
          label={t('home.tandem.profileOf', { name: partner.displayName })}
          onPress={() => router.push(`/partner/${id}`)}
        />
      </View>
    </HeroCard>
  )
}
