import { previewOf } from '../support/snippet'
import type { Message, Quote } from './message'

/** What a reply keeps of its original. */
export function quoteOf({ seq, senderId, body, media, attachment, meeting }: Message): Quote {
  return {
    seq,
    senderId,
    body: previewOf(body),
    media: media && { kind: media.kind },
    attachment: attachment && { kind: attachment.kind },
    meeting: meeting && { action: meeting.action, startsAt: meeting.startsAt },
  }
}
