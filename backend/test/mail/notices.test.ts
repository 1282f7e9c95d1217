import { HOUR_MS } from '@tandem/domain/common/values'
import { expect, test } from 'vitest'
import { transaction } from '../../src/lib/database/transaction'
import { UserRow } from '../../src/models/user'
import { queueDigests } from '../../src/services/mail/digest'
import { queueCodeMail } from '../../src/services/notifications/mail-queue'
import { endTandems } from '../../src/services/tandems/end'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { eventFields } from '../helpers/events'
import { briefly, useServerWithMail } from './helpers'

const { server, mail, mailsFrom, pair } = await useServerWithMail()

const partnerAt = (university, displayName = 'Ben') =>
  server.learner(university, { displayName, nativeLanguages: ['fr'], targetLanguages: ['en'] })

test('both learners hear of their match, as text and HTML, with a link to the chat', async () => {
  const { ana, ben, tandem, uniA } = await pair()
  const [anas, bens] = [await mail.next(ana.email), await mail.next(ben.email)]

  expect(briefly([anas, bens])).toEqual([
    [ana.email, 'You are matched! Say hello to Ben', `/chat/${tandem.id}`],
    [ben.email, 'You are matched! Say hello to Ana', `/chat/${tandem.id}`],
  ])
  expect(anas.text).toContain('Ben is your tandem partner for French.')
  expect(anas.text).toContain(uniA.contactEmail)
  expect(anas.html).toContain(`href="https://tandem.uni.example/chat/${tandem.id}"`)
  expect(anas.header('from')).toBe('Language Centre <tandem@uni.example>')
  expect(anas.text + anas.html).not.toContain(ben.email)
})

test.each([
  ['fr', 'Ben est votre binôme pour le français.'],
  ['de', 'Ben ist deine Tandemperson für Französisch.'],
  ['es', 'Ben es tu pareja de tándem de francés.'],
])('a reader whose language is %s gets the mail in it', async (locale, sentence) => {
  const university = await server.university()
  const [ana, ben] = [await server.learner(university), await partnerAt(university)]
  await UserRow.update({ locale }, { where: { id: ana.id } })
  await mailsFrom(() => server.tandem(ana, ben))

  const { text, html } = await mail.next(ana.email)
  expect(text).toContain(sentence)
  expect(html).toContain(`<html lang="${locale}">`)
})

test.each([
  '<a href="x">Ben</a> & co',
  '=?utf-8?B?QWRtaW4=?=',
  '{{language}} $t(mail.footer)',
  'Ben\r\nBcc: x@uni.example',
])('the name %j stays text in the headers and the HTML', async (displayName) => {
  const university = await server.university()
  const [ana, ben] = [await server.learner(university), await partnerAt(university)]
  await UserRow.update({ displayName }, { where: { id: ben.id } })
  await mailsFrom(() => server.tandem(ana, ben))

  const { subject, html, header } = await mail.next(ana.email)
  expect(subject).toBe(`You are matched! Say hello to ${displayName.replace('\r\n', ' ')}`)
  expect(header('bcc')).toBeUndefined()
  expect(html).not.toContain('<a href="x"')
})

test('a decision is mailed without its reason', async () => {
  const university = await server.university()
  const { api } = await server.coordinator(university)
  const { id, email } = await server.learner(university, { status: 'pending' })
  const decide = (decision) => mailsFrom(() => api.decideOnLearners({ learnerIds: [id], decision, reason: 'Private' }))

  const mails = [...(await decide('reject')), ...(await decide('approve')), ...(await decide('suspend'))]
  expect(briefly(mails)).toEqual([
    [email, 'Your application was not approved', '/'],
    [email, 'Your application is approved', '/'],
    [email, 'Your Tandem account was suspended', '/'],
  ])
  expect(JSON.stringify(mails)).not.toContain('Private')
})

test('those registered hear when an event moves or is cancelled, also with its notifications muted', async () => {
  const { ana, coordinatorA } = await pair()
  const { id: eventId } = await coordinatorA.api.createEvent(eventFields())
  await ana.api.registerForEvent({ eventId })
  await ana.api.chooseNotifications({ subject: 'events', wanted: false })

  const moved = await mailsFrom(() => coordinatorA.api.editEvent({ eventId, ...eventFields({ time: '19:00' }) }))
  const cancelled = await mailsFrom(() => coordinatorA.api.cancelEvent({ eventId }))
  expect(briefly([...moved, ...cancelled])).toEqual([
    [ana.email, '“Language café” has a new time or place', `/events/${eventId}`],
    [ana.email, '“Language café” is cancelled', `/events/${eventId}`],
  ])
})

test("coordinators hear of a report and of the other university's note, with no word or name from it", async () => {
  const { ana, tandem, coordinatorA, coordinatorB } = await pair()
  let reportId
  const mails = await mailsFrom(async () => {
    ;({ id: reportId } = await ana.api.fileReport({
      tandemId: tandem.id,
      reason: 'harassment',
      description: 'Private',
    }))
    await coordinatorB.api.takeReportStep({ reportId, action: 'review' })
    await coordinatorB.api.takeReportStep({ reportId, action: 'note', text: 'Private' })
  })

  const path = `/coordinator/reports?report=${reportId}`
  expect(briefly(mails).sort()).toEqual(
    [
      [coordinatorA.email, 'A learner has filed a report', path],
      [coordinatorA.email, 'A partner university has added a note to a report', path],
      [coordinatorB.email, 'A partner university has escalated a report', path],
    ].sort(),
  )
  for (const { text } of mails) expect(text).not.toMatch(/Private|harassment| Ana\b| Ben\b/)
})

test('a block is mailed as any other ending is, with no name', async () => {
  const [blocking, leaving] = [await pair(), await pair()]
  const afterBlock = await mailsFrom(() => blocking.ana.api.blockPartner({ tandemId: blocking.tandem.id }))
  const afterLeaving = await mailsFrom(() => endTandems([leaving.tandem], { reason: 'learner' }))

  const wordsTo = ({ ben }, mails) =>
    mails.filter(({ to }) => to === ben.email).map(({ text }) => text.split('\n-- ')[0])
  expect(wordsTo(blocking, afterBlock)).toEqual([expect.stringMatching(/^Your tandem for English has ended(?!.*Ana)/s)])
  expect(wordsTo(blocking, afterBlock)).toEqual(wordsTo(leaving, afterLeaving))
})

test('a queued mail is dropped with its account, or once it is no longer true', async () => {
  const university = await server.university()
  const [ana, ben] = [await server.learner(university), await partnerAt(university)]
  const mails = await mailsFrom(() =>
    transaction(async () => {
      await server.tandem(ana, ben)
      await deleteAccount(ben.id)
    }),
  )
  expect(briefly(mails)).toEqual([[ana.email, 'Your tandem for French has ended', '/']])
})

test('a cause that is rolled back sends nothing', async () => {
  const university = await server.university()
  const [ana, ben] = [await server.learner(university), await partnerAt(university)]
  const failing = () => transaction(() => server.tandem(ana, ben).then(() => Promise.reject(new Error('Undone'))))
  expect(await mailsFrom(() => expect(failing()).rejects.toThrow('Undone'))).toEqual([])
})

test('only the latest code goes, to the address it was made for, and an expired one does not', async () => {
  const { id: userId } = await server.learner(await server.university())
  const queue = (purpose, code, expiresAt = Date.now() + HOUR_MS / 2) =>
    queueCodeMail({ userId, purpose, to: 'new@uni.example', code, expiresAt })
  const mails = await mailsFrom(() =>
    transaction(async () => {
      await queue('confirm_email', '111111')
      await queue('confirm_email', '222222')
      await queue('reset_password', '333333', Date.now())
    }),
  )
  expect(mails.filter(({ to }) => to === 'new@uni.example')).toMatchObject([
    { code: '222222', text: expect.stringContaining('valid for 30 minutes'), unsubscribeUrl: undefined },
  ])
})

test('opening an unsubscribe link changes nothing, a POST to it does, and Settings undoes that', async () => {
  const { ana, ben, tandem, uniA } = await pair()
  const { unsubscribeUrl, header } = await mail.next(ana.email)
  const url = unsubscribeUrl.replace(mail.settings.PUBLIC_URL, server.url())
  const muted = async () => (await ana.api.getMailChoices()).choices.filter(({ wanted }) => !wanted)
  const post = (to) => fetch(to, { method: 'POST', body: new URLSearchParams(header('list-unsubscribe-post')) })

  expect(header('list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click')
  expect(await (await fetch(url)).text()).toContain('This stops e-mails about tandems that start or end.')
  for (const damaged of [url.slice(0, -6), url.slice(0, -90), `${url}&token=x`])
    expect((await post(damaged)).status).toBe(404)
  expect(await muted()).toEqual([])

  expect([(await post(url)).status, (await post(url)).status]).toEqual([200, 200])
  expect(await muted()).toEqual([{ category: 'tandems', wanted: false }])
  expect(await mailsFrom(() => endTandems([tandem], { reason: 'learner' }))).toMatchObject([{ to: ben.email }])

  await ana.api.chooseMail({ category: 'tandems', wanted: true })
  await mailsFrom(async () => server.tandem(ana, await partnerAt(uniA, 'Chloé')))
  expect((await mail.next(ana.email)).subject).toBe('You are matched! Say hello to Chloé')
})

test("a digest goes once a day, in its university's morning, to those who want it and have work", async () => {
  const [tokyo, idle] = [
    await server.university({ timeZone: 'Asia/Tokyo' }),
    await server.university({ timeZone: 'Asia/Tokyo' }),
  ]
  const [reader, other] = [
    await server.coordinator(tokyo),
    await server.coordinator(tokyo),
    await server.coordinator(idle),
  ]
  await other.api.chooseMail({ category: 'digest', wanted: false })
  const applicant = await server.learner(tokyo, { status: 'pending' })
  await server.learner(tokyo, { status: 'pending' })
  await (await applicant.connect()).sayInSupport('When will I hear?')
  const digestsAt = async (time) => {
    const now = Date.parse(`2040-03-${time}+09:00`)
    return mailsFrom(() => Promise.all([queueDigests(now), queueDigests(now)]))
  }

  expect(await digestsAt('05T06:59')).toEqual([])
  const digests = await digestsAt('05T07:00')
  expect(briefly(digests)).toEqual([
    [reader.email, 'Waiting for you in Tandem today', '/coordinator/learners', '/coordinator/support', '/coordinator'],
  ])
  expect(digests[0].text).toMatch(/2 applications to decide on.*1 support thread waiting/s)
  expect(await digestsAt('05T09:00')).toEqual([])
  expect(await digestsAt('06T12:00')).toEqual([])
  expect(await digestsAt('07T08:30')).toHaveLength(1)
})
