import { randomUUID } from 'node:crypto'
import { resetCodeFor } from '../../../src/services/accounts/reset-codes'
import { PASSWORD, profileFields } from '../../helpers/people'
import { outsiders, signedInOutsiders } from '../outsiders'

const ownProfile = { owner: 'ana', alsoOpenTo: ['anotherLearner', 'pending'] }
const askingForCode = {
  owner: 'ana',
  alsoOpenTo: outsiders,
  input: ({ ana }, caller) => ({ email: caller.email ?? ana.email }),
}

export default {
  listUniversities: { owner: 'ana', alsoOpenTo: outsiders },
  signUp: {
    owner: 'ana',
    alsoOpenTo: outsiders,
    input: ({ uniA }) =>
      profileFields({ universityId: uniA.id, email: `${randomUUID()}@${uniA.emailDomains[0]}`, password: PASSWORD }),
  },
  signIn: { owner: 'ana', alsoOpenTo: outsiders, input: ({ ana }) => ({ email: ana.email, password: PASSWORD }) },
  requestSignUpCode: askingForCode,
  getCodeDelivery: { owner: 'ana', alsoOpenTo: outsiders },
  requestResetCode: askingForCode,
  resetPassword: {
    owner: 'ana',
    alsoOpenTo: outsiders,
    input: async ({ ana }) => ({
      ...(await resetCodeFor(ana.email)),
      password: PASSWORD,
    }),
  },
  signOut: { owner: 'ana', alsoOpenTo: signedInOutsiders },
  getAccountDeletion: { owner: 'ana', alsoOpenTo: outsiders, input: ({ ana }) => ({ accountId: ana.id }) },
  'locale:set': { owner: 'ana', alsoOpenTo: signedInOutsiders, input: () => ({ locale: 'en' }) },
  getMe: { owner: 'ana', alsoOpenTo: signedInOutsiders },
  editProfile: { ...ownProfile, input: () => ({ bio: 'Hello' }) },
  setLevel: { ...ownProfile, input: () => ({ language: 'fr', level: 'A0' }) },
  setLooking: { ...ownProfile, input: () => ({ language: 'fr', looking: false }) },
  listNotifications: { owner: 'ana', alsoOpenTo: signedInOutsiders },
  markNotificationsRead: { owner: 'ana', alsoOpenTo: signedInOutsiders },
}
