import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { errorMessage } from '@/i18n/format'
import { useCallState } from '../hooks'

/** Why the call could not be made or answered. */
export function ProblemNotice() {
  const { t } = useTranslation()
  const problem = useCallState((state) => state.problem)
  if (!problem) return null
  if (problem instanceof Error) return <Banner tone="danger" message={errorMessage(problem)} />
  if (problem !== 'denied')
    return <Banner tone="warning" title={t(`calls.${problem}.title`)} message={t(`calls.${problem}.message`)} />
  // A page cannot open the browser's settings, so it says where they are.
  const isWeb = Platform.OS === 'web'
  return (
    <Banner tone="warning" title={t('calls.denied.title')} message={t(`calls.denied.${isWeb ? 'web' : 'phone'}`)}>
      {!isWeb && (
        <Button small variant="outline" icon="gear" label={t('calls.denied.settings')} onPress={Linking.openSettings} />
      )}
    </Banner>
  )
}

export function MediaNotice() {
  const { t } = useTranslation()
  const media = useCallState((state) => state.media)
  if (media === 'awaited' || media === 'arriving') return null
  return <Banner tone="warning" title={t('calls.noMedia.title')} message={t(`calls.noMedia.${media}`)} />
}
