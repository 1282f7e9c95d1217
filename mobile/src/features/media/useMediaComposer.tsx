import type { Quote } from '@tandem/domain/conversations/message'
import type { Media } from '@tandem/domain/media/media'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCallState } from '@/features/calls/hooks'
import type { MessageAction } from '@/features/conversation/extensions'
import { useConversations } from '@/features/conversation/hooks/useConversations'
import { isStored, type ShownMessage } from '@/features/conversation/rows'
import { newId } from '@/services/ids'
import { openMediaFiles } from '@/storage/mediaFiles'
import { showToast } from '@/stores/toast'
import { loadMediaTools, useMediaTools } from './useMediaTools'
import { useVoiceDraft } from './useVoiceDraft'

/** What a chat needs to send voice notes and photos. */
export function useMediaComposer(tandemId: string, reply: { replyTo?: Quote; clear: () => void }) {
  const { t } = useTranslation()
  const conversations = useConversations()
  const { unsent, copies } = openMediaFiles(conversations.accountId)
  const tools = useMediaTools()
  const { note } = useVoiceDraft(tandemId)
  const inCall = useCallState(({ partner }) => partner !== null)
  const [open, setOpen] = useState<Media['kind']>()
  const close = () => setOpen(undefined)

  async function begin(kind: Media['kind']) {
    if (kind === 'voice' && inCall) showToast(t('media.voice.inCall'))
    else if (await loadMediaTools()) setOpen(kind)
    else showToast(t('media.toolsMissing'))
  }

  async function queue(media: Media, bytes: Uint8Array, body: string, replyTo?: Quote) {
    await unsent.save(media, bytes)
    await conversations.send({ kind: 'tandem', id: tandemId }, { body, media, replyTo })
  }
  const send = (media: Media, bytes: Uint8Array, body: string) =>
    queue(media, bytes, body, reply.replyTo).then(reply.clear)

  async function sendAgain({ clientId, body, replyTo }: ShownMessage, media: Media) {
    const bytes = await unsent.read(media)
    if (!bytes) return showToast(t(`media.gone.${media.kind}`))
    await queue({ ...media, id: newId() }, bytes, body, replyTo)
    await conversations.discard(clientId)
    copies.remove(media)
  }

  return {
    menuItems: [
      { label: t('media.kind.voice'), icon: 'microphone', tone: 'danger', run: () => void begin('voice') },
      { label: t('media.kind.photo'), icon: 'image', tone: 'primary', run: () => void begin('photo') },
    ] as const,
    /** Takes the composer's place while there is one. */
    recorder:
      tools && (open === 'voice' || note) ? (
        <tools.VoiceRecorder tandemId={tandemId} replyTo={reply.replyTo} onSent={reply.clear} onClose={close} />
      ) : null,
    dialog: tools && open === 'photo' && <tools.PhotoDialog onSend={send} onClose={close} />,

    /** A refused file cannot be copied, as refused text can. */
    actionsFor(message: ShownMessage): MessageAction[] {
      const { media } = message
      if (!media || isStored(message) || !message.failure) return []
      return [{ label: t('media.sendAgain'), icon: 'rotate-right', run: () => sendAgain(message, media) }]
    },
  }
}
