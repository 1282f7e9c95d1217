import type { Access } from '@tandem/domain/api/access'
import type { IconName } from '@/components/Icon'

export const learnerTabs = [
  { name: 'home', href: '/', icon: 'house', access: 'anyLearner' },
  { name: 'chat', href: '/chat', icon: 'comments', access: 'activeLearner' },
  { name: 'learn', href: '/learn', icon: 'book-open', access: 'activeLearner' },
  { name: 'support', href: '/support', icon: 'life-ring', access: 'anyLearner' },
  { name: 'me', href: '/me', icon: 'user', access: 'anyLearner' },
] as const satisfies { name: string; href: string; icon: IconName; access: Access }[]

export const coordinatorSections = [
  { name: 'dashboard', href: '/coordinator', icon: 'chart-simple' },
  { name: 'learners', href: '/coordinator/learners', icon: 'user-group' },
  { name: 'matching', href: '/coordinator/matching', icon: 'shuffle' },
  { name: 'support', href: '/coordinator/support', icon: 'life-ring' },
  { name: 'reports', href: '/coordinator/reports', icon: 'flag' },
  { name: 'events', href: '/coordinator/events', icon: 'calendar-days' },
  { name: 'sheets', href: '/coordinator/sheets', icon: 'file-lines' },
  { name: 'notifications', href: '/coordinator/notifications', icon: 'bell' },
] as const satisfies { name: string; href: string; icon: IconName }[]

export type Destination = (typeof learnerTabs | typeof coordinatorSections)[number]

/** The destination that a path is in: the one whose URL is its longest prefix. */
export function destinationAt<One extends Destination>(destinations: readonly One[], path: string): One | undefined {
  return destinations
    .filter(({ href }) => path === href || path.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length)[0]
}
