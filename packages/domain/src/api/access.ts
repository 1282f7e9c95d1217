/** Who is asking: nobody, a learner by status, or a coordinator. */
export type Audience = 'stranger' | 'pending' | 'active' | 'rejected' | 'suspended' | 'coordinator'

/** Whom a route or event admits. Services then check whose record it is. */
export const audiencesOf = {
  anyone: ['stranger', 'pending', 'active', 'rejected', 'suspended', 'coordinator'],
  signedIn: ['pending', 'active', 'rejected', 'suspended', 'coordinator'],
  anyLearner: ['pending', 'active', 'rejected', 'suspended'],
  pendingOrActiveLearner: ['pending', 'active'],
  activeLearner: ['active'],
  activeLearnerOrCoordinator: ['active', 'coordinator'],
  coordinator: ['coordinator'],
} as const satisfies Record<string, readonly Audience[]>
export type Access = keyof typeof audiencesOf

export function admits(access: Access, audience: Audience): boolean {
  return (audiencesOf[access] as readonly Audience[]).includes(audience)
}
