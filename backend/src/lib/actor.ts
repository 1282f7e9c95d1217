import type { Role, Status } from '@tandem/domain/accounts/account'

/** The signed-in user on whose behalf a service runs. */
export interface Actor {
  id: string
  role: Role
  status: Status
  universityId: string
  displayName: string
  sessionId: string
}
