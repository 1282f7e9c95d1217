import type { Meeting } from '@tandem/domain/meetings/meeting'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ChoiceChips } from '@/components/Chips'
import { TagRow } from '@/components/Tag'
import { Text } from '@/components/Text'
import { JournalOffer } from '@/features/notebook/components/JournalOffer'
import { useWrite } from '@/hooks/useApi'
import { i18n } from '@/i18n'
import { formatLength, formatMeetingTime, lengthOptions } from '../describe'

function describeOutcome({ ownMinutes, heldMinutes, partnerName: name }: Meeting, canAnswer: boolean): string {
  if (heldMinutes) return i18n.t('meetings.outcome.held', { length: formatLength(heldMinutes) })
  if (ownMinutes === 0) return i18n.t('meetings.outcome.notHeld')
  if (heldMinutes === 0) return i18n.t('meetings.outcome.disputed', { name })
  return canAnswer ? i18n.t('meetings.outcome.awaiting', { name }) : i18n.t('meetings.outcome.unconfirmed')
}

function Question({ meeting, onAnswered }: { meeting: Meeting; onAnswered: () => void }) {
  const { t } = useTranslation()
  const [minutes, setMinutes] = useState<number>()
  const { mutate, isPending } = useWrite('answerMeeting', { onSuccess: onAnswered })
  const answer = (lasted: number) => mutate({ meetingId: meeting.id, minutes: lasted })

  if (minutes === undefined) {
    return (
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            small
            label={t('meetings.outcome.yes')}
            onPress={() => setMinutes(meeting.ownMinutes || meeting.minutes)}
          />
        </View>
        <View className="flex-1">
          <Button
            small
            variant="outline"
            tone="neutral"
            label={t('meetings.outcome.no')}
            loading={isPending}
            onPress={() => answer(0)}
          />
        </View>
      </View>
    )
  }
  return (
    <>
      <ChoiceChips
        label={t('meetings.outcome.howLong')}
        options={lengthOptions([15, 30, 45, 60, 90, 120, 180], meeting)}
        value={minutes}
        onChange={setMinutes}
      />
      <Button small label={t('common.save')} loading={isPending} onPress={() => answer(minutes)} />
      <Button small variant="ghost" label={t('common.back')} onPress={() => setMinutes(undefined)} />
    </>
  )
}

/** An agreed meeting that is over. It asks once whether it took place, and then says whether it counts. */
export function MeetingOutcome({ meeting, canAnswer }: { meeting: Meeting; canAnswer: boolean }) {
  const { t } = useTranslation()
  const [isChanging, setChanging] = useState(false)
  const isAsking = canAnswer && (meeting.ownMinutes === null || isChanging)
  const when = formatMeetingTime(meeting)
  return (
    <Card role="group" aria-label={when}>
      <View>
        <Text variant="small" tone="muted">
          {when}
        </Text>
        <Text variant="strong">{isAsking ? t('meetings.outcome.question') : describeOutcome(meeting, canAnswer)}</Text>
      </View>
      {isAsking ? (
        <Question meeting={meeting} onAnswered={() => setChanging(false)} />
      ) : (
        <TagRow>
          {!!meeting.ownMinutes && (
            <JournalOffer link="meetingId" id={meeting.id} at={meeting.startsAt} variant="outline" />
          )}
          {canAnswer && (
            <Button
              small
              variant="ghost"
              tone="neutral"
              label={t('meetings.outcome.change')}
              onPress={() => setChanging(true)}
            />
          )}
        </TagRow>
      )}
    </Card>
  )
}
