import type { Learner } from '@tandem/domain/learners/contract'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DetailBody, DetailHeader } from '@/components/ListDetail'
import { QueryState } from '@/components/QueryState'
import { Tag, TagRow } from '@/components/Tag'
import { Text } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { formatDate, statusName } from '@/i18n/format'
import { statusTones } from '../describe'
import { ActionButton } from './ActionButton'
import { LearnerProfile } from './LearnerProfile'
import { LearnerSeats } from './LearnerSeats'
import { RemoveButton } from './RemoveButton'
import { ReportFlags } from './ReportFlags'
import { UnconfirmedAddress } from './UnconfirmedAddress'

const decisions = ['approve', 'reject', 'unreject', 'reinstate'] as const

function StatusCard({ learner }: { learner: Learner }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { id, status, statusReason, createdAt } = learner
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <Tag label={statusName(status)} tone={statusTones[status]} />
        <Text variant="small" tone="muted">
          {t('learners.detail.joined', { date: formatDate(createdAt) })}
        </Text>
      </View>
      <Banner tone={statusTones[status]} title={t('learners.reason.given')} message={statusReason ?? undefined} />
      <ReportFlags learner={learner} />
      <UnconfirmedAddress learner={learner} />
      <TagRow>
        {decisions.map((action) => (
          <ActionButton key={action} action={action} among={[learner]} />
        ))}
        <Button
          variant="outline"
          icon="life-ring"
          label={t('learners.detail.support')}
          onPress={() => router.navigate(`/coordinator/support?learner=${id}`)}
        />
      </TagRow>
    </Card>
  )
}

export function LearnerDetail({ learnerId, onClose }: { learnerId: string; onClose: () => void }) {
  const { t } = useTranslation()
  const query = useRead('getLearner', { learnerId })
  const { displayName, email } = query.data ?? {}

  return (
    <>
      <DetailHeader
        title={displayName ?? t('learners.detail.title')}
        subtitle={email}
        onClose={onClose}
        leading={!!displayName && <Avatar name={displayName} />}
      />
      <DetailBody>
        <QueryState query={query}>
          {(learner) => (
            <>
              <StatusCard learner={learner} />
              <LearnerSeats learner={learner} />
              <LearnerProfile profile={learner.profile} />
              {['active', 'rejected'].includes(learner.status) && (
                <Card title={t('learners.detail.account')}>
                  <TagRow>
                    <ActionButton action="suspend" among={[learner]} />
                    {learner.status === 'rejected' && <RemoveButton learner={learner} onRemoved={onClose} />}
                  </TagRow>
                </Card>
              )}
            </>
          )}
        </QueryState>
      </DetailBody>
    </>
  )
}
