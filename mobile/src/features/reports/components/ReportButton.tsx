import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { Button, IconButton } from '@/components/Button'
import { useOpenReportForm } from '../hooks'

export function ReportButton({ tandem: { id, partner }, iconOnly }: { tandem: MyTandem; iconOnly?: boolean }) {
  const { t } = useTranslation()
  const openReport = useOpenReportForm()
  const common = { icon: 'flag', onPress: () => openReport(id) } as const
  return iconOnly ? (
    <IconButton {...common} variant="ghost" label={t('reports.actionOn', { name: partner.displayName })} />
  ) : (
    <Button {...common} small variant="outline" tone="danger" label={t('reports.action')} />
  )
}
