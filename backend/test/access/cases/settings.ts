import { QueuedMailRow } from '../../../src/models/mail'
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
  changeEmail: { ...anyLearner, input: (_, caller) => ({ email: `new.${caller.email}`, password: PASSWORD }) },
  cancelEmailChange: anyLearner,
  resendEmailCode: anyLearner,
  confirmEmail: {
    ...anyLearner,
    async input(_, { id: userId, email, api }) {
      await api.changeEmail({ email: `new.${email}`, password: PASSWORD })
      return { code: (await QueuedMailRow.findOne({ where: { userId, kind: 'confirm_email' } })).payload.code }
    },
  },
  downloadMyData: anyLearner,
  deleteAccount: { ...anyLearner, input: () => ({ password: PASSWORD }) },
}
