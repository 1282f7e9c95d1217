import { Id } from '@tandem/domain/common/values'
import { SheetFields, type ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useState } from 'react'
import { useFormDraft } from '@/features/conversation/hooks/useFormDraft'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { newId } from '@/services/ids'

const Entered = SheetFields.extend({ sheetId: Id })

export function useSheetForm(draftKey: string, sheet: ActivitySheet | undefined) {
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
  const form = useSchemaForm(Entered, saved)
  const { hasDraft, clearDraft } = useFormDraft(form, draftKey)

  function discardDraft() {
    form.reset(saved)
    clearDraft()
  }

  return { form, saved: sheet && saved, hasDraft, clearDraft, discardDraft }
}
