import { expect, test } from 'vitest'
import { UserRow } from '../../src/models/user'
import { PASSWORD, profileFields } from '../helpers/people'
import { useServer } from '../helpers/server'

const server = useServer()

test('sign-up stores a language and a name for greetings, and deletion removes both', async () => {
  const university = await server.university()
  const { token, account } = await server.apiFor(null).signUp({
    ...profileFields({ displayName: 'Li Lei', preferredName: '  Lei\n Lei ', locale: 'es' }),
    universityId: university.id,
    email: `li@${university.emailDomains[0]}`,
    password: PASSWORD,
  })
  expect(account).toMatchObject({ displayName: 'Li Lei', preferredName: 'Lei Lei', locale: 'es' })

  await server.apiFor(token).deleteAccount({ password: PASSWORD })
  expect(await UserRow.findByPk(account.id)).toMatchObject({ preferredName: null, locale: null })
})

test('an account has no language until it is told one that exists', async () => {
  const { ana } = await server.pair()
  expect(await ana.api.getMe()).toMatchObject({ preferredName: null, locale: null })
  await ana.api.setLocale({ locale: 'de' })
  await expect(ana.api.setLocale({ locale: 'tlh' })).rejects.toMatchObject({
    code: 'invalid',
    details: { field: 'locale' },
  })
  expect((await ana.api.getMe()).locale).toBe('de')
})

test('the name for greetings outlasts other edits, and a blank one clears it', async () => {
  const { ana } = await server.pair()
  await ana.api.editProfile({ preferredName: 'Anita', seen: { preferredName: '' } })
  expect((await ana.api.editProfile({ bio: 'Hola' })).preferredName).toBe('Anita')
  await expect(ana.api.editProfile({ preferredName: 'Ani', seen: { preferredName: '' } })).rejects.toMatchObject({
    code: 'conflict',
  })
  expect((await ana.api.editProfile({ preferredName: ' \u200b' })).preferredName).toBeNull()
})
