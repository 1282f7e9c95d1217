import type { ProfileFields } from '@tandem/domain/profiles/profile'
import { useEffect } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { setVersions, type FormVersions } from '@/hooks/useEdit'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useAccountStorage } from '@/hooks/useSession'

/** Keyed by the session's storage object, so that unsaved edits are dropped when the session ends. */
const editsBySession = new WeakMap<object, FormVersions>()

/** A browser's Back button cannot be stopped, so edits wait for the next visit. Returns the function to call once saved. */
export function useUnsavedPreferences(form: UseFormReturn<ProfileFields, unknown, ProfileFields>): () => void {
  const session = useAccountStorage()
  const { reset, subscribe, formState } = form
  const seen = formState.defaultValues as ProfileFields
  const clear = () => void editsBySession.delete(session)
  const allowLeaving = useLeaveGuard(formState.isDirty, clear)

  useEffect(() => {
    const edits = editsBySession.get(session)
    if (edits) setVersions(reset, edits)
  }, [session, reset])

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Only a change to a field has a name.
        callback: ({ name, values }) => name && editsBySession.set(session, { values, seen }),
      }),
    [session, subscribe, seen],
  )

  return () => {
    clear()
    allowLeaving()
  }
}
