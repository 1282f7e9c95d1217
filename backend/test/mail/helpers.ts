import { afterAll, afterEach, expect } from 'vitest'
import { QueuedMailRow } from '../../src/models/mail'
import { startMailServer } from '../helpers/mail-server'
import { useServer } from '../helpers/server'

export const queueEmpties = (timeout = 10_000) => expect.poll(() => QueuedMailRow.count(), { timeout }).toBe(0)

/** A server in this process, with mail on. */
export async function useServerWithMail() {
  const mail = await startMailServer()
  afterAll(mail.stop)
  const server = useServer(mail.settings)
  afterEach(() => void Object.assign(mail.hooks, { onRecipient: undefined, afterData: undefined }))

  /** The mails that `work` causes. */
  async function mailsFrom(work) {
    const before = mail.received.length
    await work()
    await queueEmpties()
    return mail.received.slice(before)
  }

  /** A pair whose mails about the match have gone. */
  async function pair() {
    const made = await server.pair()
    await queueEmpties()
    return made
  }

  return { server, mail, mailsFrom, pair }
}

export const briefly = (mails) => mails.map(({ to, subject, paths }) => [to, subject, ...paths])

/** Causes one mail for each of so many learners, through the API, and gives their addresses in order. */
export async function approveNewLearners(people, university, count) {
  const learners = []
  while (learners.length < count) learners.push(await people.learner(university, { status: 'pending' }))
  const { api } = await people.coordinator(university)
  await api.decideOnLearners({ learnerIds: learners.map(({ id }) => id), decision: 'approve' })
  return learners.map(({ email }) => email).sort()
}
