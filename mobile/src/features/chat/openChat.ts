import type { MeetingPlan } from '@tandem/domain/meetings/meeting'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { createContext, use, useCallback, useMemo, useState } from 'react'

type ChatDialog = { name: 'search' | 'sheets' | 'meetings' } | { name: 'plan'; moved?: MeetingPlan }

/** What a message's card needs of the chat around it. */
interface OpenChat {
  tandem: MyTandem
  showMessage: (seq: number) => void
  planMeeting: (moved?: MeetingPlan) => void
}

export const OpenChatContext = createContext<OpenChat | null>(null)
export const useOpenChat = () => use(OpenChatContext)!

/** The chat's open dialog, and the message that the reader went to. Dialogs belong to the screen, since rows come and go. */
export function useChatState(tandem: MyTandem | undefined) {
  const router = useRouter()
  const { show } = useLocalSearchParams<{ show?: string }>()
  const [opened, openDialog] = useState<ChatDialog>()
  const [found, setFound] = useState<{ seq?: number; visit: number }>({ visit: 0 })
  const showMessage = useCallback((seq: number) => setFound(({ visit }) => ({ seq, visit: visit + 1 })), [])
  const chat = useMemo<OpenChat | null>(
    () => (tandem ? { tandem, showMessage, planMeeting: (moved) => openDialog({ name: 'plan', moved }) } : null),
    [tandem, showMessage],
  )

  function closeDialog() {
    openDialog(undefined)
    if (show) router.setParams({ show: undefined })
  }

  const dialog: ChatDialog | undefined = opened ?? (show === 'meetings' ? { name: 'meetings' } : undefined)
  return { chat, found, dialog, openDialog, closeDialog }
}
