import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@tandem/domain/common/values'
import { SeatRow } from '../../src/models/profile'
import { appendMessages } from '../../src/services/conversations/append'
import { supportThreadRules } from '../../src/services/support/messages'
import { tandemChatRules } from '../../src/services/tandems/chat'

export const daysAgo = (days) => Date.now() - days * DAY_MS
export const dateIn = (days) => new Date(daysAgo(-days)).toISOString().slice(0, 10)
export const namesIn = ({ items }) => items.map(({ learner }) => learner.displayName)

async function append(rules, conversationId, from, body, sentAt) {
  const outgoing = { rules, conversationId, sender: from.actor, clientId: randomUUID(), body }
  const [stored] = await appendMessages([outgoing], sentAt)
  if (stored instanceof Error) throw stored
  return stored
}

/** Messages at a chosen time. */
export const writeIn = (learner, from, body, sentAt?) => append(supportThreadRules, learner.id, from, body, sentAt)
export const chatIn = (tandem, from, body, sentAt?) => append(tandemChatRules, tandem.id, from, body, sentAt)

export const waitSince = (learner, waitingSince, language = learner.profile.targets[0].language) =>
  SeatRow.update({ waitingSince }, { where: { userId: learner.id, language } })

/** Every item of a list, read `limit` at a time. */
export async function readAll(list, input, limit) {
  const items = []
  let cursor
  do {
    const page = await list({ ...input, limit, cursor })
    items.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return { items }
}

/** A university on UTC, with the coordinators Carla and Dan and the learner Ana. */
export async function setUpSupport(server) {
  const uni = await server.university({ timeZone: 'UTC' })
  const learner = (displayName, fields = {}) => server.learner(uni, { displayName, ...fields })
  const ana = await learner('Ana')
  return {
    uni,
    ana,
    learner,
    frenchSpeaker: (name) => learner(name, { nativeLanguages: ['fr'], targetLanguages: ['en'] }),
    carla: await server.coordinator(uni, { displayName: 'Carla' }),
    dan: await server.coordinator(uni, { displayName: 'Dan' }),
    aboutAna: { learnerId: ana.id },
  }
}
