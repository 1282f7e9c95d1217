import type { Operation } from '@tandem/domain/api/declare'
import { clientEvents, type ClientEventName, type ClientEvents } from '@tandem/domain/api/events'
import { Refusal } from '@tandem/domain/common/refusal'
import { chooseLocale, type Locale } from '@tandem/i18n/locales'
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
import { refusalBody } from '../lib/wording'
import { callEventHandlers } from './calls'
import { conversationEventHandlers } from './conversations'

export interface SocketData {
  actor: Actor
  locale: Locale
}

const eventHandlers: EventHandlers<ClientEvents> = {
  ...callEventHandlers,
  ...conversationEventHandlers,
  'locale:set': async ({ input, connection }) => void (connection.locale = chooseLocale([input.locale])),
}

// An outbox of 500 messages drains without waiting. Read marks and the like count apart, so that a partner's flood cannot stop one's own sends.
const sends = rateLimit({ name: 'sends', uses: 600, seconds: 30, message: 'refusals.tooOften.sends' })
const otherEvents = rateLimit({ name: 'events', uses: 600, seconds: 30, message: 'refusals.tooOften.events' })

/** Gives the ack for one event from a client, and never throws. */
export async function answerEvent(
  name: string,
  payload: unknown,
  connection: SocketData,
  socketId: string,
): Promise<unknown> {
  const { actor } = connection
  try {
    await (name.endsWith(':send') ? sends : otherEvents).spend(actor.id)
    if (!Object.hasOwn(clientEvents, name)) throw new Refusal('not_found', 'refusals.request.noSuchEvent')
    const event: Operation = clientEvents[name as ClientEventName]
    authorise(event, actor)
    const handle = eventHandlers[name as ClientEventName] as AnyHandler<SocketContext>
    return (await handle({ input: parseInput(event, payload), actor, socketId, connection })) ?? DONE
  } catch (error) {
    return refusalBody(
      asRefusal(error, Object.hasOwn(clientEvents, name) ? name : 'an unknown event'),
      connection.locale,
    )
  }
}
