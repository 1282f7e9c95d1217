import { useTranslation } from 'react-i18next'
import { QueryState } from '@/components/QueryState'
import { useSupportFigures } from '@/features/staff-inbox/hooks/useSupportFigures'
import { formatSpan, timeSince } from '@/i18n/format'
import { DashboardSection, Tile, TileRow } from './Tile'

export function SupportTiles() {
  const { t } = useTranslation()
  return (
    <DashboardSection title={t('inbox.title')}>
      <QueryState query={useSupportFigures()}>
        {({ counts, longestWaitingSince, medianFirstReplyMs }) => (
          <TileRow>
            <Tile
              label={t('inbox.figures.waiting')}
              value={counts.waiting}
              icon="life-ring"
              tone="warning"
              href="/coordinator/support?filter=waiting"
            />
            <Tile
              label={t('inbox.figures.longest')}
              value={longestWaitingSince ? timeSince(longestWaitingSince) : t('inbox.figures.none')}
              icon="hourglass-half"
              tone={longestWaitingSince ? 'warning' : 'neutral'}
              href="/coordinator/support?filter=waiting"
            />
            <Tile
              label={t('inbox.figures.median')}
              value={medianFirstReplyMs === null ? '–' : formatSpan(medianFirstReplyMs)}
              hint={medianFirstReplyMs === null ? t('inbox.figures.tooFew') : undefined}
              icon="reply"
              href="/coordinator/support?filter=all"
            />
            <Tile
              label={t('inbox.figures.followUps')}
              value={counts.follow_up}
              icon="bell"
              tone="warning"
              href="/coordinator/support?filter=follow_up"
            />
          </TileRow>
        )}
      </QueryState>
    </DashboardSection>
  )
}
