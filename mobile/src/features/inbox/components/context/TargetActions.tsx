import type { TandemContext, TargetContext } from '@tandem/domain/support/context'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'
import { SearchControls } from '@/features/learners/components/LearnerSeats'
import { useWrite } from '@/hooks/useApi'
import { EndTandemSheet } from './EndTandemSheet'

function TandemActions({ learnerId, tandem }: { learnerId: string; tandem: TandemContext }) {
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
          onPress={() => undoMeeting.mutate({ learnerId, meetInPersonTandemId: tandem.id })}
        />
      )}
      {ending && <EndTandemSheet tandem={tandem} onClose={() => setEnding(false)} />}
    </TagRow>
  )
}

interface TargetActionsProps {
  learnerId: string
  target: TargetContext
  tandem: TandemContext | undefined
}

export function TargetActions({ learnerId, target, tandem }: TargetActionsProps) {
  return tandem ? (
    <TandemActions learnerId={learnerId} tandem={tandem} />
  ) : (
    <SearchControls learnerId={learnerId} target={target} />
  )
}
