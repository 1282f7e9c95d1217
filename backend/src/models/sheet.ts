import { skills, type Level, type Skill } from '@tandem/domain/profiles/traits'
import type { SheetStatus } from '@tandem/domain/sheets/sheet'
import { column, defineTable } from '../lib/database/table'

export const SheetRow = defineTable('sheets', {
  id: column.id(),
  authorId: column.text(),
  /** The author's, whose coordinators moderate it. */
  universityId: column.text(),
  status: column.text<SheetStatus>(),
  language: column.text(),
  level: column.text<Level>(),
  skillBits: column.number(),
  submittedAt: column.instant(),
  /** Random and not counted, so that a sheet deleted and written again under its id repeats none. */
  revision: column.text(),
  title: column.text(),
  foldedTitle: column.text(),
  reason: column.text().nullable(),
  body: column.text(),
})
export type SheetRow = InstanceType<typeof SheetRow>

const bitOfSkill: Record<Skill, number> = { speaking: 1, writing: 2, listening: 4, reading: 8 }

export const toSkillBits = (chosen: readonly Skill[]) => chosen.reduce((bits, skill) => bits | bitOfSkill[skill], 0)
export const toSkills = (bits: number) => skills.filter((skill) => bits & bitOfSkill[skill])
