import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { useMatchingRun } from '../useMatchingRun'

/** Shows only while the second run would add a pair. */
export function FluentRunOffer() {
  const { t } = useTranslation()
  const { isBusy, startWithFluent } = useMatchingRun()
  const count = useRead('previewFluentRun', {}, { enabled: !isBusy }).data?.pairs
  if (!count) return null
  return (
    <View className="gap-2 border-t border-line px-4 py-2">
      <Text variant="small">{t('fluent.run.wouldAdd', { count })}</Text>
      <Button
        variant="outline"
        icon="shuffle"
        label={t('fluent.run.start')}
        loading={isBusy}
        onPress={startWithFluent}
      />
    </View>
  )
}
