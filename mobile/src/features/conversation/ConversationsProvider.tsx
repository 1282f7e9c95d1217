import { createConversations, type Conversations } from '@tandem/client/conversations/conversations'
import { focusManager } from '@tanstack/react-query'
import { useLayoutEffect, useState, type PropsWithChildren } from 'react'
import { useAccount, useAccountStorage, useRealtime } from '@/hooks/useSession'
import { useUnsentWork } from '@/hooks/useUnsentWork'
import { newId } from '@/services/ids'
import { encodeForUpload } from '@/services/mediaEncoding'
import { api } from '@/services/server'
import { openMediaFiles } from '@/storage/mediaFiles'
import { ConversationsContext } from './hooks/useConversations'
import { useFailureToast } from './hooks/useFailureToast'

/** Runs for the whole session, so that the outbox empties and the badges move on any screen. */
export function ConversationsProvider({ children }: PropsWithChildren) {
  const { id, role } = useAccount()
  const storage = useAccountStorage()
  const realtime = useRealtime()
  const [conversations] = useState<Conversations>(() =>
    createConversations({
      account: { id, role },
      api,
      realtime,
      storage,
      newId,
      files: openMediaFiles(id).unsent,
      encode: encodeForUpload,
    }),
  )

  useLayoutEffect(() => {
    const stops = [
      conversations.start(),
      focusManager.subscribe((inFront) => void (inFront ? conversations.wake() : conversations.save())),
    ]
    return () => stops.forEach((stop) => stop())
  }, [conversations])
  useUnsentWork(conversations.countUnsent)
  useFailureToast(conversations)

  return <ConversationsContext value={conversations}>{children}</ConversationsContext>
}
