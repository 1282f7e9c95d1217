import { mergeOrReplace, type Edit } from '@tandem/domain/common/edit'
import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { searchable } from '@tandem/domain/common/search'
import type { QuestionTopic } from '@tandem/domain/support/question-topics'
import type { ReplyHeading } from '@tandem/domain/support/rank-saved-replies'
import { rankQuestion } from '@tandem/domain/support/ranking/rank-question'
import { SavedReplyFields, type SavedReply } from '@tandem/domain/support/thread'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { findPage, orderBy } from '../../lib/database/paging'
import { foldName, matchesSearch } from '../../lib/database/sql'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { SavedReplyRow } from '../../models/support'

function columnsOf({ title, body, locale }: SavedReplyFields) {
  return {
    title,
    body,
    ...(locale && { locale }),
    foldedTitle: foldName(title),
    foldedText: searchable(`${title} ${body}`),
  }
}

const announce = ({ universityId }: Actor) => announceChange([coordinatorsRoom(universityId)], 'savedReplies')

async function requireSavedReply({ universityId }: Actor, id: string) {
  const reply = await SavedReplyRow.findOne({ where: { id, universityId }, lock: true })
  if (!reply) throw new Refusal('not_found', 'refusals.support.replyNotFound')
  return reply
}

const matching = ({ universityId }: Actor, search: string | undefined) => ({
  [Op.and]: [{ universityId }, ...(search ? [matchesSearch('foldedText', search)] : [])],
})

export function listSavedReplies(
  coordinator: Actor,
  request: PageRequest & { search?: string },
): Promise<Page<SavedReply>> {
  return findPage(
    SavedReplyRow,
    { where: matching(coordinator, request.search), order: orderBy('ASC', 'foldedTitle', 'id') },
    request,
  )
}

const TITLES_REMEMBERED = 20_000
const topicsByTitle = new Map<string, QuestionTopic | undefined>()

async function topicOf(title: string): Promise<QuestionTopic | undefined> {
  if (!topicsByTitle.has(title)) {
    const { topics, isRecognised } = await rankQuestion([title])
    if (topicsByTitle.size >= TITLES_REMEMBERED) topicsByTitle.clear()
    topicsByTitle.set(title, isRecognised ? topics[0] : undefined)
  }
  return topicsByTitle.get(title)
}

/** By title, and without their text, which only the few that are shown need. */
export async function loadReplyHeadings(coordinator: Actor, search?: string): Promise<ReplyHeading[]> {
  const replies = await SavedReplyRow.findAll({
    where: matching(coordinator, search),
    attributes: ['id', 'title', 'locale'],
    order: ['foldedTitle', 'id'],
    raw: true,
  })
  const headings: ReplyHeading[] = []
  for (const { id, title, locale } of replies) headings.push({ id, title, locale, topic: await topicOf(title) })
  return headings
}

export async function addSavedReply(coordinator: Actor, fields: SavedReplyFields): Promise<SavedReply> {
  const reply = await SavedReplyRow.create({ ...columnsOf(fields), universityId: coordinator.universityId })
  announce(coordinator)
  return reply
}

export async function editSavedReply(
  coordinator: Actor,
  id: string,
  edit: Edit<SavedReplyFields>,
): Promise<SavedReply> {
  const reply = await requireSavedReply(coordinator, id)
  const { title, body, locale } = reply
  await reply.update(columnsOf(mergeOrReplace(SavedReplyFields, { title, body, locale }, edit)))
  announce(coordinator)
  return reply
}

export async function deleteSavedReply(coordinator: Actor, id: string): Promise<void> {
  const reply = await requireSavedReply(coordinator, id)
  await reply.destroy()
  announce(coordinator)
}
