import { useIsFocused } from 'expo-router'
import { useEffect, useRef } from 'react'
import { useWrite } from '@/hooks/useApi'
import { useLatestNotifications } from '../hooks'

/** Opening a chat reads its missed calls, once a visit. As a component it spares the chat a render at each notification. */
export function MarkMissedCallsRead({ tandemId }: { tandemId: string }) {
  const isOpen = useIsFocused()
  const { unread = 0, items = [] } = useLatestNotifications().data ?? {}
  const mayHaveSome = unread > items.filter(({ read, kind }) => !read && kind !== 'missed_call').length
  const { mutate } = useWrite('markNotificationsRead', { quiet: true })
  const isMarked = useRef(false)
  useEffect(() => {
    if (isOpen && mayHaveSome && !isMarked.current) mutate({ missedCallsIn: tandemId })
    isMarked.current = isOpen && (mayHaveSome || isMarked.current)
  }, [isOpen, mayHaveSome, mutate, tandemId])
  return null
}
