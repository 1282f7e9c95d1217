import type { MeetingPlan, MeetingStep } from '@tandem/domain/meetings/meeting'
import { useConversations, useConversationsState } from '@/features/conversation/hooks/useConversations'
import { useAction } from '@/hooks/useAction'
import { saveFile } from '@/services/saveFile'
import { api } from '@/services/server'

/** A step is a message, so it waits in the outbox while the device is offline. `plan.revision` is the one that was seen. */
export function useSendStep(tandemId: string) {
  const conversations = useConversations()
  return (action: MeetingStep['action'], { id, revision, startsAt, minutes, place }: MeetingPlan) => {
    const body = action === 'propose' || action === 'move' ? (place ?? '') : ''
    const meeting = { action, id, revision, startsAt, minutes, place }
    return conversations.send({ kind: 'tandem', id: tandemId }, { body, meeting })
  }
}

/** Whether a step of this meeting is still on its way to the server. */
export const useHasQueuedStep = (meetingId: string) =>
  useConversationsState(({ outbox }) => outbox.some(({ meeting, failure }) => meeting?.id === meetingId && !failure))

/** The revision of the meeting's last step among the loaded messages, which run on to the end of the chat. */
export const useLatestRevision = (tandemId: string, meetingId: string) =>
  useConversationsState(
    ({ timelines }) =>
      timelines[tandemId]?.messages.filter(({ meeting }) => meeting?.id === meetingId).at(-1)?.meeting?.revision,
  )

const saveCalendarFile = async (meetingId: string) =>
  saveFile('tandem.ics', await api.getMeetingCalendarFile({ meetingId }))

export const useSaveCalendarFile = () => useAction(saveCalendarFile, [])
