import { randomUUID } from 'node:crypto'
import { mergeOrReplace } from '@tandem/domain/common/edit'
import type { PageRequest } from '@tandem/domain/common/paging'
import { parseOrRefuse, Refusal } from '@tandem/domain/common/refusal'
import { SheetFields, sheetLimits, type ActivitySheet, type SheetEdit } from '@tandem/domain/sheets/sheet'
import type { Actor } from '../../lib/actor'
import { foldName } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { SheetRow, toSkillBits, toSkills } from '../../models/sheet'
import { lockActiveLearner } from '../users/users'
import { findSheets, sheetNotFound, toSheet } from './browse'

type Author = Pick<Actor, 'id' | 'universityId'>

export function announceSheets({ id, universityId }: Author): void {
  announceChange([userRoom(id), coordinatorsRoom(universityId)], 'sheets')
}

export const listMySheets = (author: Actor, request: PageRequest) => findSheets({ authorId: author.id }, request)

async function requireBelowLimit(authorId: string): Promise<void> {
  if ((await SheetRow.count({ where: { authorId } })) >= sheetLimits.perAuthor)
    throw new Refusal('conflict', { key: 'refusals.sheets.tooMany', facts: { max: sheetLimits.perAuthor } })
}

const toFields = ({ title, language, level, skillBits, body }: SheetRow): SheetFields => ({
  title,
  language,
  level,
  skills: toSkills(skillBits),
  body,
})

function toColumns({ skills, ...fields }: SheetFields) {
  return { ...fields, skillBits: toSkillBits(skills), foldedTitle: foldName(fields.title) }
}

/** Any change sends the sheet back to moderation. So does saving a rejected one as it is. */
export function saveSheet(author: Actor, id: string, { basedOn, ...edit }: SheetEdit): Promise<ActivitySheet> {
  return transaction(async () => {
    // The lock keeps a sheet from outliving an account that is being deleted.
    await lockActiveLearner(author.id, 'refusals.sheets.activeOnly')
    const submission = { status: 'pending', reason: null, revision: randomUUID(), submittedAt: Date.now() } as const
    let sheet = await SheetRow.findByPk(id, { lock: true })
    if (sheet) {
      if (sheet.authorId !== author.id) throw sheetNotFound()
      const isChanged = sheet.set(toColumns(mergeOrReplace(SheetFields, toFields(sheet), edit))).changed()
      if (isChanged && basedOn && basedOn !== sheet.revision)
        throw new Refusal('conflict', 'refusals.sheets.changedElsewhere', { field: 'basedOn' })
      if (isChanged || sheet.status === 'rejected') await sheet.set(submission).save()
    } else {
      if (edit.seen && !SheetFields.safeParse(edit).success) throw sheetNotFound()
      await requireBelowLimit(author.id)
      sheet = await SheetRow.create({
        id,
        authorId: author.id,
        universityId: author.universityId,
        ...toColumns(parseOrRefuse(SheetFields, edit)),
        ...submission,
      })
    }
    announceSheets(author)
    return toSheet(sheet)
  })
}

export async function deleteSheet(author: Actor, id: string): Promise<void> {
  if ((await SheetRow.destroy({ where: { id, authorId: author.id } })) === 0) throw sheetNotFound()
  announceSheets(author)
}

/** Approved sheets go too: their text may name their author, and nobody would be left to correct them. */
export async function deleteSheetsOf(author: Author): Promise<void> {
  if ((await SheetRow.destroy({ where: { authorId: author.id } })) > 0) announceSheets(author)
}
