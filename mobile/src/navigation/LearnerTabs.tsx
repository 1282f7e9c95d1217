import { useRouter } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { AboveTabBarContext } from '@/components/Screen'
import { useSavedEmergencyContact } from '@/features/support/useSavedEmergencyContact'
import { useAccessCheck } from '@/hooks/useSession'
import { useLearnerBadges } from './badges'
import { Tab, TabBar } from './components/TabBar'
import { learnerTabs } from './destinations'

const routeNameOf = (href: string) => href.slice(1) || 'index'

function LearnerTabBar({ current }: { current?: string }) {
  const { t } = useTranslation()
  const router = useRouter()
  const admits = useAccessCheck()
  const badges = useLearnerBadges()
  useSavedEmergencyContact()
  return (
    <TabBar>
      {learnerTabs
        .filter(({ access }) => admits(access))
        .map(({ name, href, icon }) => (
          <Tab
            key={name}
            label={t(`navigation.${name}`)}
            icon={icon}
            selected={routeNameOf(href) === current}
            badge={badges[name]}
            onPress={() => router.navigate(href)}
          />
        ))}
    </TabBar>
  )
}

export function LearnerTabs() {
  const admits = useAccessCheck()
  return (
    <AboveTabBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => <LearnerTabBar current={state.routes[state.index]?.name} />}
      >
        {learnerTabs.map(({ href, access }) => (
          <Tabs.Protected key={href} guard={admits(access)}>
            <Tabs.Screen name={routeNameOf(href)} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </AboveTabBarContext>
  )
}
