import { useEffect, useRef } from 'react'
import { announce, announceAlert } from '@/services/announcements'

/** Tells a screen reader of a change: `text` is said whenever `key` changes, but not for what was there at first. */
export function useAnnouncement(text: string | undefined, key: unknown = text): void {
  const lastKey = useRef(key)
  useEffect(() => {
    if (text && key !== lastKey.current) announce(text)
    lastKey.current = key
  }, [text, key])
}

/** Goes with the role `alert` or `status`, so that phones say the text too. */
export function useSpokenAlert(text: string | false | undefined): void {
  useEffect(() => {
    if (text) announceAlert(text)
  }, [text])
}
