import { column, defineTable } from '../lib/database/table'

export const UniversityRow = defineTable('universities', {
  id: column.id(),
  name: column.text(),
  foldedName: column.text(),
  country: column.text(),
  emailDomains: column.json<string[]>(),
  timeZone: column.text(),
  contactEmail: column.text(),
  isPartner: column.flag(),
})
export type UniversityRow = InstanceType<typeof UniversityRow>
