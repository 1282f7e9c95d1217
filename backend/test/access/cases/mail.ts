import { signedInOutsiders } from '../outsiders'

const ownAccount = { owner: 'ana', alsoOpenTo: signedInOutsiders }

export default {
  getMailChoices: ownAccount,
  chooseMail: { ...ownAccount, input: () => ({ category: 'messages', wanted: false }) },
  getMailStatus: { owner: 'coordinatorA', alsoOpenTo: ['anotherCoordinator'] },
}
