import type { Report } from '@tandem/domain/reports/report'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { QueryState } from '@/components/QueryState'
import { Header } from '@/components/Screen'
import { Tag, TagRow } from '@/components/Tag'
import { UserText } from '@/components/Text'
import { StatusTag } from '@/features/reports/components/StatusTag'
import { useRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { useSystemBack } from '@/hooks/useSystemBack'
import { formatDateTime } from '@/i18n/format'
import type { WrittenAction } from '../looks'
import { Evidence } from './Evidence'
import { History } from './History'
import { PartyCard } from './PartyCard'
import { StepButtons } from './StepButtons'
import { StepSheet } from './StepSheet'

function Standing({ report: { status, isTandemActive, isBlocked, otherUniversity: other } }: { report: Report }) {
  const { t } = useTranslation()
  return (
    <>
      <TagRow>
        <StatusTag status={status} />
        <Tag label={t(isTandemActive ? 'reportDesk.detail.tandemActive' : 'reportDesk.detail.tandemEnded')} />
        {isBlocked && <Tag icon="ban" tone="danger" label={t('reportDesk.detail.blocked')} />}
      </TagRow>
      {other && (
        <Banner
          icon="building-columns"
          message={t(`reportDesk.detail.${other.hasResolved ? 'otherResolved' : 'otherOpen'}`, { name: other.name })}
        />
      )}
    </>
  )
}

function OpenReport({ report }: { report: Report }) {
  const { t } = useTranslation()
  const [writing, setWriting] = useState<WrittenAction>()
  return (
    <>
      <Standing report={report} />
      <StepButtons report={report} onWrite={setWriting} />
      <View className="flex-row flex-wrap gap-3">
        <PartyCard side="reporter" party={report.reporter} onWrite={() => setWriting('contact_reporter')} />
        <PartyCard side="reported" party={report.reported} onWrite={() => setWriting('contact_reported')} />
      </View>
      <Card title={t('reportDesk.detail.description')}>
        <UserText selectable>{report.description}</UserText>
      </Card>
      <Evidence report={report} />
      <History reportId={report.id} />
      {writing && <StepSheet report={report} action={writing} onClose={() => setWriting(undefined)} />}
    </>
  )
}

export function ReportDetail({ reportId, onClose }: { reportId: string; onClose: () => void }) {
  const { t } = useTranslation()
  const wide = useWide()
  const query = useRead('getReport', { reportId })
  const { data } = query
  useSystemBack(onClose)
  return (
    <>
      <Header
        title={data ? t(`reports.reasons.${data.reason}`) : t('reportDesk.detail.title')}
        subtitle={data && formatDateTime(data.createdAt)}
        back={!wide && onClose}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="w-full max-w-[760px] gap-3 p-4">
          <QueryState query={query}>{(report) => <OpenReport report={report} />}</QueryState>
        </View>
      </ScrollView>
    </>
  )
}
