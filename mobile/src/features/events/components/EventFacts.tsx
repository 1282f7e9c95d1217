import type { CommunityEvent } from '@tandem/domain/events/event'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconTile, type IconName } from '@/components/Icon'
import { Text, UserText } from '@/components/Text'
import { MessageText } from '@/features/conversation/components/MessageText'
import { describePlace, describeTime } from '../describe'

function Fact({ icon, title, note, children }: PropsWithChildren<{ icon: IconName; title: string; note?: string }>) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile name={icon} tone="accent" />
      <View className="flex-1 items-start">
        <UserText variant="strong" className="max-w-full">
          {title}
        </UserText>
        {!!note && (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        )}
        {children}
      </View>
    </View>
  )
}

/** When, where and how many, for learners and organisers alike. */
export function EventFacts({ event }: { event: CommunityEvent & { registered?: boolean } }) {
  const { t } = useTranslation()
  const { online, location, capacity, placesTaken, registered } = event
  const time = describeTime(event)
  const noWayIn = t(registered === false ? 'events.wayInLater' : 'events.wayInMissing')
  return (
    <>
      <Fact icon="clock" title={time.own} note={time.organisers} />
      <Fact icon={online ? 'video' : 'location-dot'} title={describePlace(event)} note={location ? undefined : noWayIn}>
        {online && !!location && <MessageText text={location} />}
      </Fact>
      <Fact icon="user-group" title={t('events.placesTaken', { taken: placesTaken, count: capacity })} />
    </>
  )
}
