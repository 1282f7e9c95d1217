import type { CardContent } from '@tandem/domain/cards/card'
import { stateOfEvent } from '@tandem/domain/cards/suggestions'
import { Refusal } from '@tandem/domain/common/refusal'
import type { CardRequest, MessageExtras } from '@tandem/domain/conversations/message'
import type { Actor } from '../../lib/actor'
import { UserRow } from '../../models/user'
import { getEvent } from '../events/visible'
import { findPublishedSheet, toSheet } from '../sheets/browse'

type Reader = Pick<Actor, 'id' | 'universityId' | 'status'>

/** A card's sheet or event as it is now. A coordinator sees it as their university's learners do. */
export async function getCard(reader: Reader, { kind, id }: CardRequest): Promise<CardContent> {
  if (reader.status !== 'active') return { state: 'locked' }
  if (kind === 'sheet') {
    const row = await findPublishedSheet(reader.id, id)
    return row ? { state: 'available', sheet: await toSheet(row) } : { state: 'gone' }
  }
  try {
    const event = await getEvent(reader, id)
    return { state: stateOfEvent(event), event }
  } catch (error) {
    if (error instanceof Refusal) return { state: 'gone' }
    throw error
  }
}

/** What a support message stores of its card, if the learner can use it. */
export async function resolveCard(
  sender: Actor,
  learnerId: string,
  request: CardRequest,
): Promise<MessageExtras['attachment'] | Refusal> {
  if (sender.role !== 'coordinator') return new Refusal('forbidden', 'refusals.attachments.coordinatorsOnly')
  const learner = await UserRow.findByPk(learnerId, { rejectOnEmpty: true })
  const { state, event } = await getCard(learner, request)
  if (state !== 'available')
    return new Refusal(state === 'gone' ? 'not_found' : 'conflict', `refusals.attachments.${state}`, {
      field: 'attachment',
    })
  // A sheet's title is a learner's text. It is not copied, so that it goes when the sheet or the account does.
  return { ...request, title: event?.title ?? '' }
}
