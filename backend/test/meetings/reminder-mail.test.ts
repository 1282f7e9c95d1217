import { expect, test } from 'vitest'
import { agreeMeeting } from '../../src/demo/meetings'
import { sendDueMeetingNotices } from '../../src/services/meetings/notices'
import { briefly, useServerWithMail } from '../mail/helpers'
import { inDays } from './helpers'

const { mailsFrom, pair } = await useServerWithMail()

test("the reminder is mailed to those who want it, on their university's clock and without the place", async () => {
  const { ana, ben, tandem } = await pair()
  const startsAt = inDays(3)
  await ben.api.chooseMail({ category: 'meetings', wanted: false })
  await agreeMeeting(tandem, { startsAt, place: 'Secret Garden' })
  const mails = await mailsFrom(() => sendDueMeetingNotices(inDays(2.1)))
  expect(briefly(mails)).toEqual([[ana.email, 'Reminder: your meeting with Ben', `/chat/${tandem.id}?show=meetings`]])
  const time = new Date(startsAt).toLocaleTimeString('sv', { timeZone: 'Europe/Paris', timeStyle: 'short' })
  expect(mails[0].text).toContain(`at ${time} (Paris time)`)
  expect(mails[0].text).not.toContain('Secret')
})
