import { greetingName } from '@tandem/domain/accounts/account'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { NextEvent } from '@/features/events/components/NextEvent'
import { NextMeeting } from '@/features/meetings/components/NextMeeting'
import { NotificationBell } from '@/features/notifications/components/NotificationBell'
import { PermissionOffer } from '@/features/notifications/components/PermissionCard'
import { useLevelQuestions } from '@/features/onboarding/levelQuestions'
import { useAccount } from '@/hooks/useSession'
import { ActiveTandems } from './components/ActiveTandems'
import { AwaitingMatch } from './components/AwaitingMatch'
import { ConfirmEmailNotice } from './components/ConfirmEmailNotice'
import { InactiveAccountNotice } from './components/InactiveAccountNotice'
import { QuickLinks } from './components/QuickLinks'

export function HomeScreen() {
  const { t } = useTranslation()
  const { displayName, preferredName, status, university, profile } = useAccount()
  useLevelQuestions()
  const stopped = status === 'rejected' || status === 'suspended'
  const matched = status === 'active' && profile?.targets.some(({ tandemId }) => tandemId)

  return (
    <Screen
      title={t('home.greeting', { name: greetingName({ displayName, preferredName }) })}
      subtitle={university.name}
      actions={<NotificationBell />}
    >
      <ConfirmEmailNotice />
      {stopped && <InactiveAccountNotice status={status} />}
      {matched && <ActiveTandems />}
      {matched && <NextMeeting />}
      {!stopped && profile && <AwaitingMatch profile={profile} />}
      {status === 'active' && <NextEvent />}
      {status === 'active' && <QuickLinks />}
      {!stopped && <PermissionOffer />}
    </Screen>
  )
}
