import { startMailServer } from '../../backend/test/helpers/mail-server'
import { test as base } from './fixtures'

/** Tests whose server has mail on, and sends it to `mail`. */
export const test = base.extend({
  mail: async ({ browserName: _ }, use) => {
    const mail = await startMailServer()
    await use(mail)
    await mail.stop()
  },
  serverSettings: ({ mail }, use) => use(mail.settings),
})
