import type { Quote } from '@tandem/domain/conversations/message'
import type { VoiceNote } from '@tandem/domain/media/media'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { useAccount } from '@/hooks/useSession'
import { newId } from '@/services/ids'
import { openMediaFiles } from '@/storage/mediaFiles'
import { useSessionStore } from '@/stores/session'

export interface Recording {
  bytes: Uint8Array
  durationMs: number
}

/** A chat's recording that is neither sent nor discarded. Like typed text, it is kept on the device. */
export function useVoiceDraft(tandemId: string) {
  const conversations = useConversations()
  const accountId = useAccount().id
  const { unsent, copies } = openMediaFiles(accountId)
  const key = `voice:${tandemId}`
  const saved = useDraft(key)
  const note = saved ? (JSON.parse(saved) as VoiceNote) : undefined

  return {
    note,
    async keep({ bytes, durationMs }: Recording) {
      if (useSessionStore.getState().session?.account.id !== accountId) return
      const recorded: VoiceNote = { kind: 'voice', id: newId(), durationMs }
      await unsent.save(recorded, bytes)
      conversations.drafts.set(key, JSON.stringify(recorded))
    },
    async send(replyTo?: Quote) {
      await conversations.send({ kind: 'tandem', id: tandemId }, { body: '', media: note, replyTo })
      conversations.drafts.set(key, '')
    },
    async discard() {
      if (!note) return
      conversations.drafts.set(key, '')
      copies.remove(note)
      await unsent.remove(note)
    },
  }
}
