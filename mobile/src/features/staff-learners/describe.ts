import { earlierConductFlagOf, type Learner } from '@tandem/domain/learners/contract'
import { appliesTo } from '@tandem/domain/learners/decisions'
import type { Target } from '@tandem/domain/profiles/profile'
import type { Tone } from '@tandem/theme/colors'
import { i18n } from '@/i18n'
import { formatList, languageName, statusName, msSince } from '@/i18n/format'

export const statusTones = {
  pending: 'warning',
  active: 'primary',
  rejected: 'neutral',
  suspended: 'danger',
  deleted: 'neutral',
} as const

interface LearnerTag {
  label: string
  tone: Tone
}

/** "English → French B1, Japanese A2" */
export function describeExchange({ profile }: Learner): string {
  return i18n.t('learners.exchange', {
    speaks: profile.nativeLanguages.map(languageName).join(', '),
    learns: profile.targets
      .map(({ language, level, levelSource }) => languageName(language) + (levelSource ? ` ${level}` : ''))
      .join(', '),
  })
}

/** For a sentence that names one learner, and counts several. */
export const nameOrCount = (learners: readonly Learner[]) => ({
  count: learners.length,
  name: learners[0]?.displayName ?? '',
})

const NAMES_SHOWN = 5

/** "Ana, Ben, Cleo, Dev, Eve and 7 more" */
export function listNames(learners: readonly Learner[]): string {
  const names = learners.slice(0, NAMES_SHOWN).map(({ displayName }) => displayName)
  const count = learners.length - names.length
  return formatList(count > 0 ? [...names, i18n.t('learners.more', { count })] : names)
}

/** Waiting, matched or paused. If the learner waits in any of these languages, it shows the longest wait. */
export function matchingTagOf(targets: readonly Target[]): LearnerTag {
  const [since] = targets.flatMap(({ waitingSince }) => waitingSince ?? []).sort()
  if (since) return { label: i18n.t('learners.tag.waiting', { time: msSince(since) }), tone: 'info' }
  return targets.some(({ tandemId }) => tandemId)
    ? { label: i18n.t('learners.tag.matched'), tone: 'primary' }
    : { label: i18n.t('learners.tag.paused'), tone: 'neutral' }
}

/** Still to be approved, with an e-mail address that was suspended, reported or blocked under another account. */
export const isFlagged = (learner: Learner) => !!earlierConductFlagOf(learner) && appliesTo('approve', learner.status)

export function learnerTagOf(learner: Learner): LearnerTag {
  const { status, createdAt, profile } = learner
  const trouble = earlierConductFlagOf(learner)
  if (status === 'pending' && trouble) return { label: i18n.t(`staffReports.flags.tag.${trouble}`), tone: 'danger' }
  if (status === 'pending' && learner.emailUnconfirmed) return { label: i18n.t('account.staff.tag'), tone: 'neutral' }
  if (status === 'active') return matchingTagOf(profile.targets)
  const label = status === 'pending' ? i18n.t('learners.tag.pending', { time: msSince(createdAt) }) : statusName(status)
  return { label, tone: statusTones[status] }
}
