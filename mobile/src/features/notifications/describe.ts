import type { Notification } from '@tandem/domain/notifications/notification'
import type { Tone } from '@tandem/theme/colors'
import type { IconName } from '@/components/Icon'
import { i18n } from '@/i18n'

interface Description {
  text: string
  icon: IconName
  tone: Tone
  href: string
}

/** Payloads hold no names, so `partnerIn` looks them up. */
export function describeNotification(
  { kind, payload }: Notification,
  partnerIn: (tandemId: string) => string,
): Description {
  const { t } = i18n
  switch (kind) {
    case 'new_message':
    case 'missed_call':
    case 'tandem_started':
    case 'tandem_ended':
      return {
        ...tandemLooks[kind],
        text: t(`notifications.${kind}`, { name: partnerIn(payload.tandemId) }),
        href: `/chat/${payload.tandemId}`,
      }
    case 'meeting_reminder':
    case 'meeting_question':
      return {
        text: t(`meetings.notice.${kind}`, { name: partnerIn(payload.tandemId), at: payload.startsAt }),
        icon: 'calendar-check',
        tone: 'primary',
        href: `/chat/${payload.tandemId}?show=meetings`,
      }
    case 'support_reply':
      return { text: t('notifications.support_reply'), icon: 'life-ring', tone: 'info', href: '/support' }
    case 'support_urgent':
      return {
        text: t('urgent.notice'),
        icon: 'triangle-exclamation',
        tone: 'danger',
        href: `/coordinator/support?learner=${payload.learnerId}`,
      }
    case 'application_decided':
      return {
        ...verdictLook(payload.status === 'active'),
        text: t(`notifications.${kind}.${payload.reinstated ? 'reinstated' : payload.status}`),
        href: '/',
      }
    case 'event_cancelled':
    case 'event_changed':
      return {
        text: t(`notifications.${kind}`, { title: payload.title }),
        icon: 'calendar-days',
        tone: 'warning',
        href: `/events/${payload.eventId}`,
      }
    case 'sheet_decided':
      return {
        ...verdictLook(payload.approved),
        text: t(`notifications.sheet_${payload.approved ? 'approved' : 'rejected'}`, { title: payload.title }),
        href: `/sheets/${payload.sheetId}`,
      }
    case 'partner_request':
      return { text: t('ownPartner.notification'), icon: 'user-group', tone: 'primary', href: '/' }
    case 'report_closed':
      return { text: t('notifications.report_closed'), icon: 'flag', tone: 'neutral', href: '/reports' }
    case 'report_step':
      return {
        text: t(`notifications.${kind}.${payload.action}`),
        icon: 'flag',
        tone: 'info',
        href: `/coordinator/reports?report=${payload.reportId}`,
      }
    case 'report_filed':
    case 'report_escalated':
      return {
        text: t(`notifications.${kind}`),
        icon: 'flag',
        tone: 'danger',
        href: `/coordinator/reports?report=${payload.reportId}`,
      }
  }
}

const tandemLooks = {
  new_message: { icon: 'comment', tone: 'info' },
  missed_call: { icon: 'phone-slash', tone: 'danger' },
  tandem_started: { icon: 'handshake', tone: 'primary' },
  tandem_ended: { icon: 'flag-checkered', tone: 'neutral' },
} as const

const verdictLook = (approved: boolean) =>
  approved
    ? ({ icon: 'circle-check', tone: 'primary' } as const)
    : ({ icon: 'circle-exclamation', tone: 'warning' } as const)
