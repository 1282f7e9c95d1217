import { logChange } from './changes'

/** Follows every change to these learners' status, profiles, tandems or blocks, inside its transaction. */
export async function followChanges(learnerIds: string[]): Promise<void> {
  await logChange(learnerIds)
}

/** For an account whose seats have just been removed. */
export async function forgetInMatching(learnerId: string): Promise<void> {
  await followChanges([learnerId])
}
