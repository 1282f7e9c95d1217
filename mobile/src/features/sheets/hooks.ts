import { changedFields } from '@tandem/domain/common/edit'
import { SheetFields, type ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useEffect, useEffectEvent } from 'react'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { usePagedRead, useRead } from '@/hooks/useApi'

export const useSheetsWaiting = () => useRead('getSheetCounts').data?.pending

/** With no id, the key of a new sheet's draft. */
export const sheetDraftKey = (sheetId = 'new') => `sheet:${sheetId}`

function holdsAllOf(sheet: ActivitySheet, draft: unknown): boolean {
  const typed = SheetFields.safeParse(draft).data
  const inOrder = (fields: SheetFields) => ({ ...fields, skills: [...fields.skills].sort() })
  return !!typed && changedFields(inOrder(sheet), inOrder(typed)).length === 0
}

/** Whether a new sheet has a draft. The draft is cleared if the server saved it but its reply was lost. */
export function useNewSheetDraft(onStored?: (sheet: ActivitySheet) => void): boolean {
  const { drafts } = useConversations()
  const text = useDraft(sheetDraftKey())
  const draft = text ? (JSON.parse(text) as { sheetId: string }) : undefined
  const sheetId = draft?.sheetId ?? ''
  const own = usePagedRead('listMySheets', {}, { enabled: !!draft })
  const sheet = useRead('getSheet', { sheetId }, { enabled: own.items.some(({ id }) => id === sheetId) }).data
  const stored = sheet && holdsAllOf(sheet, draft) ? sheet : undefined

  const retire = useEffectEvent((saved: ActivitySheet) => {
    drafts.set(sheetDraftKey(), '')
    onStored?.(saved)
  })
  useEffect(() => {
    if (stored) retire(stored)
  }, [stored])
  return !!draft
}

export function useSendSheet() {
  const conversations = useConversations()
  return (tandemId: string, id: string) =>
    conversations.send({ kind: 'tandem', id: tandemId }, { body: '', attachment: { kind: 'sheet', id, title: '' } })
}
