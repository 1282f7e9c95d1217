import type { ErrorBoundaryProps } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation()
  return (
    <View className="flex-1 items-center justify-center bg-page p-4">
      <EmptyState
        icon="triangle-exclamation"
        tone="danger"
        title={t('common.crashed')}
        message={t('common.crashedHint')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  )
}
