import type { Operation } from '@tandem/domain/api/declare'
import { clientEvents, type ClientEventName, type ClientEvents } from '@tandem/domain/api/events'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Actor } from '../lib/actor'
import {
  asRefusal,
  authorise,
  DONE,
  parseInput,
  type AnyHandler,
  type EventHandlers,
  type SocketContext,
} from '../lib/dispatch'
import { rateLimit } from '../lib/rate-limit'
import { callEventHandlers } from './calls'
import { conversationEventHandlers } from './conversations'

const eventHandlers: EventHandlers<ClientEvents> = { ...callEventHandlers, ...conversationEventHandlers }

// An outbox of 500 messages drains without waiting. Read marks and the like count apart, so that a partner's flood cannot stop one's own sends.
const sends = rateLimit({ name: 'sends', uses: 600, seconds: 30, message: 'You are sending too fast.' })
const otherEvents = rateLimit({ name: 'events', uses: 600, seconds: 30, message: 'Too many events.' })

/** Gives the ack for one event from a client, and never throws. */
export async function answerEvent(name: string, payload: unknown, actor: Actor, socketId: string): Promise<unknown> {
  try {
    await (name.endsWith(':send') ? sends : otherEvents).spend(actor.id)
    if (!Object.hasOwn(clientEvents, name)) throw new Refusal('not_found', 'There is no such event.')
    const event: Operation = clientEvents[name as ClientEventName]
    authorise(event, actor)
    const handle = eventHandlers[name as ClientEventName] as AnyHandler<SocketContext>
    return (await handle({ input: parseInput(event, payload), actor, socketId })) ?? DONE
  } catch (error) {
    return asRefusal(error, Object.hasOwn(clientEvents, name) ? name : 'an unknown event').toBody()
  }
}
