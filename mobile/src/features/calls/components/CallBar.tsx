import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { minimise, useCallState } from '../hooks'
import { CallClock } from './CallClock'

export function CallBar() {
  const { t } = useTranslation()
  const name = useCallState(({ partner }) => partner?.partnerName ?? '')
  const isSeen = useCallState(({ switches }) => switches.camera)
  return (
    <View className="bg-primary" style={{ paddingTop: useSafeAreaInsets().top }}>
      <Tappable className="min-h-11 flex-row items-center justify-center gap-2 px-4" onPress={() => minimise(null)}>
        <Icon name={isSeen ? 'video' : 'phone'} size={14} tone="onSolid" />
        <Text variant="label" tone="onSolid" numberOfLines={1} className="shrink">
          {t('calls.backTo', { name })}
        </Text>
        <CallClock variant="label" tone="onSolid" />
      </Tappable>
    </View>
  )
}
