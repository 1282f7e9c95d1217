import type { SeatDetail } from '@tandem/domain/matching/schemas'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { DetailHeader } from '@/components/ListDetail'
import { PagedList } from '@/components/PagedList'
import { QueryState } from '@/components/QueryState'
import { TagRow } from '@/components/Tag'
import { Heading, Text } from '@/components/Text'
import { causeName, DiagnosisText } from '@/features/matching/DiagnosisText'
import { usePagedRead, useRead } from '@/hooks/useApi'
import { levelOf } from '../describe'
import type { SeatRef } from '../useMatchingParams'
import { CandidateRow } from './CandidateRow'
import { SomeoneElseDialog } from './SomeoneElseDialog'

function DiagnosisCard({ detail, onPaired }: { detail: SeatDetail; onPaired: () => void }) {
  const { learner, diagnosis, hasTandem, isActive } = detail
  const whyNotWaiting = hasTandem ? 'hasTandem' : isActive ? 'notWaiting' : 'notActive'
  const { t } = useTranslation()
  const router = useRouter()
  const [isSearching, setSearching] = useState(false)
  return (
    <Card title={diagnosis && !diagnosis.isProposed ? causeName(diagnosis) : undefined}>
      {diagnosis ? (
        <DiagnosisText reader="coordinator" diagnosis={diagnosis} language={learner.language} />
      ) : (
        <Text variant="small">{t(`matching.byHand.${whyNotWaiting}`)}</Text>
      )}
      <TagRow>
        <Button
          variant="outline"
          icon="life-ring"
          label={t('matching.unmatched.support')}
          onPress={() => router.navigate(`/coordinator/support?learner=${learner.id}`)}
        />
        {diagnosis && (
          <Button
            variant="outline"
            icon="magnifying-glass"
            label={t('matching.byHand.someoneElse')}
            onPress={() => setSearching(true)}
          />
        )}
      </TagRow>
      {isSearching && <SomeoneElseDialog detail={detail} onClose={() => setSearching(false)} onPaired={onPaired} />}
    </Card>
  )
}

/** One learner in one language: why they are waiting, and whom they can be paired with by hand. */
export function SeatPane({ seat, onClose }: { seat: SeatRef; onClose: () => void }) {
  const { t } = useTranslation()
  const query = useRead('getSeat', seat)
  const candidates = usePagedRead('listCandidates', { ...seat, limit: 20 })

  const learner = query.data?.learner
  const learning = learner && t('matching.byHand.learning', { language: seat.language, level: levelOf(learner) })

  return (
    <>
      <DetailHeader title={learner?.displayName ?? t('matching.byHand.title')} subtitle={learning} onClose={onClose} />
      <QueryState query={query}>
        {(detail) => (
          <PagedList
            layout="cards"
            query={candidates}
            keyOf={({ partner }) => partner.id + partner.language}
            renderItem={(candidate) => <CandidateRow detail={detail} candidate={candidate} onPaired={onClose} />}
            header={
              <View className="gap-5">
                <DiagnosisCard detail={detail} onPaired={onClose} />
                {detail.diagnosis && <Heading>{t('matching.byHand.candidates')}</Heading>}
              </View>
            }
            empty={
              detail.diagnosis ? (
                <EmptyState
                  icon="user-slash"
                  title={t('matching.byHand.none')}
                  message={t('matching.byHand.noneHint')}
                />
              ) : (
                <View />
              )
            }
          />
        )}
      </QueryState>
    </>
  )
}
