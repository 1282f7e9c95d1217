import { expect } from 'vitest'
import { resetCodeFor } from '../../src/services/accounts/reset-codes'
import { creation, entryFields, listFields, wordFields } from '../notebook/items'
import { connectedCall } from '../helpers/calls'
import { eventFields } from '../helpers/events'
import { publishSheet } from '../helpers/sheets'

export const NAME = 'Zebulon Quixote'
export const PRIVATE = 'privatemarker'

/** A learner who has used every feature, and has both filed a report and been reported. */
export async function busyLearner(server) {
  const [here, abroad] = [await server.university(), await server.university()]
  const leaver = await server.learner(here, { displayName: NAME, bio: PRIVATE })
  const partner = await server.learner(abroad, { nativeLanguages: ['fr'], targetLanguages: ['en'] })
  const coordinator = await server.coordinator(here)
  const tandem = await server.tandem(leaver, partner)
  const [own, partners, desk] = await Promise.all([leaver, partner, coordinator].map((person) => person.connect()))
  const tandemId = tandem.id

  await own.say(tandem, 'Where do you live?')
  await partners.say(tandem, `Please stop, ${NAME}`)
  await own.sayInSupport(`I am ${NAME}, ${leaver.email}, ${PRIVATE}`)
  await desk.sayInSupport(`Dear ${NAME}`, leaver)
  await coordinator.api.addSupportNote({ learnerId: leaver.id, body: `${NAME} is ${PRIVATE}` })
  await resetCodeFor(leaver.email)
  const { id: attemptId } = await leaver.api.startPlacement({ language: 'fr' })
  await leaver.api.answerPlacement({ language: 'fr', attemptId, number: 1, choice: 0 })
  const { call } = await connectedCall({ ana: leaver, ben: partner, tandem })
  const list = creation(listFields(PRIVATE))
  const changes = [
    list,
    creation(wordFields(list.item.id, PRIVATE)),
    creation({ ...entryFields(PRIVATE), callSessionId: call.id }),
  ]
  expect(await leaver.api.changeNotebook({ changes })).toEqual({ refused: [] })
  await publishSheet(leaver, coordinator, { title: `By ${NAME}`, body: PRIVATE })
  await leaver.api.registerForEvent({ eventId: (await coordinator.api.createEvent(eventFields())).id })
  await leaver.api.chooseNotifications({ subject: 'events', wanted: false })
  await leaver.api.fileReport({ tandemId, reason: 'no_show', description: 'Never came.' })
  const report = await partner.api.fileReport({ tandemId, reason: 'harassment', description: 'Rude', messageSeqs: [1] })
  await leaver.api.leaveTandem({ tandemId, note: PRIVATE })
  await leaver.api.blockPartner({ tandemId })
  return { leaver, partner, coordinator, tandem, report }
}
