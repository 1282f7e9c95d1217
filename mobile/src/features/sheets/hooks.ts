import { useRead } from '@/hooks/useApi'

export const useSheetsWaiting = () => useRead('getSheetCounts').data?.pending

/** With no id, the key of a new sheet's draft. */
export const sheetDraftKey = (sheetId = 'new') => `sheet:${sheetId}`
