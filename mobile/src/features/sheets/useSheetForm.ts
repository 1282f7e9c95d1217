import { sheetRoutes } from '@tandem/domain/sheets/contract'
import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useEffect, useRef, useState } from 'react'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { newId } from '@/services/ids'

/** Every change is kept as a draft on the device, so that leaving or reloading loses nothing. */
export function useSheetForm(draftKey: string, sheet: ActivitySheet | undefined) {
  const { drafts } = useConversations()
  const draft = useDraft(draftKey)
  const target = useAccount().profile?.targets[0]
  const [blankId] = useState(newId)
  const {
    id = blankId,
    title = '',
    body = '',
    skills = [],
    language = target?.language,
    level = target?.level,
  } = sheet ?? {}
  const saved = { sheetId: id, title, language, level, skills, body }
  const form = useSchemaForm(sheetRoutes.saveSheet.input, saved)
  const { subscribe, reset } = form
  const shown = useRef('')

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type !== 'change') return
          shown.current = JSON.stringify(values)
          drafts.set(draftKey, shown.current)
        },
      }),
    [subscribe, drafts, draftKey],
  )

  // After a reload, the draft may be read from storage later than the first render.
  useEffect(() => {
    const latest = drafts.get(draftKey)
    if (latest && latest !== shown.current) reset(JSON.parse(latest))
    shown.current = latest
  }, [draft, drafts, draftKey, reset])

  const forgetDraft = () => drafts.set(draftKey, '')

  function discardDraft() {
    reset(saved)
    forgetDraft()
  }

  return { form, hasDraft: draft !== '', forgetDraft, discardDraft }
}
