const ownTest = { owner: 'ana', alsoOpenTo: ['anotherLearner', 'pending'] }

export default {
  getPlacement: { ...ownTest, input: () => ({ language: 'fr' }) },
  startPlacement: { ...ownTest, input: () => ({ language: 'fr' }) },
  answerPlacement: {
    ...ownTest,
    async input(_world, caller) {
      const { id } = await caller.api.startPlacement({ language: 'fr' })
      return { language: 'fr', attemptId: id, number: 1, choice: 0 }
    },
  },
}
