import { audienceOf } from '@tandem/domain/accounts/account'
import { admits, type Access } from '@tandem/domain/api/access'
import { useSessionStore } from '@/stores/session'

/** Tells whether the user passes one of the server's access rules. */
export function useAccessCheck(): (access: Access) => boolean {
  const audience = useSessionStore(({ session }) => audienceOf(session?.account))
  return (access) => admits(access, audience)
}
