import { mergeOrReplace, type Edit } from '@tandem/domain/common/edit'
import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { searchable } from '@tandem/domain/common/search'
import { SavedReplyFields, type SavedReply } from '@tandem/domain/support/thread'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { findPage, orderBy } from '../../lib/database/paging'
import { foldName, matchesSearch } from '../../lib/database/sql'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { SavedReplyRow } from '../../models/support'

function columnsOf({ title, body }: SavedReplyFields) {
  return { title, body, foldedTitle: foldName(title), foldedText: searchable(`${title} ${body}`) }
}

const announce = ({ universityId }: Actor) => announceChange([coordinatorsRoom(universityId)], 'savedReplies')

async function requireSavedReply({ universityId }: Actor, id: string) {
  const reply = await SavedReplyRow.findOne({ where: { id, universityId }, lock: true })
  if (!reply) throw new Refusal('not_found', 'refusals.support.replyNotFound')
  return reply
}

export function listSavedReplies(
  { universityId }: Actor,
  request: PageRequest & { search?: string },
): Promise<Page<SavedReply>> {
  const matching = request.search ? [matchesSearch('foldedText', request.search)] : []
  return findPage(
    SavedReplyRow,
    { where: { [Op.and]: [{ universityId }, ...matching] }, order: orderBy('ASC', 'foldedTitle', 'id') },
    request,
  )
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
  await reply.update(columnsOf(mergeOrReplace(SavedReplyFields, { title: reply.title, body: reply.body }, edit)))
  announce(coordinator)
  return reply
}

export async function deleteSavedReply(coordinator: Actor, id: string): Promise<void> {
  const reply = await requireSavedReply(coordinator, id)
  await reply.destroy()
  announce(coordinator)
}
