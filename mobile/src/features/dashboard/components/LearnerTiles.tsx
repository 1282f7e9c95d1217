import { useTranslation } from 'react-i18next'
import { QueryState } from '@/components/QueryState'
import { useOpenReportCount } from '@/features/report-desk/hooks'
import { useSheetsWaiting } from '@/features/sheets/hooks'
import { useRead } from '@/hooks/useApi'
import { DashboardSection, Tile, TileRow } from './Tile'

const tiles = [
  { view: 'pending', icon: 'user-clock', tone: 'warning' },
  { view: 'unmatched', icon: 'hourglass-half', tone: 'info' },
  { view: 'active', icon: 'user-check', tone: 'primary' },
  { view: 'suspended', icon: 'user-lock', tone: 'danger' },
] as const

export function LearnerTiles() {
  const { t } = useTranslation()
  const openReports = useOpenReportCount()
  const sheetsWaiting = useSheetsWaiting()
  return (
    <DashboardSection title={t('dashboard.learners.title')}>
      <QueryState query={useRead('getLearnerCounts')}>
        {(counts) => (
          <TileRow>
            <Tile
              label={t('reportDesk.tile.label')}
              hint={t('reportDesk.tile.hint')}
              value={openReports}
              icon="flag"
              tone="danger"
              href="/coordinator/reports"
            />
            {tiles.map(({ view, ...look }) => (
              <Tile
                key={view}
                label={t(`dashboard.learners.${view}`)}
                hint={t(`dashboard.learners.${view}Hint`)}
                value={counts[view]}
                href={`/coordinator/learners?status=${view}`}
                {...look}
              />
            ))}
            <Tile
              label={t('sheets.moderation.waiting')}
              hint={t('sheets.moderation.waitingHint')}
              value={sheetsWaiting}
              icon="file-lines"
              tone="warning"
              href="/coordinator/sheets"
            />
          </TileRow>
        )}
      </QueryState>
    </DashboardSection>
  )
}
