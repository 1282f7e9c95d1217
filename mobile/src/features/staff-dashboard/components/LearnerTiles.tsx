import { useTranslation } from 'react-i18next'
import { QueryState } from '@/components/QueryState'
import { useSheetsWaiting } from '@/features/sheets/hooks'
import { useOpenReportCount } from '@/features/staff-reports/hooks'
import { useRead } from '@/hooks/useApi'
import { DashboardSection, Tile, TileRow } from './Tile'

const looks = {
  pending: { icon: 'user-clock', tone: 'warning' },
  unmatched: { icon: 'hourglass-half', tone: 'info' },
  active: { icon: 'user-check', tone: 'primary' },
  suspended: { icon: 'user-lock', tone: 'danger' },
} as const

function LearnerTile({ view, count }: { view: keyof typeof looks; count: number }) {
  const { t } = useTranslation()
  return (
    <Tile
      label={t(`dashboard.learners.${view}`)}
      hint={t(`dashboard.learners.${view}Hint`)}
      value={count}
      href={`/coordinator/learners?status=${view}`}
      {...looks[view]}
    />
  )
}

export function WaitingTiles() {
  const { t } = useTranslation()
  const openReports = useOpenReportCount()
  const sheetsWaiting = useSheetsWaiting()
  return (
    <DashboardSection title={t('dashboard.waiting')}>
      <QueryState query={useRead('getLearnerCounts')}>
        {({ pending, unmatched }) => (
          <TileRow>
            <Tile
              label={t('staffReports.tile.label')}
              hint={t('staffReports.tile.hint')}
              value={openReports}
              icon="flag"
              tone="danger"
              href="/coordinator/reports"
            />
            <LearnerTile view="pending" count={pending} />
            <LearnerTile view="unmatched" count={unmatched} />
            <Tile
              label={t('staffSheets.waiting')}
              hint={t('staffSheets.waitingHint')}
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

/** Counts that need no action. `WaitingTiles` says when they failed to load. */
export function StatusTiles() {
  const { t } = useTranslation()
  const counts = useRead('getLearnerCounts').data
  if (!counts) return null
  return (
    <DashboardSection title={t('dashboard.learners.title')}>
      <TileRow>
        <LearnerTile view="active" count={counts.active} />
        <LearnerTile view="suspended" count={counts.suspended} />
      </TileRow>
    </DashboardSection>
  )
}
