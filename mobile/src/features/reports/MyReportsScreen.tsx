import type { MyReport } from '@tandem/domain/reports/report'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { Heading, Text, UserText } from '@/components/Text'
import { usePagedRead } from '@/hooks/useApi'
import { useAccessCheck } from '@/hooks/useSession'
import { formatDate } from '@/i18n/format'
import { BlockButton } from './components/BlockButton'
import { StatusTag } from './components/StatusTag'

function MyReportCard({ report }: { report: MyReport }) {
  const { t } = useTranslation()
  const { partnerName: name, reason, status, description, messageCount, createdAt, block } = report
  const canBlock = useAccessCheck()('activeLearner') && block === 'possible'
  const facts = [
    t('reports.mine.about', { reason: t(`reports.reasons.${reason}`), date: formatDate(createdAt) }),
    messageCount > 0 && t('reports.messages.count', { count: messageCount }),
  ]
  return (
    <Card>
      <StatusTag status={status} />
      <Heading className="text-left">{name}</Heading>
      <Text variant="small" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <UserText>{description}</UserText>
      <Text variant="small" tone="muted">
        {t(`reports.statusHints.${status}`)}
      </Text>
      {block === 'made' && <Text variant="label">{t('reports.block.made', { name })}</Text>}
      {canBlock && <BlockButton variant="outline" tandemId={report.tandemId} name={name} />}
    </Card>
  )
}

export function MyReportsScreen() {
  const { t } = useTranslation()
  return (
    <Screen back="/me" title={t('reports.mine.title')} scroll={false}>
      <PagedList
        query={usePagedRead('listMyReports')}
        renderItem={(report) => <MyReportCard report={report} />}
        empty={<EmptyState icon="flag" title={t('reports.mine.empty')} message={t('reports.mine.emptyHint')} />}
      />
    </Screen>
  )
}
