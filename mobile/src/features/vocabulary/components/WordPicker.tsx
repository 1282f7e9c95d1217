import { textOf } from '@tandem/domain/notebook/words'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/Button'
import { Chip } from '@/components/Chips'
import { noTranslateRef } from '@/components/pageTranslation'
import { Text } from '@/components/Text'
import { isRightToLeft } from '@/i18n/textDirection'
import type { WordChoice } from '../useWordChoice'

/** A sentence as a row of words, to choose from by touch, keyboard or screen reader. */
export function WordPicker({ sentence, index, sentenceCount, words, isChosen, toggle, showSentence }: WordChoice) {
  const { t } = useTranslation()
  const step = (by: number) => () => showSentence((index + by + sentenceCount) % sentenceCount)
  const direction = isRightToLeft(sentence) ? 'flex-row-reverse' : 'flex-row'

  return (
    <View className="gap-2 rounded-2xl bg-sunken p-3">
      <Text variant="small" tone="muted">
        {t('vocabulary.fromChat.pickHint')}
      </Text>
      <View
        ref={noTranslateRef()}
        role="group"
        aria-label={t('vocabulary.fromChat.words')}
        className={`flex-wrap gap-1.5 ${direction}`}
      >
        {words.map((word) => (
          <Chip
            key={word.start}
            role="checkbox"
            aria-checked={isChosen(word)}
            selected={isChosen(word)}
            label={textOf(sentence, word)}
            onPress={() => toggle(word)}
          />
        ))}
      </View>
      {sentenceCount > 1 && (
        <View className="flex-row items-center justify-between">
          <IconButton
            repeats
            variant="ghost"
            icon="chevron-left"
            label={t('vocabulary.fromChat.previous')}
            onPress={step(-1)}
          />
          <Text variant="small" tone="muted" aria-live="polite">
            {t('vocabulary.fromChat.position', { position: index + 1, count: sentenceCount })}
          </Text>
          <IconButton
            repeats
            variant="ghost"
            icon="chevron-right"
            label={t('vocabulary.fromChat.next')}
            onPress={step(1)}
          />
        </View>
      )}
    </View>
  )
}
