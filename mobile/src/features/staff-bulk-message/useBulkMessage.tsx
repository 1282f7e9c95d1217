import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { showError } from '@/stores/toast'
import { BulkMessageDialog, type BulkMessageOptions } from './components/BulkMessageDialog'
import type { NamedRecipient } from './requests'

/** A list may have a row for each of a learner's languages. The first one counts. */
function eachOnce(recipients: NamedRecipient[]): NamedRecipient[] {
  const seen = new Set<string>()
  return recipients.filter(({ learnerId }) => !seen.has(learnerId) && seen.add(learnerId))
}

/** Writing to many learners from a list. Render `dialog` where it outlives the list's rows, which may leave meanwhile. */
export function useBulkMessage(options: BulkMessageOptions) {
  const [recipients, setRecipients] = useState<NamedRecipient[]>([])
  const writeTo = (chosen: NamedRecipient[]) => setRecipients(eachOnce(chosen))
  const gathering = useMutation({
    mutationFn: (gather: () => Promise<NamedRecipient[]>) => gather(),
    onSuccess: writeTo,
    onError: showError,
  })
  return {
    writeTo,
    /** For a whole filter, whose pages have to be fetched first. */
    writeToGathered: gathering.mutate,
    isGathering: gathering.isPending,
    dialog: recipients.length > 0 && (
      <BulkMessageDialog {...options} recipients={recipients} onClose={() => setRecipients([])} />
    ),
  }
}
