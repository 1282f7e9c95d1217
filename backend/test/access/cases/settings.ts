import { PASSWORD } from '../../helpers/people'
import { signedInOutsiders } from '../outsiders'

const anyLearner = { owner: 'ana', alsoOpenTo: ['anotherLearner', 'pending', 'rejected', 'suspended'] }

export default {
  getNotificationChoices: anyLearner,
  chooseNotifications: { ...anyLearner, input: () => ({ subject: 'messages', wanted: false }) },
  setLocale: { owner: 'ana', alsoOpenTo: signedInOutsiders, input: () => ({ locale: 'fr' }) },
  changePassword: {
    owner: 'ana',
    alsoOpenTo: signedInOutsiders,
    input: () => ({ password: PASSWORD, newPassword: 'another long password' }),
  },
  deleteAccount: { ...anyLearner, input: () => ({ password: PASSWORD }) },
}
