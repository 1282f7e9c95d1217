import type { SituationKind } from '@tandem/domain/support/advice'
import type { Tone } from '@tandem/theme/colors'
import type { IconName } from '@/components/Icon'

/** Amber where something is stuck, blue where advice would simply help. */
export const situationLooks: Record<SituationKind, { icon: IconName; tone: Tone }> = {
  awaiting_approval: { icon: 'user-clock', tone: 'warning' },
  tandem_ended: { icon: 'link-slash', tone: 'warning' },
  not_started: { icon: 'hourglass-start', tone: 'warning' },
  partner_silent: { icon: 'comment-slash', tone: 'warning' },
  learner_silent: { icon: 'comment-slash', tone: 'warning' },
  gone_quiet: { icon: 'moon', tone: 'warning' },
  one_sided: { icon: 'scale-unbalanced', tone: 'warning' },
  no_partner: { icon: 'magnifying-glass', tone: 'warning' },
  no_shared_time: { icon: 'clock', tone: 'info' },
  complete_beginner: { icon: 'seedling', tone: 'info' },
  level_gap: { icon: 'stairs', tone: 'info' },
  goal: { icon: 'bullseye', tone: 'info' },
}
