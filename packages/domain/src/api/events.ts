import { z } from 'zod'
import { callClientEvents, callServerEvents } from '../calls/contract'
import { Done } from '../common/values'
import { conversationClientEvents, conversationServerEvents } from '../conversations/contract'
import { clientEvent, serverEvent, topics } from './declare'

/** Every event that a client may emit. */
export const clientEvents = {
  'locale:set': clientEvent({
    summary: "Change the language of this socket's refusals",
    access: 'signedIn',
    input: z.object({ locale: z.string().max(35) }),
    output: Done,
  }),
  ...callClientEvents,
  ...conversationClientEvents,
}

/** Every event that the server emits. */
export const serverEvents = {
  'data:changed': serverEvent({
    summary: 'Reads that list one of these topics are out of date',
    payload: z.object({ topics: z.array(z.enum(topics)) }),
  }),
  ...callServerEvents,
  ...conversationServerEvents,
}

export type ClientEvents = typeof clientEvents
export type ClientEventName = keyof ClientEvents
export type ClientEventInput<Name extends ClientEventName> = z.input<ClientEvents[Name]['input']>
export type ClientEventAck<Name extends ClientEventName> = z.output<ClientEvents[Name]['output']>

export type ServerEventName = keyof typeof serverEvents
export type ServerEventPayload<Name extends ServerEventName> = z.output<(typeof serverEvents)[Name]['payload']>
