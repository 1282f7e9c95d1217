import { auth } from './auth'
import { calls } from './calls'
import { cards } from './cards'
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
import { reports } from './reports'
import { saving } from './saving'
import { settings } from './settings'
import { sheets } from './sheets'
import { staffReports } from './staff-reports'
import { support } from './support'
import { vocabulary } from './vocabulary'

export const en = {
  auth,
  calls,
  cards,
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
  reports,
  saving,
  settings,
  sheets,
  staffReports,
  support,
  vocabulary,
}
