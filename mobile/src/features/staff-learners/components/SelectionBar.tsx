import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/Button'
import { Text } from '@/components/Text'
import { actionNames } from '../actions'
import type { LearnerSelection } from '../useLearnerSelection'
import { ActionButton } from './ActionButton'

interface SelectionBarProps {
  selection: LearnerSelection
  onWrite: () => void
}

export function SelectionBar({ selection: { items: learners, tickAll }, onWrite }: SelectionBarProps) {
  const { t } = useTranslation()
  const clear = () => tickAll(false)
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="grow flex-row items-center gap-1">
        <IconButton variant="ghost" icon="xmark" label={t('common.selection.clear')} onPress={clear} />
        <Text variant="strong" role="status">
          {t('common.selection.count', { count: learners.length })}
        </Text>
      </View>
      <View className="shrink flex-row flex-wrap gap-2">
        <Button variant="outline" icon="pen" label={t('bulkMessage.write')} onPress={onWrite} />
        {actionNames.map((action) => (
          <ActionButton key={action} counted action={action} among={learners} onDone={clear} />
        ))}
      </View>
    </View>
  )
}
