import { useTranslation } from 'react-i18next'
import { QueryState } from '@/components/QueryState'
import { ReportTile } from '@/features/report-desk/components/ReportTile'
import { SheetsTile } from '@/features/sheets/moderation/SheetsTile'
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
  return (
    <DashboardSection title={t('dashboard.learners.title')}>
      <QueryState query={useRead('getLearnerCounts')}>
        {(counts) => (
          <TileRow>
            <ReportTile />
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
            <SheetsTile />
          </TileRow>
        )}
      </QueryState>
    </DashboardSection>
  )
}
