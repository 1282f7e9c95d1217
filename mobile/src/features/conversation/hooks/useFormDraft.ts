import { useEffect, useRef, useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useConversations, useDraft } from './useConversations'

/** Keeps every change to a form as a draft on the device, so that leaving or reloading loses nothing. */
export function useFormDraft<Values extends FieldValues>(
  { subscribe, reset }: Pick<UseFormReturn<Values>, 'subscribe' | 'reset'>,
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
          shown.current = JSON.stringify(values)
          drafts.set(draftKey, shown.current)
        },
      }),
    [subscribe, drafts, draftKey],
  )

  // After a reload, the draft may be read from storage later than the first render.
  useEffect(() => {
    const latest = drafts.get(draftKey)
    if (latest && latest !== shown.current) reset(JSON.parse(latest), { keepDefaultValues: true })
    shown.current = latest
  }, [draft, drafts, draftKey, reset])

  return { hasDraft: draft !== '', wasRestored, forgetDraft: () => drafts.set(draftKey, '') }
}
