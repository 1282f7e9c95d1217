import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { SheetQueryState } from '@/features/sheets/components/SheetQueryState'
import { SheetText } from '@/features/sheets/components/SheetText'
import { useRead } from '@/hooks/useApi'

/** Lets a coordinator read a sheet without leaving the thread. */
export function SheetPreview({ sheetId, ...dialog }: { sheetId: string; footer?: ReactNode; onClose: () => void }) {
  const { t } = useTranslation()
  return (
    <Dialog visible title={t('sheets.one')} {...dialog}>
      <SheetQueryState query={useRead('getSheet', { sheetId })}>
        {(sheet) => <SheetText sheet={sheet} />}
      </SheetQueryState>
    </Dialog>
  )
}
