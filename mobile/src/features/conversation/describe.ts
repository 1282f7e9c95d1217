import type { Quote } from '@tandem/domain/conversations/message'
import { i18n } from '@/i18n'

type Summarised = Pick<Quote, 'body' | 'media' | 'attachment' | 'meeting'>

/** A message where only text can stand, as in a list or a quote: "Photo: the menu". */
export function summaryOf({ body, media, attachment, meeting }: Summarised): string {
  if (meeting) {
    const label = i18n.t('meetings.summary', { step: i18n.t(`meetings.step.${meeting.action}`), at: meeting.startsAt })
    return captioned(label, body)
  }
  if (media) return captioned(i18n.t(`media.kind.${media.kind}`), body)
  return attachment && !body ? i18n.t(`cards.kind.${attachment.kind}`) : body
}

const captioned = (label: string, caption: string) => (caption ? i18n.t('media.captioned', { label, caption }) : label)
