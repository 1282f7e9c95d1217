import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '@/components/Screen'
import { useAccount } from '@/hooks/useSession'
import { Applications } from './components/Applications'
import { StatusTiles, WaitingTiles } from './components/LearnerTiles'
import { MailTrouble } from './components/MailTrouble'
import { OpenReports } from './components/OpenReports'
import { SupportTiles } from './components/SupportTiles'
import { UrgentThreads } from './components/UrgentThreads'

export function DashboardScreen() {
  const { t } = useTranslation()
  const { university } = useAccount()
  return (
    <Screen title={t('navigation.dashboard')} subtitle={university.name}>
      <View className="w-full max-w-[1100px] gap-6">
        <UrgentThreads />
        <OpenReports />
        <MailTrouble />
        <WaitingTiles />
        <SupportTiles />
        <Applications />
        <StatusTiles />
      </View>
    </Screen>
  )
}
