import { useEffect, useRef, useState } from 'react'
import type { ComposerHandle } from '@/features/conversation/components/Composer'
import { useConversations } from '@/features/conversation/hooks/useConversations'

export type ComposerMode = 'reply' | 'note'

export const noteDraftKey = (learnerId: string) => `note:${learnerId}`

/** Whether a thread's composer writes a reply or a note, and the prepared text that goes into a reply. */
export function useComposerMode(learnerId: string, startingDraft: string | undefined) {
  const { drafts } = useConversations()
  const composer = useRef<ComposerHandle>(null)
  const lastAdded = useRef<string>(undefined)
  const [{ mode, focusRequest }, setWriting] = useState<{ mode: ComposerMode; focusRequest?: object }>(() => ({
    mode: !startingDraft && !drafts.get(learnerId) && drafts.get(noteDraftKey(learnerId)) ? 'note' : 'reply',
  }))
  const write = (next: ComposerMode) => setWriting({ mode: next, focusRequest: {} })

  // After the render, when the right composer is there and a closing dialog has handed the focus back.
  useEffect(() => {
    if (focusRequest) composer.current?.focus()
  }, [focusRequest])

  // Remove a prefilled draft that was not edited when the coordinator leaves, or when the facts behind it change.
  useEffect(() => {
    if (!startingDraft || drafts.get(learnerId).trim()) return
    drafts.set(learnerId, startingDraft)
    lastAdded.current = startingDraft
    composer.current?.focus()
    return () => {
      if (drafts.get(learnerId) === startingDraft) drafts.set(learnerId, '')
    }
  }, [drafts, learnerId, startingDraft])

  /** Appends the text to the reply. It replaces an earlier pick only if that was not edited. */
  function addToReply(text: string) {
    const current = drafts.get(learnerId)
    const kept = current === lastAdded.current ? '' : current.trimEnd()
    if (!kept.includes(text)) drafts.set(learnerId, kept ? `${kept}\n\n${text}` : text)
    lastAdded.current = text
    write('reply')
  }

  /** Puts a new version in place of the last pick, unless that has been edited. */
  function revise(text: string) {
    const [current, before] = [drafts.get(learnerId), lastAdded.current]
    if (before && current.includes(before)) drafts.set(learnerId, current.split(before).join(text))
    lastAdded.current = text
  }

  return { composer, mode, write, addToReply, revise }
}
