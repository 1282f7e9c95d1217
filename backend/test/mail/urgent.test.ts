import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { briefly, useServerWithMail } from './helpers'

const { mailsFrom, pair } = await useServerWithMail()

test("an urgent thread is mailed once to the learner's coordinators, with no word or name from it", async () => {
  const { ana, coordinatorA } = await pair()
  const live = await ana.connect()
  const mails = await mailsFrom(async () => {
    for (const body of ['Private', 'Private too'])
      await live.send('support:send', { clientId: randomUUID(), body, urgent: true })
  })
  expect(briefly(mails)).toEqual([
    [coordinatorA.email, 'Urgent: a learner may need help', `/coordinator/support?learner=${ana.id}`],
  ])
  expect(mails[0].text).not.toMatch(/Private| Ana\b/)
})
