import { DRAFT_LIMIT, type Draft } from '@tandem/domain/support/advice'
import type { ThreadDetail } from '@tandem/domain/support/contract'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Tappable } from '@/components/Tappable'
import { languageProps, Text } from '@/components/Text'
import { SearchField } from '@/components/TextField'
import { usePagedRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { useSearch } from '@/hooks/useSearch'
import { currentLocale } from '@/i18n'
import { DraftHeading } from './DraftHeading'
import { LearnerQuestion } from './LearnerQuestion'

function DraftRow({ draft, inFull, onPress }: { draft: Draft; inFull: boolean; onPress: () => void }) {
  const locale = currentLocale() in draft.bodies ? currentLocale() : draft.locale
  const text = draft.bodies[locale]!
  return (
    <Tappable className="gap-2 px-5 py-3 web:hover:bg-page" onPress={onPress}>
      <DraftHeading draft={draft} />
      <Text variant="small" numberOfLines={inFull ? undefined : 2} className="text-left" {...languageProps(locale)}>
        {text.replace(/\n+/g, inFull ? '\n' : ' ')}
      </Text>
    </Tappable>
  )
}

interface AdviceDialogProps {
  detail: ThreadDetail
  onPick: (draft: Draft) => void
  onClose: () => void
}

/** Every draft and saved reply, best first and in the coordinator's own language. */
export function AdviceDialog({ detail, onPick, onClose }: AdviceDialogProps) {
  const { t } = useTranslation()
  const wide = useWide()
  const { search, isSettled, field } = useSearch()
  const drafts = usePagedRead('listDrafts', { learnerId: detail.thread.learner.id, search }, { keepPrevious: true })
  const languages = { own: currentLocale(), language: detail.context.locale }

  // Enter takes the best match, and is often pressed before that has arrived.
  const [entered, setEntered] = useState<string>()
  const isCurrent = isSettled && !drafts.isFetching && !drafts.isPlaceholderData
  const wanted = entered === field.value && isCurrent ? drafts.items[0] : undefined
  useEffect(() => {
    if (wanted) onPick(wanted)
  }, [wanted, onPick])

  return (
    <Dialog visible scroll={false} title={t('inbox.advice.title')} onClose={onClose}>
      <View className="gap-2 border-b border-line px-5 pb-2 pt-1">
        <LearnerQuestion detail={detail} />
        <SearchField
          label={t('drafting.search')}
          autoFocus={wide}
          blurOnSubmit={false}
          {...field}
          onSubmitEditing={() => setEntered(field.value)}
        />
        <Text variant="caption" tone="muted">
          {languages.own === languages.language ? t('inbox.advice.hint') : t('drafting.readingHint', languages)}
        </Text>
      </View>
      <PagedList
        query={drafts}
        renderItem={(draft, place) => (
          <DraftRow draft={draft} inFull={place < DRAFT_LIMIT} onPress={() => onPick(draft)} />
        )}
        empty={<EmptyState icon="lightbulb" title={t('drafting.noMatch')} message={t('drafting.noMatchHint')} />}
      />
    </Dialog>
  )
}
