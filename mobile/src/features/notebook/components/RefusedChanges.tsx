import type { QueuedChange } from '@tandem/client/notebook/queue'
import { typedTextOf } from '@tandem/domain/notebook/changes'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { UserText } from '@/components/Text'
import { copyText } from '@/features/conversation/copyText'
import { showError } from '@/stores/toast'
import { useNotebook } from '../hooks'

const MOST_SHOWN = 3

/** What the server would not take, with the reason, kept until the learner discards it. */
export function RefusedChanges({ refused }: { refused: QueuedChange[] }) {
  const { t } = useTranslation()
  const notebook = useNotebook()

  function draw(queued: QueuedChange, index: number) {
    const text = typedTextOf(queued.change)
    const title = t('notebook.refused', { count: refused.length, position: index + 1 })
    const discard = () => notebook.discard(queued).catch(showError)
    return (
      <Banner key={queued.key} tone="danger" title={title} message={queued.refusal}>
        {!!text && (
          <UserText numberOfLines={4} className="rounded-xl bg-surface px-3 py-2">
            {text}
          </UserText>
        )}
        <View className="flex-row flex-wrap gap-2 pt-1">
          {!!text && <Button small variant="outline" label={t('conversation.copy')} onPress={() => copyText(text)} />}
          <Button small variant="outline" tone="danger" label={t('conversation.discard')} onPress={discard} />
        </View>
      </Banner>
    )
  }

  return <View className="gap-3">{refused.slice(0, MOST_SHOWN).map(draw)}</View>
}
