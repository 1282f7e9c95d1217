import type { mailRoutes } from '@tandem/domain/mail/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { getMailChoices, setMailWanted } from '../../services/mail/choices'
import { getMailStatus } from '../../services/mail/status'

export const mailHandlers: RouteHandlers<typeof mailRoutes> = {
  getMailChoices: ({ actor }) => getMailChoices(actor),
  async chooseMail({ actor, input }) {
    await setMailWanted(actor.id, [input.category], input.wanted)
    return getMailChoices(actor)
  },
  getMailStatus: ({ actor }) => getMailStatus(actor),
}
