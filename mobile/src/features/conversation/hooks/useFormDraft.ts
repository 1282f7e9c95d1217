import { pickFields } from '@tandem/domain/common/edit'
import { useEffect, useRef, useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { setVersions, type FormVersions } from '@/hooks/useEdit'
import { useConversations, useDraft } from './useConversations'

function readDraft(text: string): FormVersions {
  const { seen, ...values } = JSON.parse(text)
  // Without `seen`, every field counts as unseen, so saving asks before it overwrites anything.
  return { values, seen: seen ?? pickFields({}, Object.keys(values)) }
}

/** Keeps every change to a form as a draft on the device, so that leaving or reloading loses nothing. */
export function useFormDraft<Values extends FieldValues>(
  {
    subscribe,
    reset,
    formState: { defaultValues: seen },
  }: Pick<UseFormReturn<Values>, 'subscribe' | 'reset' | 'formState'>,
  draftKey: string,
) {
  const { drafts } = useConversations()
  const draft = useDraft(draftKey)
  const [wasRestored] = useState(draft !== '')
  const shown = useRef('')

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type !== 'change') return
          shown.current = JSON.stringify({ ...values, seen })
          drafts.set(draftKey, shown.current)
        },
      }),
    [subscribe, drafts, draftKey, seen],
  )

  // After a reload, the draft may be read from storage later than the first render.
  useEffect(() => {
    const latest = drafts.get(draftKey)
    if (latest && latest !== shown.current) setVersions(reset, readDraft(latest))
    shown.current = latest
  }, [draft, drafts, draftKey, reset])

  return { hasDraft: draft !== '', wasRestored, clearDraft: () => drafts.set(draftKey, '') }
}
