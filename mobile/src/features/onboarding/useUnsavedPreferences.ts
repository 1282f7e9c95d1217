import type { ProfileFields } from '@tandem/domain/profiles/profile'
import { useEffect } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useAccount } from '@/hooks/useSession'

const editsByAccount = new Map<string, ProfileFields>()

/** A browser's Back button cannot be stopped, so edits wait for the next visit. Returns the function to call once saved. */
export function useUnsavedPreferences(form: UseFormReturn<ProfileFields, unknown, ProfileFields>): () => void {
  const { id } = useAccount()
  const { reset, subscribe, formState } = form
  const forget = () => void editsByAccount.delete(id)
  const allowLeaving = useLeaveGuard(formState.isDirty, forget)

  useEffect(() => {
    const edits = editsByAccount.get(id)
    if (edits) reset(edits, { keepDefaultValues: true })
    return subscribe({
      formState: { values: true },
      // Only a change to a field has a name.
      callback: ({ name, values }) => name && editsByAccount.set(id, values),
    })
  }, [id, reset, subscribe])

  return () => {
    forget()
    allowLeaving()
  }
}
