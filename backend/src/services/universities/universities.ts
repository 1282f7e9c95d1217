import type { University, UniversityFields } from '@tandem/domain/accounts/account'
import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { fold } from '@tandem/domain/common/search'
import { literal, Op } from 'sequelize'
import { byId } from '../../lib/collections'
import { ifTaken } from '../../lib/database/errors'
import { findPage } from '../../lib/database/paging'
import { fitToIndex } from '../../lib/database/sql'
import { UniversityRow } from '../../models/university'

function toUniversity(row: UniversityRow): University {
  const { foldedName, ...university } = row.get({ plain: true })
  return university
}

const keyOfName = (name: string) => fitToIndex(fold(name))

const refuseSecondOfName = ifTaken(() => new Refusal('conflict', 'refusals.universities.nameTaken'))

export async function addUniversity(fields: UniversityFields): Promise<University> {
  return toUniversity(
    await UniversityRow.create({ ...fields, foldedName: keyOfName(fields.name) }).catch(refuseSecondOfName),
  )
}

/** Changes only the row. `editUniversity` also rechecks the proposals. */
export async function updateUniversity(id: string, changes: Partial<UniversityFields>): Promise<University> {
  const row = await UniversityRow.findByPk(id, { rejectOnEmpty: true })
  if (row.set(changes).changed('name')) row.set({ foldedName: keyOfName(row.name) })
  await row.save().catch(refuseSecondOfName)
  return toUniversity(row)
}

/** By id. */
export async function loadUniversities(ids: string[]): Promise<Map<string, University>> {
  return byId((await UniversityRow.findAll({ where: { id: [...new Set(ids)] } })).map(toUniversity))
}

export async function requireUniversity(id: string): Promise<University> {
  return toUniversity(await UniversityRow.findByPk(id, { rejectOnEmpty: true }))
}

/** For the command line. */
export async function requireUniversityByIdOrName(idOrName: string): Promise<University> {
  const row =
    (await UniversityRow.findOne({ where: { [Op.or]: [{ id: idOrName }, { name: idOrName }] } })) ??
    (await UniversityRow.findOne({ where: { foldedName: keyOfName(idOrName) } }))
  if (!row) throw new Refusal('not_found', { key: 'refusals.universities.notFound', facts: { name: idOrName } })
  return toUniversity(row)
}

export async function allUniversities(): Promise<University[]> {
  return (await UniversityRow.findAll({ order: ['foldedName'] })).map(toUniversity)
}

const hasCoordinator = (status: 'active' | 'deleted') =>
  `EXISTS (SELECT 1 FROM users WHERE universityId = universities.id AND role = 'coordinator' AND status = '${status}')`

/** A new university may gather applications for its first coordinator. One whose last was removed may not. */
const takingSignUps = {
  isPartner: true,
  [Op.and]: literal(`(${hasCoordinator('active')} OR NOT ${hasCoordinator('deleted')})`),
}

export const findTakingSignUps = (id: string) => UniversityRow.findOne({ where: { id, ...takingSignUps } })

export async function listPartnerUniversities(request: PageRequest): Promise<Page<University>> {
  const page = await findPage(UniversityRow, { where: takingSignUps, order: [['foldedName', 'ASC']] }, request)
  return { ...page, items: page.items.map(toUniversity) }
}
