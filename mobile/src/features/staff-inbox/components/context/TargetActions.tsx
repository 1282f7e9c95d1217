import type { TandemContext, TargetContext } from '@tandem/domain/support/context'
import type { Person } from '@tandem/domain/support/thread'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'
import { SearchControls } from '@/features/staff-learners/components/LearnerSeats'
import { EndTandemsDialog } from '@/features/staff-matching/components/EndTandemsDialog'
import { useWrite } from '@/hooks/useApi'

function TandemActions({ learner, tandem }: { learner: Person; tandem: TandemContext }) {
  const { t } = useTranslation()
  const [ending, setEnding] = useState(false)
  const undoMeeting = useWrite('undoAttentionDismissal')
  return (
    <TagRow>
      <Button variant="outline" tone="danger" label={t('inbox.context.end')} onPress={() => setEnding(true)} />
      {tandem.meetsInPerson && (
        <Button
          variant="outline"
          tone="neutral"
          label={t('inbox.context.undoMeeting')}
          loading={undoMeeting.isPending}
          onPress={() => undoMeeting.mutate({ learnerId: learner.id, meetInPersonTandemId: tandem.id })}
        />
      )}
      {ending && (
        <EndTandemsDialog
          tandems={[{ id: tandem.id, learners: [learner, tandem.partner] }]}
          onClose={() => setEnding(false)}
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
