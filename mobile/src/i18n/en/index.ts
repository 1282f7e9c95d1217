import { attachments } from './attachments'
import { auth } from './auth'
import { calls } from './calls'
import { chat } from './chat'
import { common } from './common'
import { conversation } from './conversation'
import { corrections } from './corrections'
import { dashboard } from './dashboard'
import { events } from './events'
import { home } from './home'
import { inbox } from './inbox'
import { journal } from './journal'
import { learners } from './learners'
import { matching } from './matching'
import { me } from './me'
import { names } from './names'
import { navigation } from './navigation'
import { notebook } from './notebook'
import { notifications } from './notifications'
import { onboarding } from './onboarding'
import { partner } from './partner'
import { placement } from './placement'
import { reportDesk } from './report-desk'
import { reports } from './reports'
import { saving } from './saving'
import { settings } from './settings'
import { sheets } from './sheets'
import { support } from './support'
import { vocabulary } from './vocabulary'

export const en = {
  attachments,
  auth,
  calls,
  chat,
  common,
  conversation,
  corrections,
  dashboard,
  events,
  home,
  inbox,
  journal,
  learners,
  matching,
  me,
  names,
  navigation,
  notebook,
  notifications,
  onboarding,
  partner,
  placement,
  reportDesk,
  reports,
  saving,
  settings,
  sheets,
  support,
  vocabulary,
}
