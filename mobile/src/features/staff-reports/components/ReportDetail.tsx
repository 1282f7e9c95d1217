import type { Report } from '@tandem/domain/reports/report'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { DetailBody, DetailHeader } from '@/components/ListDetail'
import { QueryState } from '@/components/QueryState'
import { Tag, TagRow } from '@/components/Tag'
import { Text, UserText } from '@/components/Text'
import { StatusTag } from '@/features/reports/components/StatusTag'
import { useRead } from '@/hooks/useApi'
import { formatDateTime } from '@/i18n/format'
import type { ActionWithText } from '../looks'
import { Evidence } from './Evidence'
import { History } from './History'
import { OtherTandems } from './OtherTandems'
import { PartyCard } from './PartyCard'
import { StepButtons } from './StepButtons'
import { StepDialog } from './StepDialog'

function OtherUniversity({ name, contactEmail, hasCoordinator, hasResolved }: NonNullable<Report['otherUniversity']>) {
  const { t } = useTranslation()
  return (
    <Banner
      icon="building-columns"
      tone={hasCoordinator ? 'info' : 'warning'}
      message={t(`staffReports.detail.${hasResolved ? 'otherResolved' : 'otherOpen'}`, { name })}
    >
      <Text variant="small" selectable>
        {t(`staffReports.detail.${hasCoordinator ? 'otherNotified' : 'otherUnstaffed'}`, { contactEmail })}
      </Text>
    </Banner>
  )
}

function ReportTags({ report: { status, isTandemActive, isBlocked, otherUniversity: other } }: { report: Report }) {
  const { t } = useTranslation()
  return (
    <>
      <TagRow>
        <StatusTag status={status} />
        <Tag label={t(isTandemActive ? 'staffReports.detail.tandemActive' : 'staffReports.detail.tandemEnded')} />
        {isBlocked && <Tag icon="ban" tone="danger" label={t('staffReports.detail.blocked')} />}
      </TagRow>
      {other && <OtherUniversity {...other} />}
    </>
  )
}

function OpenReport({ report }: { report: Report }) {
  const { t } = useTranslation()
  const [writing, setWriting] = useState<ActionWithText>()
  return (
    <>
      <ReportTags report={report} />
      <StepButtons report={report} onWrite={setWriting} />
      <View className="flex-row flex-wrap gap-3">
        <PartyCard side="reporter" party={report.reporter} onWrite={() => setWriting('contact_reporter')} />
        <PartyCard side="reported" party={report.reported} onWrite={() => setWriting('contact_reported')} />
      </View>
      <Card title={t('staffReports.detail.description')}>
        <UserText selectable>{report.description}</UserText>
      </Card>
      <Evidence report={report} />
      <OtherTandems report={report} />
      <History reportId={report.id} />
      {writing && <StepDialog report={report} action={writing} onClose={() => setWriting(undefined)} />}
    </>
  )
}

export function ReportDetail({ reportId, onClose }: { reportId: string; onClose: () => void }) {
  const { t } = useTranslation()
  const query = useRead('getReport', { reportId })
  const { data } = query

  return (
    <>
      <DetailHeader
        title={data ? t(`reports.reasons.${data.reason}`) : t('staffReports.detail.title')}
        subtitle={data && formatDateTime(data.createdAt)}
        onClose={onClose}
      />
      <DetailBody>
        <QueryState query={query}>{(report) => <OpenReport report={report} />}</QueryState>
      </DetailBody>
    </>
  )
}
