import { endOfMeeting, type Meeting, type MeetingPlan, type MeetingStatus } from '@tandem/domain/meetings/meeting'
import { toInstant } from '../../lib/time'
import type { MeetingRow } from '../../models/meeting'
import type { TandemRow } from '../../models/tandem'
import { loadPartners } from '../partners/views'

export const STILL_ON: MeetingStatus[] = ['proposed', 'agreed']

export const answerColumnOf = (tandem: TandemRow, learnerId: string) =>
  learnerId === tandem.learnerAId ? 'minutesSaidByA' : 'minutesSaidByB'

export const toPlan = ({ id, revision, startsAt, minutes, place }: MeetingRow): MeetingPlan => ({
  id,
  revision,
  startsAt: toInstant(startsAt),
  minutes,
  place,
})

/** Gives the function that shows any meeting of these tandems to this learner. */
export async function loadMeetingView(learnerId: string, tandems: TandemRow[]) {
  const partnerIn = await loadPartners(tandems.map(({ id }) => id))
  return (meeting: MeetingRow): Meeting => {
    const { tandemId, status, minutesSaidByA, minutesSaidByB } = meeting
    const tandem = tandems.find(({ id }) => id === tandemId)!
    return {
      ...toPlan(meeting),
      tandemId,
      partnerName: partnerIn(tandemId, learnerId).displayName,
      status,
      isOwnProposal: meeting.proposerId === learnerId,
      isOver: endOfMeeting(meeting) <= Date.now(),
      ownMinutes: meeting[answerColumnOf(tandem, learnerId)],
      heldMinutes: minutesSaidByA === null || minutesSaidByB === null ? null : Math.min(minutesSaidByA, minutesSaidByB),
    }
  }
}
