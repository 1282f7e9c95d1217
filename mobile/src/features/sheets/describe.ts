import type { SheetSummary } from '@tandem/domain/sheets/sheet'
import { languageName, skillName } from '@/i18n/format'

/** "French · B1 · Speaking, Listening" */
export function describeSheet({
  language,
  level,
  skills,
}: Pick<SheetSummary, 'language' | 'level' | 'skills'>): string {
  return [languageName(language), level, skills.map(skillName).join(', ')].join(' · ')
}
