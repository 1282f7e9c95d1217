import { randomUUID } from 'node:crypto'
import { createApi } from '@tandem/client/api'
import { io } from 'socket.io-client'
import { expect, test } from 'vitest'
import { PASSWORD, profileFields } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()

const apiIn = (locale, token = null) =>
  createApi({ serverUrl: server.url(), getToken: () => token, getLocale: () => locale })
const messageOf = async (call) => (await refusalOf(call)).message

const signIn = {
  en: 'Please sign in again.',
  fr: 'Veuillez vous reconnecter.',
  de: 'Bitte logge dich noch einmal ein.',
  es: 'Vuelve a iniciar sesión.',
}

test.each([
  [undefined, 'en'],
  ['fr-CA', 'fr'],
  ['DE-at, en;q=0.9', 'de'],
  ['en;q=0.3, ja, es;q=0.8', 'es'],
  ['fr;q=0, ja', 'en'],
  ['*', 'en'],
  [';;q=,', 'en'],
])('with Accept-Language %s, a refusal is in %s and keeps its code', async (header, locale) => {
  expect(await refusalOf(apiIn(header).getMe())).toEqual({ code: 'unauthenticated', message: signIn[locale] })
})

test.each([
  [{}, 'en'],
  [{ extraHeaders: { 'Accept-Language': 'de;q=0.5, es' } }, 'es'],
  [{ extraHeaders: { 'Accept-Language': 'de' }, auth: { locale: 'fr-CA' } }, 'fr'],
  [{ auth: { locale: { not: 'text' } } }, 'en'],
])('a handshake with %j is refused in %s', async (options, locale) => {
  const socket = io(server.url(), { transports: ['websocket'], forceNew: true, ...options })
  const error = await new Promise((refused) => socket.on('connect_error', refused))
  socket.close()
  expect(error).toMatchObject({ message: signIn[locale], data: { error: { message: signIn[locale] } } })
})

test('an open socket follows a change of language, and keeps it when it reconnects', async () => {
  const { ana, ben, tandem } = await server.pair()
  let locale = 'de'
  const [socket, partner] = [await ana.connect({ getLocale: () => locale }), await ben.connect()]
  expect(await messageOf(socket.say(tandem, ' '))).toBe('Eine Nachricht darf nicht leer sein.')
  locale = 'es'
  expect(await messageOf(socket.say(tandem, ' '))).toBe('Un mensaje no puede estar vacío.')
  expect(await messageOf(partner.say(tandem, ' '))).toBe('A message cannot be empty.')

  socket.reconnectNow({ evenIfConnected: true })
  await expect.poll(() => socket.connected).toBe(true)
  expect(await messageOf(socket.say(tandem, ' '))).toBe('Un mensaje no puede estar vacío.')
})

test("a sign-up's faults are whole sentences, whose lists and names of languages follow the language", async () => {
  const university = await server.university({ name: 'R&D {{x}}', emailDomains: ['a.example', 'b.example'] })
  await server.coordinator(university)
  const application = profileFields({ universityId: university.id, email: 'eva@a.example', password: PASSWORD })
  const signUp = (locale, fields) => refusalOf(apiIn(locale).signUp({ ...application, ...fields }))

  expect(await signUp('es', { email: 'eva@c.example' })).toEqual({
    code: 'invalid',
    field: 'email',
    message: 'Usa tu dirección universitaria (R&D {{x}}), que termina en @a.example o @b.example.',
  })
  expect((await signUp('fr', { targetLanguages: ['en'] })).message).toMatch(/^L’anglais ne peut pas être à la fois/)
  expect((await signUp('de', { password: 'kurz' })).message).toBe('Verwende mindestens 10 Zeichen.')
})

test('a check with no message of its own is translated too, and names its field', async () => {
  const { token } = await server.learner(await server.university())
  const tooMany = (locale) => messageOf(apiIn(locale, token).listNotifications({ limit: 201 }))
  expect(await tooMany('en')).toBe('limit: Too big: expected number to be <=200')
  expect(await tooMany('de')).toBe('limit: Zu groß: Die Zahl muss <=200 sein')
})

test('a rate limit says how long to wait', async () => {
  const { email } = await server.learner(await server.university())
  const guess = () => refusalOf(apiIn('de').signIn({ email, password: 'a wrong password' }))
  let refusal = await guess()
  for (let guesses = 1; refusal.code === 'invalid' && guesses < 30; guesses++) refusal = await guess()
  expect(refusal.message).toMatch(/^Zu viele Versuche. Versuch es in (1 Minute|\d+ Sekunden) noch einmal.$/)
})

test('a refused change to the notebook is explained in the language of the request', async () => {
  const { token } = await server.learner(await server.university())
  const edit = { id: randomUUID(), action: 'edit', kind: 'list', itemId: randomUUID(), fields: { name: 'Verbs' } }
  const changes = [{ ...edit, id: randomUUID(), fields: { name: '' } }, edit]
  expect((await apiIn('de', token).changeNotebook({ changes })).refused.map(({ message }) => message)).toEqual([
    'Der Name darf nicht leer sein.',
    'Was du bearbeitet hast, wurde auf einem anderen Gerät gelöscht oder nie gespeichert.',
  ])
})

test('a coordinator reads in their language why two learners cannot be paired', async () => {
  const university = await server.university()
  const [one, other] = [await server.learner(university), await server.learner(university)]
  const { token } = await server.coordinator(university)
  const { refusal } = await apiIn('es', token).previewPair({ learnerId: one.id, language: 'fr', partnerId: other.id })
  expect(refusal).toMatch(/^Sus idiomas no encajan/)
})

test("a deleted account is named in the reader's language, and the same words in a message are not", async () => {
  const { ana, ben, tandem } = await server.pair()
  await (await ben.connect()).say(tandem, 'Deleted user')
  await ben.api.deleteAccount({ password: PASSWORD })
  const api = apiIn('fr', ana.token)
  expect((await api.getMyTandem({ tandemId: tandem.id })).partner.displayName).toBe('Compte supprimé')
  expect((await api.listMessages({ conversationId: tandem.id })).messages).toMatchObject([{ body: 'Deleted user' }])
})
