import { useTranslation } from 'react-i18next'
import { Tile } from '@/features/dashboard/components/Tile'
import { useOpenReportCount } from '../hooks'

export function ReportTile() {
  const { t } = useTranslation()
  const count = useOpenReportCount()
  return (
    <Tile
      label={t('reportDesk.tile.label')}
      hint={t('reportDesk.tile.hint')}
      value={count ?? '–'}
      icon="flag"
      tone={count ? 'danger' : 'neutral'}
      href="/coordinator/reports"
    />
  )
}
