import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'
import { PartnerChoice } from '@/features/reports/components/PartnerChoice'
import { useOpenReportForm } from '@/features/reports/hooks'
import { usePagedRead } from '@/hooks/useApi'
import { useAccessCheck } from '@/hooks/useSession'

/** Harassment goes to Report, which keeps the evidence and reaches the other university too. */
export function ReportHint() {
  const { t } = useTranslation()
  const router = useRouter()
  const openReport = useOpenReportForm()
  const [isChoosing, setChoosing] = useState(false)
  const isActive = useAccessCheck()('activeLearner')
  const [first, second] = usePagedRead('listMyTandems', {}, { enabled: isActive }).items
  const hasReports = usePagedRead('listMyReports').items.length > 0
  const canReport = isActive && first !== undefined
  return (
    <Banner
      tone="warning"
      icon="flag"
      title={t('support.harassment.title')}
      message={t(canReport ? 'reports.pointer.message' : 'support.harassment.message')}
    >
      <TagRow>
        {canReport && (
          <Button
            small
            variant="outline"
            tone="danger"
            label={t('reports.pointer.action')}
            onPress={() => (second ? setChoosing(true) : openReport(first.id))}
          />
        )}
        {hasReports && (
          <Button small variant="outline" label={t('reports.mine.title')} onPress={() => router.push('/reports')} />
        )}
      </TagRow>
      {isChoosing && <PartnerChoice onClose={() => setChoosing(false)} />}
    </Banner>
  )
}
