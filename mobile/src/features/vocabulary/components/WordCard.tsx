import type { VocabEntry } from '@tandem/domain/notebook/items'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Tappable } from '@/components/Tappable'
import { languageProps, Text, UserText } from '@/components/Text'
import { Checkbox } from '@/components/Toggles'
import { useNotebook } from '@/features/notebook/hooks'
import { UnsyncedTag } from '@/features/notebook/syncNotices'
import { showError } from '@/stores/toast'

interface WordCardProps {
  word: VocabEntry
  /** Of the term and its example. */
  language: string
  onOpen: (word: VocabEntry) => void
}

export const WordCard = memo(function WordCard({ word, language, onOpen }: WordCardProps) {
  const { t } = useTranslation()
  const notebook = useNotebook()
  const { id, term, translation, example, mastered } = word
  return (
    <Card flush className="flex-row items-center">
      <Tappable className="flex-1 items-start gap-0.5 px-4 py-3 web:hover:bg-sunken" onPress={() => onOpen(word)}>
        <UserText variant="strong" {...languageProps(language)}>
          {term}
        </UserText>
        <UserText tone={translation ? 'ink' : 'info'}>{translation || t('vocabulary.word.untranslated')}</UserText>
        {!!example && (
          <UserText variant="small" tone="muted" numberOfLines={3} {...languageProps(language)}>
            {example}
          </UserText>
        )}
        <UnsyncedTag id={id} />
      </Tappable>
      <View className="items-center px-3 pb-2">
        <Checkbox
          hideLabel
          label={t('vocabulary.word.masteredLabel', { term })}
          value={mastered}
          onChange={(value) => notebook.edit(word, { mastered: value }).catch(showError)}
        />
        <Text aria-hidden variant="caption" tone={mastered ? 'info' : 'muted'} className="-mt-1">
          {t('vocabulary.word.mastered')}
        </Text>
      </View>
    </Card>
  )
})
