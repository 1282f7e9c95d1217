import { type TandemFilter, tandemOrders } from '@tandem/domain/matching/contract'
import type { ActiveTandem } from '@tandem/domain/matching/schemas'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/Chips'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { SearchField } from '@/components/TextField'
import { usePagedRead } from '@/hooks/useApi'
import { useSearch } from '@/hooks/useSearch'
import { useSelection } from '@/hooks/useSelection'
import { EndTandemsDialog } from './EndTandemsDialog'
import { type TabProps, SelectAll, BulkActionsBar } from './lists'
import { TandemRow } from './TandemRow'

export function TandemsTab({ language, filter }: TabProps) {
  const { t } = useTranslation()
  const { search, field } = useSearch()
  const [order, setOrder] = useState<TandemFilter['order']>('newest')
  const wanted = search || undefined
  const tandems = usePagedRead('listActiveTandems', { language, order, search: wanted }, { keepPrevious: true })
  const ticked = useSelection(tandems.items)
  const [ending, setEnding] = useState<ActiveTandem[]>()
  const empty =
    wanted || language ? (
      <EmptyState icon="magnifying-glass" title={t('matching.tandems.noneFound')} />
    ) : (
      <EmptyState icon="comments" title={t('matching.tandems.empty')} message={t('matching.tandems.emptyHint')} />
    )

  return (
    <View className="flex-1 bg-surface">
      <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2 px-4 pt-2">
        <View className="w-[428px] max-w-full">
          <SearchField label={t('matching.tandems.search')} {...field} />
        </View>
        <View className="max-w-full">
          <ChoiceChips
            hideLabel
            label={t('matching.tandems.orderBy')}
            options={tandemOrders.map((value) => ({ value, label: t(`matching.tandems.order.${value}`) }))}
            value={order}
            onChange={setOrder}
          />
        </View>
      </View>
      <SelectAll ticked={ticked} caption={t('matching.selection.all')}>
        {filter}
      </SelectAll>
      <PagedList
        query={tandems}
        empty={empty}
        renderItem={(tandem) => <TandemRow tandem={tandem} ticked={ticked} onEnd={() => setEnding([tandem])} />}
      />
      {ticked.items.length > 0 && (
        <BulkActionsBar ticked={ticked}>
          <Button
            tone="danger"
            label={t('matching.tandems.endSelected', { count: ticked.items.length })}
            onPress={() => setEnding(ticked.items)}
          />
        </BulkActionsBar>
      )}
      {ending && <EndTandemsDialog tandems={ending} onClose={() => setEnding(undefined)} />}
    </View>
  )
}
