const owner = 'coordinatorA'

export default {
  getLearnerCounts: { owner, alsoOpenTo: ['anotherCoordinator'] },
  listLearners: { owner, alsoOpenTo: ['anotherCoordinator'] },
  getLearner: { owner, input: ({ ana }) => ({ learnerId: ana.id }) },
  decideOnLearners: { owner, input: ({ pending }) => ({ learnerIds: [pending.id], decision: 'approve' }) },
  setLearnersLooking: { owner, input: ({ ana }) => ({ learnerIds: [ana.id], looking: false }) },
  removeApplication: { owner, input: ({ rejected }) => ({ learnerId: rejected.id }) },
}
