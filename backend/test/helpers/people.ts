import { randomUUID } from 'node:crypto'
import { createApi } from '@tandem/client/api'
import { connectRealtime } from '@tandem/client/realtime'
import { serverEvents } from '@tandem/domain/api/events'
import { hashPassword } from '../../src/lib/secrets'
import { UserRow } from '../../src/models/user'
import { addCoordinator } from '../../src/services/accounts/coordinators'
import { authenticate, startSession } from '../../src/services/accounts/sessions'
import { chooseLevel, updateSeatsAndProposals } from '../../src/services/profiles/seats'
import { startTandems } from '../../src/services/tandems/start'
import { addUniversity } from '../../src/services/universities/universities'
import { registerLearner } from '../../src/services/use-cases/sign-up'

export const PASSWORD = 'a long test password'
let passwordHash
const sharedPasswordHash = () => (passwordHash ??= hashPassword(PASSWORD))

export const freeAt = (...slots) => Array.from({ length: 21 }, (_, slot) => (slots.includes(slot) ? 1 : 0))

/** An English speaker who learns French, free on four evenings. */
export const profileFields = (fields = {}) => ({
  displayName: 'Test Learner',
  nativeLanguages: ['en'],
  targetLanguages: ['fr'],
  goals: ['speaking'],
  interests: ['music', 'travel'],
  availability: freeAt(2, 5, 8, 11),
  mode: 'both',
  bio: '',
  ...fields,
})

/** Makes universities, accounts and tandems through the services, each with a client of the server at `urlOf()`. */
export function createPeople(urlOf: () => string) {
  const sockets = []
  let made = 0

  const apiFor = (token = null) => createApi({ serverUrl: urlOf(), getToken: () => token })

  /** A connected socket that keeps every event it receives. */
  async function connect(token, options = {}) {
    const realtime = connectRealtime({ serverUrl: urlOf(), token, reconnectDelayMs: 50, ...options })
    sockets.push(realtime)
    const frames = []
    for (const name of Object.keys(serverEvents)) realtime.on(name, (payload) => frames.push({ name, payload }))
    await new Promise((connected) => realtime.onConnectionChange(connected))
    return Object.assign(realtime, {
      frames,
      received: (name) => frames.filter((frame) => frame.name === name).map(({ payload }) => payload),
      say: (tandem, body, clientId = randomUUID()) =>
        realtime.send('message:send', { tandemId: tandem.id, clientId, body }),
      sayInSupport: (body, learner?) =>
        realtime.send('support:send', { learnerId: learner?.id, clientId: randomUUID(), body }),
    })
  }

  async function person(userId) {
    const { token, account } = await startSession(userId)
    const actor = await authenticate(token)
    return { ...account, token, actor, api: apiFor(token), connect: (options = {}) => connect(token, options) }
  }

  function university(fields = {}) {
    const domain = fields.emailDomains?.[0] ?? `uni${++made}.example`
    const defaults = { name: `University of ${domain}`, country: 'France', timeZone: 'Europe/Paris', isPartner: true }
    return addUniversity({ ...defaults, emailDomains: [domain], contactEmail: `tandem@${domain}`, ...fields })
  }

  const addressAt = ({ emailDomains }) => `person${++made}@${emailDomains[0]}`

  async function coordinator(at, fields = {}) {
    const account = { universityId: at.id, email: addressAt(at), displayName: 'Test Coordinator', ...fields }
    return person(await addCoordinator(account, await sharedPasswordHash()))
  }

  async function learner(at, { status = 'active', level = 'B1', ...fields } = {}) {
    const application = { universityId: at.id, email: addressAt(at), ...profileFields(fields) }
    const { account } = await registerLearner(application, await sharedPasswordHash())
    await UserRow.update({ status }, { where: { id: account.id } })
    if (level) for (const language of application.targetLanguages) await chooseLevel(account.id, language, level)
    await updateSeatsAndProposals([{ id: account.id, universityId: at.id }])
    return person(account.id)
  }

  /** Pairs two learners in their first target languages, without asking the matching rules. */
  async function tandem(a, b, fields = {}) {
    const [started] = await startTandems([
      {
        learnerAId: a.id,
        learnerBId: b.id,
        universityAId: a.university.id,
        universityBId: b.university.id,
        languageA: a.profile.targets[0].language,
        languageB: b.profile.targets[0].language,
        mode: a.university.id === b.university.id ? 'both' : 'online',
        score: 1,
        ...fields,
      },
    ])
    return started
  }

  /** Ana learns French and Ben English, at two universities, in an active tandem. */
  async function pair() {
    const [uniA, uniB] = [await university(), await university()]
    const ana = await learner(uniA, { displayName: 'Ana' })
    const ben = await learner(uniB, { displayName: 'Ben', nativeLanguages: ['fr'], targetLanguages: ['en'] })
    const coordinatorA = await coordinator(uniA, { displayName: 'Carla' })
    const coordinatorB = await coordinator(uniB, { displayName: 'Dmitri' })
    return { uniA, uniB, ana, ben, coordinatorA, coordinatorB, tandem: await tandem(ana, ben) }
  }

  const closeSockets = () => sockets.splice(0).forEach((socket) => socket.close())

  return { apiFor, connect, person, university, coordinator, learner, tandem, pair, closeSockets }
}
