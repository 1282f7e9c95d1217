import { useTranslation } from 'react-i18next'
import { Tile } from '@/features/dashboard/components/Tile'
import { useSheetsWaiting } from '../hooks'

export function SheetsTile() {
  const { t } = useTranslation()
  return (
    <Tile
      label={t('sheets.moderation.waiting')}
      hint={t('sheets.moderation.waitingHint')}
      value={useSheetsWaiting() ?? '–'}
      icon="file-lines"
      tone="warning"
      href="/coordinator/sheets"
    />
  )
}
