import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/Icon'
import { Logo } from '@/components/Logo'
import { Badge, useCountedLabel } from '@/components/Tag'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useMailChoices } from '@/features/settings/components/MailChoices'
import { useAccount } from '@/hooks/useSession'
import { useSignOut } from '@/hooks/useSignOut'
import type { NavigationItemProps } from './TabBar'

export function RailItem({ label, icon, selected, badge, onPress }: NavigationItemProps) {
  const tone = selected ? 'info' : 'neutral'
  return (
    <Tappable
      aria-current={selected ? 'page' : undefined}
      aria-label={useCountedLabel(label, badge)}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-3 rounded-lg px-3 ${selected ? 'bg-info-soft' : 'bg-transparent web:hover:bg-sunken'}`}
    >
      <View className="w-5 items-center">
        <Icon name={icon} size={15} tone={tone} />
      </View>
      <Text variant={selected ? 'strong' : 'body'} tone={tone} className="flex-1">
        {label}
      </Text>
      <Badge count={badge} />
    </Tappable>
  )
}

export type AccountDialog = 'locale' | 'mail' | 'password'

export interface AccountActions {
  onOpen: (dialog: AccountDialog) => void
}

/** Who is signed in, and the account's actions. */
export function AccountFooter({ onOpen }: AccountActions) {
  const { t } = useTranslation()
  const { displayName, university } = useAccount()
  const signOut = useSignOut()
  const getsMail = useMailChoices().length > 0
  return (
    <View className="gap-1 border-t border-line pt-3">
      <View className="px-3">
        <Text variant="label" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {university.name}
        </Text>
      </View>
      <RailItem label={t('settings.locale.title')} icon="globe" onPress={() => onOpen('locale')} />
      {getsMail && <RailItem label={t('mailChoices.title')} icon="envelope" onPress={() => onOpen('mail')} />}
      <RailItem label={t('settings.password.title')} icon="key" onPress={() => onOpen('password')} />
      <RailItem label={t('navigation.signOut')} icon="right-from-bracket" onPress={signOut} />
    </View>
  )
}

export function SideRail({ children, onOpen }: PropsWithChildren<AccountActions>) {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View
      role="navigation"
      aria-label={t('navigation.main')}
      className="w-52 border-r border-line bg-surface px-2"
      style={{ paddingTop: top, paddingBottom: bottom + 8 }}
    >
      <View className="h-16 flex-row items-center gap-2 px-2">
        <Logo size={32} />
        <Text variant="title">{t('navigation.appName')}</Text>
      </View>
      <ScrollView contentContainerStyle={{ gap: 2, padding: 3 }}>{children}</ScrollView>
      <AccountFooter onOpen={onOpen} />
    </View>
  )
}
