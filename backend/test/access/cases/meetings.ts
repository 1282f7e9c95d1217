import { DAY_MS } from '@tandem/domain/common/values'
import { agreeMeeting } from '../../../src/demo/meetings'

const ofPastMeeting = {
  owner: 'ana',
  input: async ({ tandem }) => ({
    meetingId: await agreeMeeting(tandem, { startsAt: Date.now() - DAY_MS }),
    minutes: 45,
  }),
}

export default {
  listMeetings: { owner: 'ana', input: ({ tandem }) => ({ tandemId: tandem.id }) },
  getNextMeeting: { owner: 'ana', alsoOpenTo: ['anotherLearner'] },
  getMeeting: ofPastMeeting,
  getMeetingCalendarFile: ofPastMeeting,
  answerMeeting: ofPastMeeting,
  getMyHours: { owner: 'ana', alsoOpenTo: ['anotherLearner'] },
}
