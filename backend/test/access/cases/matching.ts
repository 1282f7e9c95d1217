export default {
  getMyDiagnoses: { owner: 'ana', alsoOpenTo: ['anotherLearner'] },
}
