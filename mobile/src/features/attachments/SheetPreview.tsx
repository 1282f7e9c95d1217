import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/Sheet'
import { SheetState } from '@/features/sheets/components/SheetState'
import { SheetText } from '@/features/sheets/components/SheetText'
import { useRead } from '@/hooks/useApi'

/** Lets a coordinator read a sheet without leaving the thread. */
export function SheetPreview({ sheetId, ...dialog }: { sheetId: string; footer?: ReactNode; onClose: () => void }) {
  const { t } = useTranslation()
  return (
    <Sheet visible title={t('sheets.one')} {...dialog}>
      <SheetState query={useRead('getSheet', { sheetId })}>{(sheet) => <SheetText sheet={sheet} />}</SheetState>
    </Sheet>
  )
}
