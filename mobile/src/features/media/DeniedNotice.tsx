import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useSpokenAlert } from '@/hooks/useAnnouncement'

/** Says that the microphone or camera was denied, and where to allow it. */
export function DeniedNotice({ device }: { device: 'microphone' | 'camera' }) {
  const { t } = useTranslation()
  const isWeb = Platform.OS === 'web'
  const title = t(`media.denied.${device}`)
  useSpokenAlert(title)
  return (
    <Banner tone="warning" title={title} message={t(isWeb ? 'media.denied.web' : 'media.denied.phone')}>
      {!isWeb && (
        <Button small variant="outline" icon="gear" label={t('calls.denied.settings')} onPress={Linking.openSettings} />
      )}
    </Banner>
  )
}
