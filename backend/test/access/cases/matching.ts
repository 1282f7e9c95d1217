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

const friendOf = ({ server, uniB }) => server.learner(uniB, frenchSpeaker)

async function oneRequest(world) {
  const { api } = world.ana
  await (await friendOf(world)).api.enterPartnerCode(await api.makePartnerCode())
  return { requestId: (await api.getOwnPartner()).requests[0].id, agree: true }
}

async function endedTandem({ ben, tandem }) {
  await ben.api.leaveTandem({ tandemId: tandem.id })
  return { tandemId: tandem.id }
}

const anyActiveLearner = { owner: 'ana', alsoOpenTo: ['anotherLearner'] }

export default {
  getOwnPartner: anyActiveLearner,
  makePartnerCode: anyActiveLearner,
  enterPartnerCode: { owner: 'anotherLearner', input: async (world) => (await friendOf(world)).api.makePartnerCode() },
  answerPartnerRequest: {
    owner: 'ana',
    input: (world) => endedTandem(world).then(() => oneRequest(world)),
  },
  askToCarryOn: { owner: 'ana', input: endedTandem },
  withdrawPartnerWish: { ...anyActiveLearner, input: () => ({ language: 'fr' }) },
  previewFluentRun: ownRecordsOnly,
  getMyDiagnoses: anyActiveLearner,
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
