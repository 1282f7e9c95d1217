export const otherLearners = ['anotherLearner', 'pending', 'rejected', 'suspended']
export const signedInOutsiders = [...otherLearners, 'anotherCoordinator']
export const outsiders = ['stranger', ...signedInOutsiders]
