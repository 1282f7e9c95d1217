import type { TandemContext, TargetContext } from '@tandem/domain/support/context'
import type { Person } from '@tandem/domain/support/thread'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'
import { SearchControls } from '@/features/staff-learners/components/LearnerSeats'
import { useWrite } from '@/hooks/useApi'
import { EndTandemButton } from '../drafts/PromisedStep'

function TandemActions({ learner, tandem }: { learner: Person; tandem: TandemContext }) {
  const { t } = useTranslation()
  const undoMeeting = useWrite('undoAttentionDismissal')
  return (
    <TagRow>
      <EndTandemButton learner={learner} tandems={[tandem]} />
      {tandem.meetsInPerson && (
        <Button
          variant="outline"
          tone="neutral"
          label={t('inbox.context.undoMeeting')}
          loading={undoMeeting.isPending}
          onPress={() => undoMeeting.mutate({ learnerId: learner.id, meetInPersonTandemId: tandem.id })}
        />
      )}
    </TagRow>
  )
}

interface TargetActionsProps {
  learner: Person
  target: TargetContext
  tandem: TandemContext | undefined
}

export function TargetActions({ learner, target, tandem }: TargetActionsProps) {
  return tandem ? (
    <TandemActions learner={learner} tandem={tandem} />
  ) : (
    <SearchControls learnerId={learner.id} target={target} />
  )
}
