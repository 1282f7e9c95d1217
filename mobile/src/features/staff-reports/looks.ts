import type { ReportAction, ReportStep } from '@tandem/domain/reports/steps'
import type { Tone } from '@tandem/theme/colors'
import type { IconName } from '@/components/Icon'

export const stepLooks: Record<ReportStep['action'], { icon: IconName; tone: Tone }> = {
  review: { icon: 'magnifying-glass', tone: 'info' },
  contact_reporter: { icon: 'paper-plane', tone: 'info' },
  contact_reported: { icon: 'paper-plane', tone: 'info' },
  note: { icon: 'note-sticky', tone: 'info' },
  end_tandem: { icon: 'link-slash', tone: 'danger' },
  suspend: { icon: 'ban', tone: 'danger' },
  escalate: { icon: 'arrow-up-right-from-square', tone: 'info' },
  resolve: { icon: 'check', tone: 'primary' },
  reopen: { icon: 'rotate-left', tone: 'info' },
  own_measure: { icon: 'building-columns', tone: 'neutral' },
}

/** The steps that ask for a text first. The others take one press. */
export type ActionWithText = Exclude<ReportAction, 'review' | 'reopen'>
export const needsText = (action: ReportAction): action is ActionWithText => action !== 'review' && action !== 'reopen'
