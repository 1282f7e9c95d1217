import { NewReport, type MyReport } from '@tandem/domain/reports/report'
import { useEffect } from 'react'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { useWrite } from '@/hooks/useApi'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useField, useSchemaForm } from '@/hooks/useSchemaForm'

/** The description is a draft on the device, since nobody should have to write it twice. */
export function useReportForm(tandemId: string, firstSeq: number | undefined, onSent: (report: MyReport) => void) {
  const { drafts } = useConversations()
  const draftKey = `report:${tandemId}`
  const description = useDraft(draftKey)
  const setDescription = (text: string) => drafts.set(draftKey, text)
  const form = useSchemaForm(NewReport, { tandemId, description, messageSeqs: firstSeq ? [firstSeq] : [] })
  const { control, setValue, formState } = form
  const { isSubmitted, errors } = formState
  useEffect(
    () => setValue('description', description, { shouldValidate: isSubmitted }),
    [setValue, description, isSubmitted],
  )
  useLeaveGuard(description.trim() !== '', () => setDescription(''))

  const write = useWrite('fileReport', {
    onError: form.showRefusal,
    onSuccess(report) {
      setDescription('')
      onSent(report)
    },
  })
  const reason = useField(control, 'reason')
  const messages = useField(control, 'messageSeqs')
  return {
    reason,
    description: { value: description, onChange: setDescription, error: errors.description?.message },
    messages: { ...messages, value: messages.value ?? [] },
    /** Shown by the button too, since the field at fault may be scrolled out of view. */
    problem: form.formError ?? (errors.reason ?? errors.description ?? errors.messageSeqs)?.message,
    isSending: write.isPending,
    send: form.handleSubmit((report) => write.mutate(report)),
  }
}
