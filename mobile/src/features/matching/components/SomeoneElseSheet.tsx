import type { Learner } from '@tandem/domain/learners/contract'
import type { SeatHolder } from '@tandem/domain/matching/contract-shapes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Sheet } from '@/components/Sheet'
import { SearchField } from '@/components/TextField'
import { describeExchange } from '@/features/learners/describe'
import { usePagedRead } from '@/hooks/useApi'
import { useSearch } from '@/hooks/useSearch'
import { confirm } from '@/stores/confirm'
import { namesOf } from '../describe'
import { usePairByHand } from '../usePairByHand'

interface SomeoneElseSheetProps {
  learner: SeatHolder
  onClose: () => void
  onPaired: () => void
}

/** For a partner whom the coordinator has in mind. If they are no candidate, the server says by which rule. */
export function SomeoneElseSheet({ learner, onClose, onPaired }: SomeoneElseSheetProps) {
  const { t } = useTranslation()
  const { search, field } = useSearch()
  const [names, setNames] = useState('')
  const learners = usePagedRead(
    'listLearners',
    { status: 'active', search: search || undefined },
    { keepPrevious: true },
  )
  const { pairWith, refusal } = usePairByHand(learner, onPaired)

  async function choose(partner: Learner) {
    const { targets } = partner.profile
    const teachable = targets.filter(({ language }) => learner.nativeLanguages.includes(language))
    const target = teachable.find(({ waitingSince }) => waitingSince) ?? teachable[0] ?? targets[0]!
    const both = namesOf([learner, partner])
    const isSure = await confirm({
      title: t('matching.byHand.pairTitle', { names: both }),
      message: t('matching.byHand.pairMessage'),
      confirmLabel: t('matching.byHand.pair'),
    })
    if (!isSure) return
    setNames(both)
    pairWith(partner.id, target.language)
  }

  return (
    <Sheet visible scroll={false} title={t('matching.byHand.someoneElse')} onClose={onClose}>
      <View className="gap-2 px-4 pb-2 pt-1">
        <SearchField label={t('matching.byHand.search')} {...field} />
        <Banner tone="danger" title={t('matching.byHand.refused', { names })} message={refusal} />
      </View>
      <PagedList
        query={{ ...learners, items: learners.items.filter(({ id }) => id !== learner.id) }}
        renderItem={(partner) => (
          <ListRow title={partner.displayName} subtitle={describeExchange(partner)} onPress={() => choose(partner)} />
        )}
        empty={<EmptyState icon="magnifying-glass" title={t('matching.byHand.nobodyFound')} />}
      />
    </Sheet>
  )
}
