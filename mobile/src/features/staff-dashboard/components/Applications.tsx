import type { Learner } from '@tandem/domain/learners/contract'
import { useRouter } from 'expo-router'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Divider, ListRow } from '@/components/ListRow'
import { Tag } from '@/components/Tag'
import { describeExchange, isFlagged, learnerTagOf } from '@/features/staff-learners/describe'
import { useLearnerAction, usePendingCount } from '@/features/staff-learners/hooks'
import { useRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { DashboardSection } from './Tile'

const SHOWN = 5
const PENDING = '/coordinator/learners?status=pending'

function Application({ learner }: { learner: Learner }) {
  const { t } = useTranslation()
  const router = useRouter()
  const action = useLearnerAction()
  const wide = useWide()
  const name = learner.displayName
  return (
    <View className="flex-row items-center gap-2 pr-4">
      <View className="flex-1">
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={wide ? `${learner.email} · ${describeExchange(learner)}` : describeExchange(learner)}
          trailing={wide && <Tag {...learnerTagOf(learner)} />}
          onPress={() => router.navigate(`${PENDING}&learner=${learner.id}`)}
        >
          {!wide && (isFlagged(learner) || learner.emailUnconfirmed) && <Tag {...learnerTagOf(learner)} />}
        </ListRow>
      </View>
      <Button
        variant="outline"
        tone="primary"
        label={t('learners.actions.approve.label')}
        aria-label={t('dashboard.applications.approve', { name })}
        loading={action.isPending}
        onPress={() => action.offer('approve', [learner])}
      />
    </View>
  )
}

/** The first few who wait for approval. The tile above it says when there are none, or when loading failed. */
export function Applications() {
  const { t } = useTranslation()
  const router = useRouter()
  const count = usePendingCount()
  const { data } = useRead('listLearners', { status: 'pending', limit: SHOWN })
  if (!data?.items.length) return null
  return (
    <DashboardSection title={t('dashboard.applications.title')}>
      <Card flush>
        {data.items.map((learner, index) => (
          <Fragment key={learner.id}>
            {index > 0 && <Divider />}
            <Application learner={learner} />
          </Fragment>
        ))}
        {count > SHOWN && (
          <Button
            variant="ghost"
            label={t('dashboard.applications.all', { count })}
            onPress={() => router.navigate(PENDING)}
          />
        )}
      </Card>
    </DashboardSection>
  )
}
