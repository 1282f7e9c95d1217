import type { Account } from '@tandem/domain/accounts/account'
import { DEFAULT_LOCALE, type Locale } from '@tandem/i18n/locales'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { signInNeeded } from '../../lib/dispatch'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { lockUsers } from '../users/users'
import { getAccount } from './sessions'

export function setLocale(actor: Actor, locale: Locale): Promise<Account> {
  return transaction(async () => {
    const [user] = await lockUsers([actor.id])
    if (!user || user.status === 'deleted') throw signInNeeded()
    const isChange = locale !== (user.locale ?? DEFAULT_LOCALE)
    await user.update({ locale })
    if (isChange) {
      // Advice is written in the learner's language, and explained in the coordinator's.
      announceChange([userRoom(user.id)], 'me', 'support')
      if (user.role === 'learner') announceChange([coordinatorsRoom(user.universityId)], 'support')
    }
    return getAccount(user.id)
  })
}
