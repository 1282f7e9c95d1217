import type { Learner } from '@tandem/domain/learners/contract'
import { needsReason } from '@tandem/domain/learners/decisions'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { actions, type ActionName } from '../actions'
import { useLearnerAction } from '../hooks'
import { DecisionDialog } from './DecisionDialog'

interface ActionButtonProps {
  action: ActionName
  /** The button acts on those to whom the action applies, and is hidden if there are none. */
  among: readonly Learner[]
  /** Adds the number of learners to the label. */
  counted?: boolean
  onDone?: () => void
}

export function ActionButton({ action, among, counted, onDone }: ActionButtonProps) {
  const { t } = useTranslation()
  const write = useLearnerAction({ onDone })
  const [awaitingReason, setAwaitingReason] = useState<Learner[]>()
  const { request, fits, icon, tone } = actions[action]
  const learners = among.filter(fits)
  const label = t(`learners.actions.${action}.label`)
  const decision = 'decision' in request && needsReason(request.decision) && request.decision

  const start = () => (decision ? setAwaitingReason(learners) : write.offer(action, learners))

  return (
    <>
      {learners.length > 0 && (
        <Button
          variant={tone === 'primary' ? 'solid' : 'outline'}
          tone={tone}
          icon={icon}
          label={counted ? t('learners.selection.action', { action: label, count: learners.length }) : label}
          loading={write.isPending}
          onPress={start}
        />
      )}
      {decision && awaitingReason && (
        <DecisionDialog
          action={action}
          decision={decision}
          learners={awaitingReason}
          onClose={() => setAwaitingReason(undefined)}
          onDone={onDone}
        />
      )}
    </>
  )
}
