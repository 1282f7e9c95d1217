import { TEST_LENGTH } from '@tandem/domain/placement/next-band'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { useIfFocused } from '@/hooks/useGoBack'
import { confirm } from '@/stores/confirm'
import { useOnline } from '@/stores/connection'
import { useStartTest } from '../hooks'

/** Starts, resumes or retakes the test, from inside a hero card. */
export function TestInvitation({ language }: { language: string }) {
  const { t } = useTranslation()
  const router = useRouter()
  const online = useOnline()
  const { data, isLoading } = useRead('getPlacement', { language })
  const attempt = data?.attempt
  const openTest = useIfFocused(() => router.replace(`/placement/${language}`))
  const start = useStartTest(language, openTest)
  const number = attempt?.question?.number ?? 1
  const isUnderWay = number > 1
  const opening = attempt?.result ? t('placement.retake') : t('placement.start')
  const action = isUnderWay ? t('placement.resume', { number }) : opening

  async function startOver() {
    const question = {
      title: t('placement.startOver.title'),
      message: t('placement.startOver.message'),
      confirmLabel: t('placement.startOver.label'),
    }
    if (await confirm(question)) start.mutate({ language, startOver: true })
  }

  return (
    <View className="gap-3">
      <Text tone="onSolid">
        {online ? t('placement.invitation', { total: TEST_LENGTH }) : t('placement.needsConnection')}
      </Text>
      <Button
        variant="outline"
        tone="primary"
        icon="play"
        label={isLoading ? t('common.loading') : action}
        disabled={!online}
        loading={isLoading || start.isPending}
        onPress={() => start.mutate({ language })}
      />
      {isUnderWay && online && (
        <Button small variant="outline" icon="rotate-left" label={t('placement.startOver.label')} onPress={startOver} />
      )}
    </View>
  )
}
