import { Slot, usePathname, useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Dialog } from '@/components/Dialog'
import { AboveTabBarContext } from '@/components/Screen'
import { LocaleDialog } from '@/features/locale/LocalePicker'
import { MailChoicesDialog } from '@/features/settings/components/MailChoices'
import { PasswordDialog } from '@/features/settings/components/PasswordDialog'
import { DenseContext, useWide } from '@/hooks/useLook'
import { SessionProvider } from '@/providers/SessionProvider'
import { useCoordinatorBadges } from './badges'
import { AccountFooter, RailItem, SideRail, type AccountActions, type AccountDialog } from './components/SideRail'
import { Tab, TabBar, type NavigationItemProps } from './components/TabBar'
import { coordinatorSections, destinationAt, type Destination } from './destinations'

/** Reports cannot wait, so they have a tab. Matching is weekly work, and goes under More. */
const PHONE_TABS: Destination['name'][] = ['dashboard', 'learners', 'support', 'reports']

type SectionItem = NavigationItemProps & { hasTab: boolean }

function useSectionItems(): SectionItem[] {
  const { t } = useTranslation()
  const router = useRouter()
  const badges = useCoordinatorBadges()
  const current = destinationAt(coordinatorSections, usePathname())
  return coordinatorSections.map(({ name, href, icon }) => ({
    label: t(`navigation.${name}`),
    icon,
    selected: name === current?.name,
    hasTab: PHONE_TABS.includes(name),
    badge: badges[name],
    onPress: () => router.navigate(href),
  }))
}

function PhoneBar({ items, onOpen }: AccountActions & { items: SectionItem[] }) {
  const { t } = useTranslation()
  const [moreOpen, setMoreOpen] = useState(false)
  const more = items.filter(({ hasTab }) => !hasTab)
  const closingMore = (action: () => void) => () => {
    setMoreOpen(false)
    action()
  }
  return (
    <>
      <TabBar>
        {items
          .filter(({ hasTab }) => hasTab)
          .map((item) => (
            <Tab key={item.label} {...item} />
          ))}
        <Tab
          label={t('navigation.more')}
          icon="ellipsis"
          selected={more.some(({ selected }) => selected)}
          badge={more.reduce((sum, { badge = 0 }) => sum + badge, 0)}
          onPress={() => setMoreOpen(true)}
        />
      </TabBar>
      <Dialog visible={moreOpen} title={t('navigation.more')} onClose={() => setMoreOpen(false)}>
        <View>
          {more.map((item) => (
            <RailItem key={item.label} {...item} onPress={closingMore(item.onPress)} />
          ))}
        </View>
        <AccountFooter onOpen={(dialog) => closingMore(() => onOpen(dialog))()} />
      </Dialog>
    </>
  )
}

function Workspace() {
  const wide = useWide()
  const items = useSectionItems()
  const [dialog, setDialog] = useState<AccountDialog>()
  const close = () => setDialog(undefined)
  return (
    <View className={`flex-1 bg-page ${wide ? 'flex-row' : ''}`}>
      {wide && (
        <SideRail onOpen={setDialog}>
          {items.map((item) => (
            <RailItem key={item.label} {...item} />
          ))}
        </SideRail>
      )}
      <View className="flex-1">
        <AboveTabBarContext value={!wide}>
          <Slot />
        </AboveTabBarContext>
      </View>
      {!wide && <PhoneBar items={items} onOpen={setDialog} />}
      {dialog === 'locale' && <LocaleDialog onClose={close} />}
      {dialog === 'mail' && <MailChoicesDialog onClose={close} />}
      {dialog === 'password' && <PasswordDialog onClose={close} />}
    </View>
  )
}

export function CoordinatorLayout() {
  return (
    <DenseContext value>
      <SessionProvider as="coordinator">
        <Workspace />
      </SessionProvider>
    </DenseContext>
  )
}
