import type { Learner } from '@tandem/domain/learners/contract'
import type { SeatDetail } from '@tandem/domain/matching/schemas'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { SearchField } from '@/components/TextField'
import { describeExchange } from '@/features/staff-learners/describe'
import { usePagedRead, useRead } from '@/hooks/useApi'
import { useSearch } from '@/hooks/useSearch'
import { errorMessage } from '@/i18n/format'
import { namesOf } from '../describe'
import { CandidateDialog } from './CandidateRow'

interface SomeoneElseDialogProps {
  detail: SeatDetail
  onClose: () => void
  onPaired: () => void
}

/** For a partner whom the coordinator has in mind. If they are no candidate, the server says by which rule. */
export function SomeoneElseDialog({ detail, onClose, onPaired }: SomeoneElseDialogProps) {
  const { learner } = detail
  const { t } = useTranslation()
  const { search, field } = useSearch()
  const [chosen, setChosen] = useState<Learner>()
  const learners = usePagedRead(
    'listLearners',
    { status: 'active', search: search || undefined },
    { keepPrevious: true },
  )
  const preview = useRead(
    'previewPair',
    { learnerId: learner.id, language: learner.language, partnerId: chosen?.id ?? '' },
    { enabled: !!chosen, staleTime: 0 },
  )
  const { candidate, refusal } = preview.data ?? {}
  if (candidate) {
    return (
      <CandidateDialog detail={detail} candidate={candidate} onPaired={onPaired} onClose={() => setChosen(undefined)} />
    )
  }

  const names = chosen ? namesOf([learner, chosen]) : ''
  return (
    <Dialog visible scroll={false} title={t('matching.byHand.someoneElse')} onClose={onClose}>
      <View className="gap-2 px-4 pb-2 pt-1">
        <SearchField label={t('matching.byHand.search')} {...field} />
        <Banner tone="danger" title={t('matching.byHand.refused', { names })} message={refusal ?? undefined} />
        {preview.error && <Banner tone="danger" message={errorMessage(preview.error)} />}
      </View>
      <PagedList
        query={{ ...learners, items: learners.items.filter(({ id }) => id !== learner.id) }}
        renderItem={(partner) => (
          <ListRow
            title={partner.displayName}
            subtitle={describeExchange(partner)}
            onPress={() => setChosen(partner)}
          />
        )}
        empty={<EmptyState icon="magnifying-glass" title={t('matching.byHand.nobodyFound')} />}
      />
    </Dialog>
  )
}
