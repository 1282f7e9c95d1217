import type { Conversations } from '@tandem/client/conversations/conversations'
import type { ConversationsState, Typist } from '@tandem/client/conversations/state'
import { createContext } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useSignedInContext } from '@/hooks/useSession'

export const ConversationsContext = createContext<Conversations | null>(null)

/** The session's conversations: `send`, `discard`, `drafts.set` and the rest. */
export const useConversations = () => useSignedInContext(ConversationsContext)

export function useConversationsState<Part>(select: (state: ConversationsState) => Part): Part {
  return useStore(useConversations().store, useShallow(select))
}

/** Its read marks, unread count and last message. A coordinator has them while the thread is open. */
export const useConversation = (id: string) => useConversationsState(({ conversations }) => conversations[id])

export const useUnsent = (id: string) => useConversationsState(({ outbox }) => outbox.filter(({ to }) => to.id === id))

/** Who else is typing there: for a coordinator, colleagues too. */
export const useTypists = (id: string): Typist[] => useConversationsState(({ typists }) => typists[id] ?? [])

/** A conversation's own draft has its id as the key. */
export const useDraft = (key: string) => useStore(useConversations().drafts.store, (drafts) => drafts[key] ?? '')
