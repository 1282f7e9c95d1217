import { expect, test, vi } from 'vitest'
import { ResetCodeRow, SessionRow } from '../../src/models/user'
import { resetCodeFor } from '../../src/services/accounts/reset-codes'
import { PASSWORD } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()
const NEW_PASSWORD = 'café crème brûlée'

test('a wrong password and an unknown address get the same answer', async () => {
  const { ana } = await server.pair()
  const api = server.apiFor()

  expect(await refusalOf(api.signIn({ email: ana.email, password: 'not it' }))).toEqual(
    await refusalOf(api.signIn({ email: 'nobody@uni.example', password: PASSWORD })),
  )
})

test('signing out ends that session and its socket, and no other', async () => {
  const { ana } = await server.pair()
  const laptop = await server.person(ana.id)
  const onUnauthenticated = vi.fn()
  await ana.connect({ onUnauthenticated })

  await ana.api.signOut()

  await expect.poll(() => onUnauthenticated).toHaveBeenCalled()
  expect(await refusalOf(ana.api.getMe())).toMatchObject({ code: 'unauthenticated' })
  expect((await laptop.api.getMe()).id).toBe(ana.id)
})

test('a token is stored only as a hash, is renewed by use, and expires without', async () => {
  const { ana } = await server.pair()
  const session = await SessionRow.findByPk(ana.actor.sessionId)
  expect(JSON.stringify(session)).not.toContain(ana.token)

  await session.update({ expiresAt: Date.now() + 60_000 })
  await ana.api.getMe()
  expect((await session.reload()).expiresAt).toBeGreaterThan(Date.now() + 80 * 86_400_000)

  await session.update({ expiresAt: Date.now() - 1 })
  expect(await refusalOf(ana.api.getMe())).toMatchObject({ code: 'unauthenticated' })
})

test('a reset code works once, however it is typed, and shuts out the old password and sessions', async () => {
  const { ana } = await server.pair()
  const api = server.apiFor()
  const { code, email } = await resetCodeFor(ana.email)
  const reset = { email, code: ` ${code.toLowerCase().replaceAll('-', ' ')} `, password: NEW_PASSWORD }

  expect((await api.resetPassword(reset)).account.id).toBe(ana.id)

  expect(await refusalOf(api.resetPassword(reset))).toMatchObject({ field: 'code' })
  expect(await refusalOf(ana.api.getMe())).toMatchObject({ code: 'unauthenticated' })
  expect(await refusalOf(api.signIn({ email, password: PASSWORD }))).toMatchObject({ field: 'password' })
  expect((await api.signIn({ email, password: NEW_PASSWORD.normalize('NFD') })).account.id).toBe(ana.id)
})

test("a reset code does not open another's account, and expires", async () => {
  const { ana, ben } = await server.pair()
  const { code } = await resetCodeFor(ana.email)
  const resetOf = ({ email }) => server.apiFor().resetPassword({ email, code, password: NEW_PASSWORD })

  expect(await refusalOf(resetOf(ben))).toMatchObject({ field: 'code' })
  await ResetCodeRow.update({ expiresAt: Date.now() - 1 }, { where: { userId: ana.id } })
  expect(await refusalOf(resetOf(ana))).toMatchObject({ field: 'code' })
})
