import type { learnerRoutes } from '@tandem/domain/learners/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { countLearners, getLearner, listLearners, requireOwnLearners } from '../../services/learners/directory'
import { setLooking } from '../../services/profiles/seats'
import { decideAndRecordSuspensions } from '../../services/use-cases/decide-on-learners'
import { removeApplication } from '../../services/use-cases/delete-account'

export const learnerHandlers: RouteHandlers<typeof learnerRoutes> = {
  getLearnerCounts: ({ actor }) => countLearners(actor),
  listLearners: ({ actor, input }) => listLearners(actor, input),
  getLearner: ({ actor, input }) => getLearner(actor, input.learnerId),
  decideOnLearners: async ({ actor, input }) => ({ changed: await decideAndRecordSuspensions(actor, input) }),
  async setLearnersLooking({ actor, input }) {
    await requireOwnLearners(actor, input.learnerIds)
    await setLooking(input.learnerIds, input.looking, input.language)
  },
  removeApplication: ({ actor, input }) => removeApplication(actor, input.learnerId),
}
