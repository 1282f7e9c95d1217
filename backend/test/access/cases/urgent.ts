import { otherLearners } from '../outsiders'

const owner = 'coordinatorA'

export default {
  listUrgentThreads: { owner, alsoOpenTo: ['anotherCoordinator'] },
  clearUrgentMark: { owner, input: ({ ana }) => ({ learnerId: ana.id, seenSeq: 0 }) },
  getEmergencyContact: { owner: 'ana', alsoOpenTo: otherLearners },
}
