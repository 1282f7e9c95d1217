import { JournalFields, type JournalEntry } from '@tandem/domain/notebook/items'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useEffect, useState } from 'react'
import { toDateValue } from '@/components/dateValue'
import { useConversations } from '@/features/conversation/hooks/useConversations'
import { useNotebook } from '@/features/notebook/hooks'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSchemaForm } from '@/hooks/useSchemaForm'

interface Draft {
  values: JournalFields
  /** The entry as it was when editing began. The server uses it to detect an edit on another device. */
  seen?: JournalEntry
}

/** What the offer of an entry after a call or a meeting puts in the URL. */
const Offered = JournalFields.pick({ date: true, callSessionId: true, meetingId: true }).partial().catch({})

export const journalDraftKey = (entry?: JournalEntry) => `journal:${entry?.id ?? 'new'}`

/** The form of a new entry or of this one. What is typed is a draft on the device until it is saved or discarded. */
export function useEntryForm(entry?: JournalEntry) {
  const notebook = useNotebook()
  const { drafts, ready } = useConversations()
  const router = useRouter()
  const [restored, setRestored] = useState<Draft>()
  const seen = restored?.seen ?? entry
  const key = journalDraftKey(entry)
  const params = useLocalSearchParams()
  const [blank] = useState(() => ({
    date: toDateValue(new Date()),
    body: '',
    skills: [],
    mood: 3 as const,
    callSessionId: null,
    ...Offered.parse(params),
  }))
  const form = useSchemaForm(JournalFields, entry ?? blank)
  const { reset, subscribe, formState } = form
  const clear = () => drafts.set(key, '')
  const allowLeaving = useLeaveGuard(formState.isDirty, clear)

  useEffect(() => {
    void ready.then(() => {
      const draft = JSON.parse(drafts.get(key) || 'null') as Draft | null
      if (!draft) return
      setRestored(draft)
      reset(draft.values, { keepDefaultValues: true })
    })
  }, [ready, drafts, key, reset])

  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        callback({ name, values, isDirty }) {
          // Only a change to a field has a name.
          if (name) drafts.set(key, isDirty === false ? '' : JSON.stringify({ values, seen }))
        },
      }),
    [subscribe, drafts, key, seen],
  )

  async function store(fields: JournalFields) {
    // An entry that another device has deleted meanwhile stays deleted, and the text becomes a new one.
    const exists = seen && notebook.store.getState().journal.some(({ id }) => id === seen.id)
    await (exists ? notebook.edit(seen, fields) : notebook.create({ kind: 'journal', ...fields }))
    clear()
    allowLeaving()
    router.dismissTo(exists ? `/journal/${seen.id}` : '/journal')
  }

  const save = form.handleSubmit((fields) => store(fields).catch(form.showRefusal))
  return { form, save, isRestored: restored !== undefined }
}
