import type { SheetFilter } from '@tandem/domain/sheets/contract'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { usePagedRead } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { SheetCard } from './components/SheetCard'
import { SheetFilters } from './components/SheetFilters'
import { useNewSheetDraft } from './hooks'

const views = ['all', 'mine'] as const

function CreateButton() {
  const { t } = useTranslation()
  const router = useRouter()
  const hasDraft = useNewSheetDraft()
  return (
    <Button
      icon={hasDraft ? 'pen' : 'plus'}
      label={t(hasDraft ? 'sheets.continueDraft' : 'sheets.create')}
      onPress={() => router.push('/sheets/new')}
    />
  )
}

export function SheetsScreen() {
  const { t } = useTranslation()
  const { profile } = useAccount()
  const [view, setView] = useState<(typeof views)[number]>('all')
  const [filter, setFilter] = useState<SheetFilter>({ language: profile?.targets[0]?.language })
  const mine = view === 'mine'
  const approved = usePagedRead('listSheets', filter, { enabled: !mine })
  const own = usePagedRead('listMySheets', {}, { enabled: mine })
  const emptiness = !mine && Object.values(filter).some(Boolean) ? 'filtered' : view

  return (
    <Screen title={t('sheets.title')} back="/learn" scroll={false} footer={<CreateButton />}>
      <PagedList
        query={mine ? own : approved}
        renderItem={(sheet) => <SheetCard sheet={sheet} showStatus={mine} />}
        header={
          <View className="gap-3">
            <SegmentedTabs
              label={t('sheets.views.label')}
              options={views.map((value) => ({ value, label: t(`sheets.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            {!mine && <SheetFilters filter={filter} onChange={setFilter} />}
          </View>
        }
        empty={
          <EmptyState
            icon="file-lines"
            title={t(`sheets.empty.${emptiness}.title`)}
            message={t(`sheets.empty.${emptiness}.message`)}
          >
            {emptiness === 'filtered' && (
              <Button small variant="outline" label={t('sheets.filters.clear')} onPress={() => setFilter({})} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  )
}
