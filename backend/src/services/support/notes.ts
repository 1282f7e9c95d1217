import { randomUUID } from 'node:crypto'
import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { searchable } from '@tandem/domain/common/search'
import type { Note, Person } from '@tandem/domain/support/thread'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { findPage, orderBy } from '../../lib/database/paging'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { toInstant } from '../../lib/time'
import { NoteRow } from '../../models/support'
import { UserRow } from '../../models/user'
import { requireSide } from '../conversations/participants'
import { updateThreadStatus } from './thread-status'

function toNote({ id, body, afterSeq, createdAt }: NoteRow, author: Person): Note {
  return { id, author, body, afterSeq, createdAt: toInstant(createdAt) }
}

export async function listNotes(coordinator: Actor, learnerId: string, request: PageRequest): Promise<Page<Note>> {
  await requireSide(coordinator, learnerId)
  const page = await findPage(NoteRow, { where: { learnerId }, order: orderBy('DESC', 'createdAt', 'id') }, request)
  const authors = byId(await UserRow.findAll({ where: { id: page.items.map(({ authorId }) => authorId) } }))
  return { ...page, items: page.items.map((note) => toNote(note, authors.get(note.authorId)!)) }
}

interface NewNote {
  learnerId: string
  body: string
  clientId?: string
}

export function addNote(coordinator: Actor, { learnerId, body, clientId = randomUUID() }: NewNote): Promise<Note> {
  return transaction(async () => {
    const { conversation } = await requireSide(coordinator, learnerId, { lock: true })
    const where = { learnerId, authorId: coordinator.id, clientId }
    const note =
      (await NoteRow.findOne({ where })) ??
      (await NoteRow.create({ ...where, body, folded: searchable(body), afterSeq: conversation.lastSeq }))
    // A note answers nobody, but a thread that holds one should be in the inbox.
    await updateThreadStatus(conversation, (thread) => thread)
    return toNote(note, coordinator)
  })
}

export async function deleteNote(coordinator: Actor, learnerId: string, noteId: string): Promise<void> {
  const deleted = await NoteRow.destroy({ where: { id: noteId, learnerId, authorId: coordinator.id } })
  if (deleted === 0) throw new Refusal('not_found', 'refusals.support.noteNotFound')
  announceChange([coordinatorsRoom(coordinator.universityId)], 'support')
}
