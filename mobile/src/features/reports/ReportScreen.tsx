import type { MyReport } from '@tandem/domain/reports/report'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { useTandem } from '@/hooks/useTandem'
import { ReportForm } from './components/ReportForm'
import { ReportSent } from './components/ReportSent'

const UrlParams = z.object({
  tandemId: z.string().catch(''),
  message: z.coerce.number().int().positive().optional().catch(undefined),
})

export function ReportScreen() {
  const { t } = useTranslation()
  const { tandemId, message } = UrlParams.parse(useLocalSearchParams())
  const query = useTandem(tandemId)
  const [sent, setSent] = useState<MyReport>()

  if (sent) return <ReportSent report={sent} />
  if (query.data) return <ReportForm tandem={query.data} firstSeq={message} onSent={setSent} />
  return (
    <Screen back title={t('reports.action')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  )
}
