import { expect, onTestFinished, test } from 'vitest'
import { startMailServer } from '../helpers/mail-server'
import { approveNewLearners, queueEmpties } from '../mail/helpers'
import { startCluster } from './cluster'

test('two servers send each mail once, also when one of them stops in mid-queue', async () => {
  const mail = await startMailServer()
  onTestFinished(mail.stop)
  const { a, b } = await startCluster({ ...mail.settings, MAILS_PER_MINUTE: '600' })
  const emails = await approveNewLearners(a, await a.university(), 40)

  await expect.poll(() => mail.received.length).toBeGreaterThan(15)
  await b.stop()
  await queueEmpties(20_000)
  expect(mail.received.map(({ to }) => to).sort()).toEqual(emails)
})
