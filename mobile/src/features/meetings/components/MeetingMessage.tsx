import { statusAfter, type MeetingPlan, type MeetingStep } from '@tandem/domain/meetings/meeting'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { isStored, type ShownMessage } from '@/features/conversation/rows'
import { useLatestRevision } from '../hooks'
import { MeetingActions } from './MeetingActions'
import { MeetingFacts } from './MeetingFacts'

interface MeetingMessageProps {
  tandem: MyTandem
  message: ShownMessage
  step: MeetingStep
  onMove: (plan: MeetingPlan) => void
}

/** One step, in its bubble. Only a meeting's latest step has buttons. */
export function MeetingMessage({ tandem, message, step, onMove }: MeetingMessageProps) {
  const isLatest = useLatestRevision(tandem.id, step.id) === step.revision
  return (
    <>
      <MeetingFacts plan={step} action={step.action} partner={tandem.partner} />
      {isLatest && isStored(message) && (
        <MeetingActions
          tandem={tandem}
          plan={step}
          status={statusAfter[step.action]}
          isOwnProposal={message.senderId !== tandem.partner.id}
          onMove={onMove}
        />
      )}
    </>
  )
}
