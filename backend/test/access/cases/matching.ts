import { propose } from '../../../src/services/proposals/proposals'
import { frenchSpeaker, handPair, proposalsOf } from '../../matching/helpers'

const owner = 'coordinatorA'
const ownRecordsOnly = { owner, alsoOpenTo: ['anotherCoordinator'] }
const anaInFrench = { owner, input: ({ ana }) => ({ learnerId: ana.id, language: 'fr' }) }

async function onePair({ server, uniB, anotherLearner }) {
  return handPair(anotherLearner, await server.learner(uniB, frenchSpeaker))
}

async function oneProposal(world) {
  const { learnerId, partnerId } = await onePair(world)
  await propose([{ learnerAId: learnerId, languageA: 'fr', learnerBId: partnerId, languageB: 'en' }])
  return { proposalIds: (await proposalsOf(world[owner])).map(({ id }) => id) }
}

export default {
  getMyDiagnoses: { owner: 'ana', alsoOpenTo: ['anotherLearner'] },
  getLatestRun: ownRecordsOnly,
  getMatchingCounts: ownRecordsOnly,
  listProposals: ownRecordsOnly,
  confirmProposals: { owner, input: oneProposal },
  confirmClearProposals: ownRecordsOnly,
  rejectProposals: { owner, input: oneProposal },
  listUnmatched: ownRecordsOnly,
  getSeat: anaInFrench,
  listCandidates: anaInFrench,
  previewPair: { owner, input: (world) => ({ ...anaInFrench.input(world), partnerId: world.anotherLearner.id }) },
  pairByHand: { owner, input: onePair },
  getLanguageBalance: ownRecordsOnly,
  listActiveTandems: ownRecordsOnly,
  startMatchingRun: ownRecordsOnly,
}
