import { randomUUID } from 'node:crypto'
import type { Api } from '@tandem/client/api'
import type { Message } from '@tandem/domain/conversations/message'
import type { Actor } from '../../src/lib/actor'
import { inChunks } from '../../src/lib/collections'
import { appendMessages } from '../../src/services/conversations/append'
import { tandemChatRules } from '../../src/services/tandems/chat'

export const numbered = (count: number, label = 'Message') =>
  Array.from({ length: count }, (_, index) => `${label} ${index + 1}`)

/** Stores messages in a tandem's chat, from the senders in turn, faster than any socket may send them. */
export async function writeHistory(
  tandem: { id: string },
  senders: { actor: Actor }[],
  bodies: string[],
  sentAt = Date.now(),
) {
  const messages = bodies.map((body, index) => ({
    rules: tandemChatRules,
    conversationId: tandem.id,
    sender: senders[index % senders.length]!.actor,
    clientId: randomUUID(),
    body,
  }))
  for (const group of inChunks(messages, 400)) await appendMessages(group, sentAt)
}

/** Every message that the server holds in a conversation. */
export async function storedMessages({ api }: { api: Api }, { id }: { id: string }) {
  const all: Message[] = []
  for (;;) {
    const { messages } = await api.listMessages({ conversationId: id, afterSeq: all.length, limit: 200 })
    if (messages.length === 0) return all
    all.push(...messages)
  }
}
