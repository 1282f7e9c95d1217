import type { MeetingPlan, MeetingStep } from '@tandem/domain/meetings/meeting'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { MessageText } from '@/features/conversation/components/MessageText'
import { formatMeetingTime, partnerTimeAt, placeOf } from '../describe'

const looks = {
  propose: { icon: 'calendar-plus', tone: 'info' },
  move: { icon: 'calendar-plus', tone: 'info' },
  accept: { icon: 'calendar-check', tone: 'primary' },
  decline: { icon: 'calendar-xmark', tone: 'neutral' },
  cancel: { icon: 'calendar-xmark', tone: 'danger' },
} as const

interface MeetingFactsProps {
  plan: MeetingPlan
  /** The step that left the meeting like this. */
  action: MeetingStep['action']
  partner: MyTandem['partner']
}

export function MeetingFacts({ plan, action, partner }: MeetingFactsProps) {
  const { t } = useTranslation()
  const { icon, tone } = looks[action]
  const partnerTime = partnerTimeAt(new Date(plan.startsAt), partner)
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={13} tone={tone} />
        <Text variant="label" tone={tone} className="shrink">
          {t(`meetings.step.${action}`)}
        </Text>
      </View>
      <Text variant="strong">{formatMeetingTime(plan)}</Text>
      {!!partnerTime && (
        <Text variant="small" tone="muted">
          {partnerTime}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Icon name={plan.place ? 'location-dot' : 'video'} size={12} />
        <View className="shrink">
          <MessageText text={placeOf(plan)} />
        </View>
      </View>
    </View>
  )
}
