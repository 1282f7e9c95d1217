import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Skill } from '@tandem/domain/profiles/traits'
import type { SheetFilter } from '@tandem/domain/sheets/contract'
import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import { literal, Op, type WhereOptions } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { findPage, orderBy } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { SheetRow, toSkillBits, toSkills } from '../../models/sheet'
import { idsAcrossBlocks } from '../partners/views'
import { loadNames } from '../users/users'

export const sheetNotFound = () => new Refusal('not_found', 'refusals.sheets.gone')

export const practisesAnyOf = (skills: readonly Skill[]) => literal(`(skillBits & ${toSkillBits(skills)}) > 0`)

async function toSheets(rows: SheetRow[]): Promise<ActivitySheet[]> {
  const authors = await loadNames(rows.map(({ authorId }) => authorId))
  return rows.map((row) => {
    const { skillBits, submittedAt, universityId, foldedTitle, ...fields } = row.get({ plain: true })
    const { displayName: authorName, universityName } = authors.get(row.authorId)!
    return {
      ...fields,
      authorName,
      universityName,
      skills: toSkills(skillBits),
      submittedAt: toInstant(submittedAt),
    }
  })
}

export const toSheet = async (row: SheetRow) => (await toSheets([row]))[0]!

export async function findSheets(
  where: WhereOptions,
  request: PageRequest,
  direction: 'ASC' | 'DESC' = 'DESC',
): Promise<Page<ActivitySheet>> {
  const page = await findPage(SheetRow, { where, order: orderBy(direction, 'submittedAt', 'id') }, request)
  return { ...page, items: await toSheets(page.items) }
}

/** A condition: the sheet is approved, and no block lies between its author and this reader. */
export const publishedFor = async (readerId: string) => ({
  status: 'approved',
  authorId: { [Op.notIn]: await idsAcrossBlocks(readerId) },
})

export const findPublishedSheet = async (readerId: string, id: string) =>
  SheetRow.findOne({ where: { id, ...(await publishedFor(readerId)) } })

export async function listSheets(reader: Actor, { language, level, skill, ...request }: SheetFilter & PageRequest) {
  const approved = { ...(await publishedFor(reader.id)), ...(language && { language }), ...(level && { level }) }
  return findSheets({ [Op.and]: [approved, ...(skill ? [practisesAnyOf([skill])] : [])] }, request)
}

export async function getSheet(reader: Actor, id: string): Promise<ActivitySheet> {
  const theirs = reader.role === 'coordinator' ? { universityId: reader.universityId } : { authorId: reader.id }
  const sheet = await SheetRow.findOne({ where: { id, [Op.or]: [theirs, await publishedFor(reader.id)] } })
  if (!sheet) throw sheetNotFound()
  return toSheet(sheet)
}
