import { sheetRoutes } from '@tandem/domain/sheets/contract'
import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useState } from 'react'
import { useFormDraft } from '@/features/conversation/hooks/useFormDraft'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { newId } from '@/services/ids'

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
  const saved = { sheetId: id, title, language, level, skills, body, basedOn: sheet?.revision }
  const form = useSchemaForm(sheetRoutes.saveSheet.input, saved)
  const { hasDraft, forgetDraft } = useFormDraft(form, draftKey)

  function discardDraft() {
    form.reset(saved)
    forgetDraft()
  }

  return { form, hasDraft, forgetDraft, discardDraft }
}
