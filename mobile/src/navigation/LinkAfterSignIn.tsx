import { getLinkingURL } from 'expo-linking'
import { usePathname, useRouter, useSegments } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { useSessionStore } from '@/stores/session'

const OPEN_TO_STRANGERS = /^\/(welcome|sign-in|sign-up|reset-password)(\?|$)/

/** The screen that the page was opened at, if it needs a session that is not there. */
function linkToKeep(): string | undefined {
  const link = getLinkingURL()?.match(/^https?:\/\/[^/]+(\/[a-z][^#]*)/)?.[1]
  return link && !OPEN_TO_STRANGERS.test(link) && !useSessionStore.getState().session ? link : undefined
}

function Follow({ link }: { link: string }) {
  const router = useRouter()
  const role = useSessionStore(({ session }) => session?.account.role)
  const pathname = usePathname()
  const [section] = useSegments()
  const isDone = useRef(false)
  useEffect(() => {
    if (!role || isDone.current) return
    // A new account goes on to its placement test.
    if (pathname === '/sign-up') isDone.current = true
    if (section === '(public)') return
    isDone.current = true
    if (link.startsWith('/coordinator') === (role === 'coordinator')) router.navigate(link)
  }, [link, pathname, role, router, section])
  return null
}

/** Someone who follows a mail's link while signed out gets to its screen after signing in. */
export function LinkAfterSignIn() {
  const [link] = useState(linkToKeep)
  return link ? <Follow link={link} /> : null
}
