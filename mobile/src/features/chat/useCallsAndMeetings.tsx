import { isOver, type CallSession } from '@tandem/domain/calls/call'
import { endOfMeeting } from '@tandem/domain/meetings/meeting'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { describeCall } from '@/features/calls/describe'
import { useConversationsState } from '@/features/conversation/hooks/useConversations'
import type { ExtraItem } from '@/features/conversation/rows'
import { MeetingOutcome } from '@/features/meetings/components/MeetingOutcome'
import { JournalOffer } from '@/features/notebook/components/JournalOffer'
import { useAutoLoadPages, usePagedRead } from '@/hooks/useApi'
import { formatTime } from '@/i18n/format'

function CallLine({ call }: { call: CallSession }) {
  const { t } = useTranslation()
  const { id, status, direction, startedAt, durationSec, carriedMedia } = call
  const tone = durationSec > 0 ? 'primary' : status === 'missed' && direction === 'incoming' ? 'danger' : 'neutral'
  return (
    <View className="items-center">
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-2 rounded-2xl bg-surface px-4 py-2">
        <Icon name={durationSec > 0 ? 'video' : 'phone-slash'} size={12} tone={tone} />
        <Text variant="label" tone={tone}>
          {describeCall(call)}
        </Text>
        <Text variant="caption" tone="muted">
          {t(`calls.record.${direction}`, { when: formatTime(startedAt) })}
        </Text>
      </View>
      {carriedMedia && <JournalOffer link="callSessionId" id={id} at={startedAt} variant="ghost" />}
    </View>
  )
}

/** The calls and past meetings that stand among a chat's messages: back to its first loaded message, or all of them. */
export function useCallsAndMeetings(
  tandemId: string,
  { canAnswer, wantsAll }: { canAnswer: boolean; wantsAll: boolean },
) {
  const calls = usePagedRead('listMyCalls', { tandemId })
  const meetings = usePagedRead('listMeetings', { tandemId })
  const first = useConversationsState(({ timelines }) => timelines[tandemId]?.messages[0])
  const since = wantsAll || !first || first.seq === 1 ? '' : first.sentAt
  useAutoLoadPages(calls, (calls.items.at(-1)?.startedAt ?? '') > since)
  useAutoLoadPages(meetings, (meetings.items.at(-1)?.startsAt ?? '') > since)

  return useMemo(
    (): ExtraItem[] => [
      ...calls.items
        .filter(isOver)
        .map((call) => ({ key: call.id, at: call.startedAt, content: <CallLine call={call} /> })),
      ...meetings.items
        .filter((meeting) => meeting.isOver && meeting.status === 'agreed')
        .map((meeting) => ({
          key: meeting.id,
          at: new Date(endOfMeeting(meeting)).toISOString(),
          content: <MeetingOutcome meeting={meeting} canAnswer={canAnswer} />,
        })),
    ],
    [calls.items, meetings.items, canAnswer],
  )
}
