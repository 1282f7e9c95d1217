import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { usePagedRead } from '@/hooks/useApi'
import { StatusTag } from './StatusTag'

/** Shown once the learner has made a report, with the status of the latest. */
export function MyReportsLink() {
  const { t } = useTranslation()
  const router = useRouter()
  const [latest] = usePagedRead('listMyReports').items
  if (!latest) return null
  return (
    <Card flush>
      <ListRow
        icon="flag"
        tone="warning"
        title={t('reports.mine.title')}
        hasWideTrailing
        trailing={<StatusTag status={latest.status} />}
        onPress={() => router.push('/reports')}
      />
    </Card>
  )
}
