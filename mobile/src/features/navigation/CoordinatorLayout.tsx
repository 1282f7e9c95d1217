import { Slot, usePathname, useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AboveTabBarContext } from '@/components/Screen'
import { Sheet } from '@/components/Sheet'
import { DenseContext, useWide } from '@/hooks/useLook'
import { SignedIn } from '@/providers/SignedIn'
import { useCoordinatorBadges } from './badges'
import { AccountFooter, RailItem, SideRail } from './components/SideRail'
import { Tab, TabBar, type NavigationItemProps } from './components/TabBar'
import { coordinatorSections, destinationAt } from './destinations'

const TABS_ON_A_PHONE = 4

function useSectionItems(): NavigationItemProps[] {
  const { t } = useTranslation()
  const router = useRouter()
  const badges = useCoordinatorBadges()
  const current = destinationAt(coordinatorSections, usePathname())
  return coordinatorSections.map(({ name, href, icon }) => ({
    label: t(`navigation.${name}`),
    icon,
    selected: name === current?.name,
    badge: badges[name],
    onPress: () => router.navigate(href),
  }))
}

function PhoneBar({ items }: { items: NavigationItemProps[] }) {
  const { t } = useTranslation()
  const [moreOpen, setMoreOpen] = useState(false)
  const more = items.slice(TABS_ON_A_PHONE)
  return (
    <>
      <TabBar>
        {items.slice(0, TABS_ON_A_PHONE).map((item) => (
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
      <Sheet visible={moreOpen} title={t('navigation.more')} onClose={() => setMoreOpen(false)}>
        <View>
          {more.map((item) => (
            <RailItem
              key={item.label}
              {...item}
              onPress={() => {
                setMoreOpen(false)
                item.onPress()
              }}
            />
          ))}
        </View>
        <AccountFooter />
      </Sheet>
    </>
  )
}

function Workspace() {
  const wide = useWide()
  const items = useSectionItems()
  return (
    <View className={`flex-1 bg-page ${wide ? 'flex-row' : ''}`}>
      {wide && (
        <SideRail>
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
      {!wide && <PhoneBar items={items} />}
    </View>
  )
}

export function CoordinatorLayout() {
  return (
    <DenseContext value>
      <SignedIn as="coordinator">
        <Workspace />
      </SignedIn>
    </DenseContext>
  )
}
