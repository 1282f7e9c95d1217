import type { Learner } from '@tandem/domain/learners/contract'
import type { Target } from '@tandem/domain/profiles/profile'
import { useRouter } from 'expo-router'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { HintedLabel } from '@/components/HintedLabel'
import { Divider } from '@/components/ListRow'
import { Tag, TagRow } from '@/components/Tag'
import { useWrite } from '@/hooks/useApi'
import { describeLevel, languageName } from '@/i18n/format'
import { actions } from '../actions'
import { matchingTagOf } from '../describe'

export function SearchControls({ learnerId, target: { language, looking } }: { learnerId: string; target: Target }) {
  const { t } = useTranslation()
  const router = useRouter()
  const setLooking = useWrite('setLearnersLooking')
  const action = looking ? 'pause' : 'resume'
  const named = { language }
  return (
    <TagRow>
      {looking && (
        <Button
          variant="outline"
          icon="link"
          label={t('learners.detail.pairByHand')}
          aria-label={t('learners.detail.pairByHandIn', named)}
          onPress={() => router.navigate(`/coordinator/matching?pair=${learnerId}&language=${language}`)}
        />
      )}
      <Button
        variant="outline"
        icon={actions[action].icon}
        label={t(`learners.actions.${action}.label`)}
        aria-label={t(`learners.detail.${action}In`, named)}
        loading={setLooking.isPending}
        onPress={() => setLooking.mutate({ learnerIds: [learnerId], language, looking: !looking })}
      />
    </TagRow>
  )
}

export function LearnerSeats({ learner: { id, status, profile } }: { learner: Learner }) {
  const { t } = useTranslation()
  const active = status === 'active'
  return (
    <Card title={t('learners.learning')}>
      {profile.targets.map((target, index) => (
        <Fragment key={target.language}>
          {index > 0 && <Divider />}
          <View className="flex-row items-start gap-3">
            <HintedLabel label={languageName(target.language)} hint={describeLevel(target)} className="flex-1" />
            {active && <Tag {...matchingTagOf([target])} />}
          </View>
          {active && !target.tandemId && <SearchControls learnerId={id} target={target} />}
        </Fragment>
      ))}
    </Card>
  )
}
