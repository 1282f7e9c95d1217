import { randomUUID } from 'node:crypto'
import { otherLearners } from '../outsiders'

const inTandem = (rest = {}) => ({
  owner: 'ana',
  input: ({ tandem }) => ({ tandemId: tandem.id, conversationId: tandem.id, ...rest }),
})

export default {
  listMyTandems: { owner: 'ana', alsoOpenTo: ['anotherLearner'] },
  getMyTandem: inTandem(),
  leaveTandem: inTandem(),
  endTandems: { owner: 'coordinatorB', input: ({ tandem }) => ({ tandemIds: [tandem.id] }) },
  listConversations: { owner: 'ana', alsoOpenTo: otherLearners },
  listMessages: inTandem(),
  searchChat: inTandem({ search: 'salut' }),
  'message:send': inTandem({ clientId: randomUUID(), body: 'Salut' }),
  'support:send': {
    owner: 'coordinatorA',
    input: ({ ana }) => ({ learnerId: ana.id, clientId: randomUUID(), body: 'Hello' }),
  },
  'conversation:read': inTandem({ seq: 0 }),
  'conversation:typing': inTandem(),
}
