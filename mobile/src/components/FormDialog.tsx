import type { Tone } from '@tandem/theme/colors'
import type { PropsWithChildren } from 'react'
import { useSystemBack } from '@/hooks/useSystemBack'
import { confirmDiscard } from '@/stores/confirm'
import { Banner } from './Banner'
import { Button } from './Button'
import { Dialog } from './Dialog'

interface FormDialogProps extends PropsWithChildren {
  title: string
  submitLabel: string
  tone?: Tone
  submitting: boolean
  /** Shown by the button, where it cannot be scrolled out of view. */
  error?: string
  /** Closing then asks first. */
  hasUnsavedText?: boolean
  onSubmit: () => void
  onClose: () => void
}

/** A short form in a dialog, with its button in view. It is open while it is mounted. */
export function FormDialog(props: FormDialogProps) {
  const { title, submitLabel, tone, submitting, error, hasUnsavedText, onSubmit, onClose, children } = props
  const leave = async () => (!hasUnsavedText || (await confirmDiscard())) && onClose()
  useSystemBack(leave)
  return (
    <Dialog
      visible
      title={title}
      onClose={leave}
      footer={
        <>
          <Banner tone="danger" message={error} />
          <Button tone={tone} label={submitLabel} loading={submitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Dialog>
  )
}
