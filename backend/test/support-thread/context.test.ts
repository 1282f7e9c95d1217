import { expect, test } from 'vitest'
import { SeatRow } from '../../src/models/profile'
import { useServer } from '../helpers/server'

const server = useServer()

test("the context tells a partner's unset level from A0", async () => {
  const { ana, ben } = await server.pair()
  await SeatRow.update({ level: 'A0', levelSource: null }, { where: { userId: ben.id } })
  const tandems = async () => (await ana.api.getMySupport()).context.tandems
  expect(await tandems()).toMatchObject([{ partnerLevel: 'A0', isPartnerLevelSet: false }])
  await ben.api.setLevel({ language: 'en', level: 'A0' })
  expect(await tandems()).toMatchObject([{ partnerLevel: 'A0', isPartnerLevelSet: true }])
})
