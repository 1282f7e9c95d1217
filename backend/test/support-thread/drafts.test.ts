import { randomUUID } from 'node:crypto'
import { createApi } from '@tandem/client/api'
import { questionTopics } from '@tandem/domain/support/question-topics'
import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../helpers/server'
import { setUpSupport, readAll, writeIn } from './helpers'

const server = useServer()

test('only unanswered messages count, however many, and a tapped topic counts most', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  const thread = () => carla.api.getSupportThread(aboutAna)
  for (const text of ['hola', 'donde podemos quedar en el campus?', 'gracias']) await writeIn(ana, ana, text)
  expect((await thread()).drafts[0]).toMatchObject({ kind: 'where_to_meet', basis: 'question' })

  await writeIn(ana, carla, 'In the library.')
  expect(await thread()).toMatchObject({ question: [], drafts: [{ kind: 'no_partner', basis: 'unasked' }, {}] })

  const body = 'Do I get ECTS credits for this?'
  const sent = await (await ana.connect()).send('support:send', { clientId: randomUUID(), body, topic: 'my_level' })
  expect(sent.topic).toBe('my_level')
  expect(await thread()).toMatchObject({
    question: [body],
    drafts: [{ kind: 'placement', reason: expect.stringContaining('tapped this topic') }, { kind: 'credit' }, {}],
    urgentDrafts: [{ kind: 'safety' }, { kind: 'wellbeing' }],
  })
})

test("a draft is in the learner's language, with their chosen name, and its reason in the coordinator's", async () => {
  const { learner, carla } = await setUpSupport(server)
  const lea = await learner('Léa Martin', { locale: 'fr' })
  await lea.api.editProfile({ preferredName: 'Léa' })
  await writeIn(lea, lea, 'I would like to take a break for a month')
  const inGerman = createApi({ serverUrl: server.url(), getToken: () => carla.token, getLocale: () => 'de' })
  const [draft] = (await inGerman.getSupportThread({ learnerId: lea.id })).drafts
  expect(draft).toMatchObject({ kind: 'pause', step: 'pause', locale: 'fr', reason: 'Passt am besten zur Nachricht.' })
  expect(draft.body).toMatch(/^Bonjour Léa,\n\nVous pouvez bien sûr faire une pause/)
  expect(draft.bodies.de).toMatch(/^Hallo Léa!\n\nNatürlich kannst du eine Pause machen/)
})

test("a missing fact blocks sending; once entered it fills its own university's drafts", async () => {
  const [{ ana, carla, dan, aboutAna }, elsewhere] = [await setUpSupport(server), await setUpSupport(server)]
  const safety = async (desk) => (await desk.carla.api.getSupportThread(desk.aboutAna)).urgentDrafts[0]
  const withGap = (await safety({ carla, aboutAna })).body
  expect(await refusalOf((await carla.connect()).sayInSupport(withGap, ana))).toMatchObject({
    message: 'Fill in {{emergency_contact}} before sending.',
  })

  const fact = 'emergency_contact'
  await Promise.all([
    carla.api.editUniversityFact({ fact, text: 'Security, $1 555', seen: { text: '' } }),
    dan.api.editUniversityFact({ fact, fr: 'Sécurité, 555', seen: { fr: '' } }),
  ])
  const { bodies } = await safety({ carla, aboutAna })
  expect(bodies.de).toContain('Security, $1 555')
  expect(bodies.fr).toContain('Sécurité, 555')
  expect((await safety(elsewhere)).body).toBe(withGap)
  expect(await refusalOf(dan.api.editUniversityFact({ fact, text: '112', seen: { text: '' } }))).toMatchObject({
    code: 'conflict',
  })
})

test('a saved reply is ranked with the drafts, and filled in its own language, which an edit keeps', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  const fields = { title: 'Où se retrouver sur le campus', body: 'En {{language}} : {{meeting_places}}' }
  const { id } = await carla.api.addSavedReply({ ...fields, locale: 'fr' })
  await carla.api.editSavedReply({ ...fields, replyId: id })
  await carla.api.editUniversityFact({ fact: 'meeting_places', text: 'Room 12', fr: 'salle 12' })
  await writeIn(ana, ana, 'Is there a room where we can meet?')
  expect((await carla.api.getSupportThread(aboutAna)).drafts).toMatchObject([
    { kind: 'where_to_meet' },
    { id, kind: 'saved_reply', locale: 'fr', body: 'En français : salle 12' },
    {},
  ])
})

test('every draft is listed once, and a few letters find it or a saved reply', async () => {
  const { carla, aboutAna } = await setUpSupport(server)
  await carla.api.addSavedReply({ title: 'Letters', body: 'The registry signs visa letters.' })
  const { items } = await readAll(carla.api.listDrafts, aboutAna, 7)
  expect(items.map(({ kind }) => kind)).toEqual(expect.arrayContaining([...questionTopics, 'saved_reply']))
  expect(new Set(items.map(({ id }) => id)).size).toBe(items.length)

  for (const [search, kind] of Object.entries({ cred: 'credit', HARASS: 'safety', exa: 'exam', visa: 'saved_reply' }))
    expect((await carla.api.listDrafts({ ...aboutAna, search })).items[0].kind).toBe(kind)
})
