import { useMemo, useRef } from 'react'
import { useConversationsState } from '@/features/conversation/hooks/useConversations'
import type { ExtraItem } from '@/features/conversation/rows'
import { usePagedRead, useAutoLoadPages, useWrite } from '@/hooks/useApi'
import { newId } from '@/services/ids'
import { NoteCard } from '../components/thread/NoteCard'

/** A thread's private notes as rows for its message list, loaded as far back as its messages are. */
export function useNotes(learnerId: string) {
  const notes = usePagedRead('listSupportNotes', { learnerId })
  const { items, error, refetch } = notes
  const firstSeq = useConversationsState(({ timelines }) => timelines[learnerId]?.messages[0]?.seq ?? 0)
  useAutoLoadPages(notes, (items.at(-1)?.afterSeq ?? 0) >= firstSeq - 1)

  const rows = useMemo(
    (): ExtraItem[] =>
      items.map((note) => ({
        key: note.id,
        at: note.createdAt,
        content: <NoteCard learnerId={learnerId} note={note} />,
      })),
    [items, learnerId],
  )
  return { rows, failed: error !== null, refetch }
}

/** Trying the same text again reuses its id, so that a lost answer makes no second note. */
export function useSaveNote(learnerId: string) {
  // The composer shows the refusal, beside the text.
  const { mutateAsync } = useWrite('addSupportNote', { onError: () => undefined })
  const attempt = useRef<{ body: string; clientId: string }>(undefined)
  return async (body: string) => {
    if (attempt.current?.body !== body) attempt.current = { body, clientId: newId() }
    await mutateAsync({ learnerId, ...attempt.current })
    attempt.current = undefined
  }
}
