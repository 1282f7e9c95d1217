import type { Candidate, ReplacedProposal, SeatDetail, SeatHolder } from '@tandem/domain/matching/schemas'
import { SCORE_THRESHOLD } from '@tandem/domain/matching/score'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/Avatar'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Dialog } from '@/components/Dialog'
import { ListRow } from '@/components/ListRow'
import { Tag, TagRow } from '@/components/Tag'
import { modeName } from '@/i18n/format'
import { formatScore, hasOpenReport, mayStart, namesOf } from '../describe'
import { usePairByHand } from '../usePairByHand'
import { FitDetail, WarningTags } from './FitDetail'
import { ScoreMark } from './ScoreBar'

interface CandidateProps {
  detail: SeatDetail
  candidate: Candidate
  onPaired: () => void
}

export function CandidateDialog({ detail, candidate, onPaired, onClose }: CandidateProps & { onClose: () => void }) {
  const { t } = useTranslation()
  const { learner } = detail
  const { partner } = candidate
  const { pairWith, isPending, refusal } = usePairByHand(learner, onPaired)
  const lossOf = ({ displayName }: SeatHolder, givenUp: ReplacedProposal | null) =>
    givenUp && !candidate.isProposed
      ? t('matching.byHand.givesUp', {
          name: displayName,
          partner: givenUp.partnerName ?? t('matching.byHand.someoneElsewhere'),
          score: formatScore(givenUp.score),
        })
      : []
  const losses = [lossOf(learner, detail.givesUp), lossOf(partner, candidate.givesUp)].flat()

  const footer = (
    <>
      <Banner tone="danger" message={refusal} />
      <Button
        label={t('matching.byHand.pair')}
        loading={isPending}
        disabled={!mayStart(candidate)}
        onPress={() => pairWith(partner.id, partner.language, hasOpenReport(candidate))}
      />
    </>
  )
  return (
    <Dialog
      visible
      title={t('matching.byHand.pairTitle', { names: namesOf([learner, partner]) })}
      onClose={onClose}
      footer={footer}
    >
      <Banner tone="warning" title={t('matching.byHand.givenUp')} message={losses.join('\n')} />
      <FitDetail fit={candidate} learners={[learner, partner]} />
    </Dialog>
  )
}

export function CandidateRow(props: CandidateProps) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const { partner, mode, score, isProposed, givesUp, history } = props.candidate
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={partner.displayName} />}
        title={partner.displayName}
        subtitle={`${partner.universityName} · ${modeName(mode)}`}
        trailing={<ScoreMark fit={props.candidate} />}
        onPress={() => setOpen(true)}
      >
        <TagRow>
          {isProposed && <Tag tone="primary" label={t('matching.byHand.isProposed')} />}
          {givesUp && <Tag tone="info" label={t('matching.byHand.inProposal')} />}
          {history && <Tag label={t(`matching.byHand.history.${history}`)} />}
          {score < SCORE_THRESHOLD && <Tag label={t('matching.byHand.lowScore')} />}
          <WarningTags fit={props.candidate} />
        </TagRow>
      </ListRow>
      {isOpen && <CandidateDialog {...props} onClose={() => setOpen(false)} />}
    </Card>
  )
}
