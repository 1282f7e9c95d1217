import type { Notification } from '@tandem/domain/notifications/notification'
import { usePathname } from 'expo-router'
import { useEffect, useRef, useState, type PropsWithChildren } from 'react'
import { announce } from '@/services/announcements'
import { describeNotification } from './describe'
import { useLatestNotifications, usePartnerNames } from './hooks'

function Announcement({ notification }: { notification: Notification }) {
  const { partnerIn, isFetching } = usePartnerNames()
  const { text, href } = describeNotification(notification, partnerIn)
  // An open conversation reads out the message itself.
  const isOnScreen = usePathname() === href && ['new_message', 'support_reply'].includes(notification.kind)
  const isSaid = useRef(isOnScreen)
  useEffect(() => {
    if (isFetching || isSaid.current) return
    isSaid.current = true
    announce(text)
  }, [isFetching, text])
  return null
}

/** Tells a screen reader of each notification that arrives, on any screen. Others see the bell's badge move. */
export function NotificationAnnouncer({ children }: PropsWithChildren) {
  const { data, isFetchedAfterMount } = useLatestNotifications()
  const [knownUntil, setKnownUntil] = useState<string>()
  if (knownUntil === undefined && data && isFetchedAfterMount) setKnownUntil(data.items[0]?.createdAt ?? '')
  const arrived = data?.items.filter(
    ({ read, createdAt }) => !read && knownUntil !== undefined && createdAt > knownUntil,
  )
  return (
    <>
      {children}
      {arrived?.reverse().map((notification) => (
        <Announcement key={notification.id} notification={notification} />
      ))}
    </>
  )
}
