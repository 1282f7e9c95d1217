import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Skill } from '@tandem/domain/profiles/traits'
import type { SheetFilter } from '@tandem/domain/sheets/contract'
import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import { literal, Op, type WhereOptions } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { findPage } from '../../lib/database/paging'
import { select } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { SheetRow, toSkillBits, toSkills } from '../../models/sheet'

export const sheetNotFound = () => new Refusal('not_found', 'This sheet is no longer available.')

export const practisesAnyOf = (skills: readonly Skill[]) => literal(`(skillBits & ${toSkillBits(skills)}) > 0`)

export async function toSheets(rows: SheetRow[]): Promise<ActivitySheet[]> {
  if (rows.length === 0) return []
  const authors = byId(
    await select<{ id: string; authorName: string; universityName: string }>(
      `SELECT users.id, displayName AS authorName, universities.name AS universityName
       FROM users JOIN universities ON universities.id = universityId WHERE users.id IN (:ids)`,
      { ids: rows.map(({ authorId }) => authorId) },
    ),
  )
  return rows.map((row) => {
    const { skillBits, submittedAt, universityId, foldedTitle, ...fields } = row.get({ plain: true })
    return {
      ...authors.get(row.authorId)!,
      ...fields,
      skills: toSkills(skillBits),
      submittedAt: toInstant(submittedAt),
    }
  })
}

export const toSheet = async (row: SheetRow) => (await toSheets([row]))[0]!

export function findSheetRows(where: WhereOptions, request: PageRequest, direction: 'ASC' | 'DESC' = 'DESC') {
  return findPage(
    SheetRow,
    {
      where,
      order: [
        ['submittedAt', direction],
        ['id', direction],
      ],
    },
    request,
  )
}

export async function findSheets(...search: Parameters<typeof findSheetRows>): Promise<Page<ActivitySheet>> {
  const page = await findSheetRows(...search)
  return { ...page, items: await toSheets(page.items) }
}

export function listSheets({ language, level, skill, ...request }: SheetFilter & PageRequest) {
  const approved = { status: 'approved', ...(language && { language }), ...(level && { level }) }
  return findSheets({ [Op.and]: [approved, ...(skill ? [practisesAnyOf([skill])] : [])] }, request)
}

export async function getSheet(reader: Actor, id: string): Promise<ActivitySheet> {
  const sheet = await SheetRow.findByPk(id)
  const isTheirs =
    reader.role === 'coordinator' ? sheet?.universityId === reader.universityId : sheet?.authorId === reader.id
  if (!sheet || (sheet.status !== 'approved' && !isTheirs)) throw sheetNotFound()
  return toSheet(sheet)
}
