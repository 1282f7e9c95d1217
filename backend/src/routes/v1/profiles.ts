import type { profileRoutes } from '@tandem/domain/profiles/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { getAccount } from '../../services/accounts/sessions'
import { editProfile } from '../../services/profiles/edit-profile'
import { chooseLevel, requireSeat, setLooking } from '../../services/profiles/seats'

export const profileHandlers: RouteHandlers<typeof profileRoutes> = {
  async editProfile({ actor, input }) {
    await editProfile(actor.id, input)
    return getAccount(actor.id)
  },
  async setLevel({ actor, input }) {
    await chooseLevel(actor.id, input.language, input.level)
    return getAccount(actor.id)
  },
  async setLooking({ actor, input }) {
    await requireSeat(actor.id, input.language)
    await setLooking([actor.id], input.looking, input.language)
    return getAccount(actor.id)
  },
}
