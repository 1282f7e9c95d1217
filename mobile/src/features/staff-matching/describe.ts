import type { Fit, Member, SeatHolder } from '@tandem/domain/matching/schemas'
import type { Mode } from '@tandem/domain/profiles/traits'
import { i18n } from '@/i18n'
import { formatList, formatNumber, languageName, levelName, levelSourceName, modeName } from '@/i18n/format'

export const formatScore = (score: number) => formatNumber(score, 2)

export const namesOf = (learners: readonly Pick<Member, 'displayName'>[]) =>
  formatList(learners.map(({ displayName }) => displayName))

export const levelOf = ({ level, isLevelSet }: SeatHolder) => (isLevelSet ? levelName(level) : levelSourceName(null))

/** "French ⇄ English · Online" */
export function describePair({ learners, mode }: { learners: readonly Member[]; mode: Mode }): string {
  const [a = '', b = ''] = learners.map(({ language }) => languageName(language))
  return `${i18n.t('matching.exchange', { a, b })} · ${modeName(mode)}`
}

export const hasOpenReport = ({ warnings }: Fit) => warnings.includes('open_report')

export const mayStart = ({ warnings }: Fit) => !warnings.includes('other_university_decides')

export const reportedAmong = (learners: Member[], { reportedIds }: Fit) =>
  learners.filter(({ id }) => reportedIds.includes(id))
