import { SheetStatus } from '@tandem/domain/sheets/sheet'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Header, Screen } from '@/components/Screen'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { Text } from '@/components/Text'
import { describeSheet } from '@/features/sheets/components/SheetText'
import { useSheetsWaiting } from '@/features/sheets/hooks'
import { usePagedRead } from '@/hooks/useApi'
import { timeAgo } from '@/i18n/format'
import { ReviewPane } from './components/ReviewPane'

function Queue({ openId, onOpen }: { openId: string | undefined; onOpen: (id: string) => void }) {
  const { t } = useTranslation()
  const [status, setStatus] = useState<SheetStatus>('pending')
  const waiting = useSheetsWaiting()
  const options = SheetStatus.options.map((value) => ({
    value,
    label: t(`staffSheets.status.${value}`),
    count: value === 'pending' ? waiting : undefined,
  }))
  return (
    <>
      <Header title={t('sheets.title')} />
      <PagedList
        query={usePagedRead('listSheetsToModerate', { status })}
        header={
          <SegmentedTabs label={t('staffSheets.statuses')} options={options} value={status} onChange={setStatus} />
        }
        renderItem={(sheet) => (
          <ListRow
            title={sheet.title}
            subtitle={describeSheet(sheet)}
            selected={sheet.id === openId}
            onPress={() => onOpen(sheet.id)}
          >
            <Text variant="caption" tone="muted" className="text-left">
              {t('staffSheets.sent', { authorName: sheet.authorName, when: timeAgo(sheet.submittedAt) })}
            </Text>
          </ListRow>
        )}
        empty={
          <EmptyState icon="file-lines" title={t(`staffSheets.empty.${status}`)} message={t('staffSheets.emptyHint')} />
        }
      />
    </>
  )
}

export function ModerationScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const openId = useLocalSearchParams<{ sheet?: string }>().sheet || undefined
  const open = (sheet?: string) => router.setParams({ sheet })

  return (
    <Screen scroll={false}>
      <ListDetail
        list={<Queue openId={openId} onOpen={open} />}
        detail={openId && <ReviewPane key={openId} sheetId={openId} onClose={() => open(undefined)} />}
        placeholder={
          <EmptyState
            icon="file-lines"
            title={t('staffSheets.placeholder')}
            message={t('staffSheets.placeholderHint')}
          />
        }
      />
    </Screen>
  )
}
