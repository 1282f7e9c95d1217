import type { ReportStatus } from '@tandem/domain/reports/status'
import { useTranslation } from 'react-i18next'
import { Tag } from '@/components/Tag'

const tones = { open: 'warning', in_review: 'info', escalated: 'accent', resolved: 'primary' } as const

export function StatusTag({ status }: { status: ReportStatus }) {
  const { t } = useTranslation()
  return <Tag label={t(`reports.status.${status}`)} tone={tones[status]} />
}
