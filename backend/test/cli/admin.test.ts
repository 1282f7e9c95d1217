import { createApi } from '@tandem/client/api'
import { connectRealtime } from '@tandem/client/realtime'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { scratchInstallation } from '../helpers/database'
import { PASSWORD, profileFields } from '../helpers/people'
import { runTandem, spawnServer } from '../helpers/process'
import { refusalOf } from '../helpers/server'

let installation
let server
beforeAll(async () => {
  installation = await scratchInstallation()
  server = await spawnServer(installation.environment)
})
afterAll(async () => {
  await server.stop()
  await installation.remove()
})

const tandem = (args, environment = {}) => runTandem(args, { ...installation.environment, ...environment })
const api = (token = null) => createApi({ serverUrl: server.url, getToken: () => token })
const addUniversity = (name, zone = 'Europe/Paris') =>
  tandem([
    'university',
    'add',
    '--name',
    name,
    '--country',
    'France',
    '--domains',
    ' @Uni.Example; etu.uni.example,',
    '--time-zone',
    zone,
    '--contact',
    'help@uni.example',
  ])
const passwordIn = ({ stdout }) => stdout.match(/Password: (\S+)/)[1]

test('an empty installation says how to add the first university and coordinator', async () => {
  await expect.poll(server.output).toMatch(/tandem university add[^]*tandem coordinator add/)
  expect((await api().listUniversities()).items).toEqual([])
})

test('universities are added, edited by name and listed while the server runs', async () => {
  await addUniversity('Université de Test')
  expect((await api().listUniversities()).items).toMatchObject([{ emailDomains: ['uni.example', 'etu.uni.example'] }])
  expect(await addUniversity('universite de test')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('exists already'),
  })

  await tandem(['university', 'edit', 'UNIVERSITE DE TEST', '--no-partner'])

  expect((await tandem(['university', 'list'])).stdout).toMatch(/Université de Test\tFrance.*not a partner/)
})

test('a coordinator is added, reset and removed, which also closes their open socket', async () => {
  await addUniversity('Second University')
  const email = 'carla@uni.example'
  const added = await tandem([
    'coordinator',
    'add',
    '--university',
    'second university',
    '--name',
    'Carla',
    '--email',
    'Carla@uni.example',
  ])
  const first = await api().signIn({ email, password: passwordIn(added) })
  expect(first.account).toMatchObject({ role: 'coordinator', displayName: 'Carla' })

  const { token } = await api().signIn({ email, password: passwordIn(await tandem(['coordinator', 'reset', email])) })
  expect(await refusalOf(api(first.token).getMe())).toMatchObject({ code: 'unauthenticated' })

  const onUnauthenticated = vi.fn()
  const socket = connectRealtime({ serverUrl: server.url, token, onUnauthenticated })
  await expect.poll(() => socket.connected).toBe(true)
  await tandem(['coordinator', 'remove', email, '--even-if-last'])
  await expect.poll(() => onUnauthenticated).toHaveBeenCalled()
})

test('the last coordinator is removed only when that is meant, and sign-ups then wait for the next', async () => {
  const [universityId] = (await addUniversity('Third University')).stdout.split('\t')
  const at = ['--university', universityId]
  const add = (name) => tandem(['coordinator', 'add', ...at, '--name', name, '--email', `${name}@uni.example`])
  const remove = (...args) => tandem(['coordinator', 'remove', ...args])
  const signUp = () => api().signUp(profileFields({ universityId, email: 'new@uni.example', password: PASSWORD }))
  await add('Olga')
  await add('Piet')

  expect((await remove('piet@uni.example')).stdout).toBe('Removed piet@uni.example.\n')
  expect(await remove('olga@uni.example')).toMatchObject({ code: 1, stderr: expect.stringMatching(/last coordinator/) })
  expect((await tandem(['coordinator', 'list', ...at])).stdout).toBe('olga@uni.example\tOlga\tThird University\n')

  expect((await remove('olga@uni.example', '--even-if-last')).stdout).toMatch(/takes no sign-ups/)
  expect((await api().listUniversities()).items.map(({ id }) => id)).not.toContain(universityId)
  expect(await refusalOf(signUp())).toMatchObject({ code: 'invalid', field: 'universityId' })

  await add('Rita')
  expect((await signUp()).account).toMatchObject({ status: 'pending' })
})

test('with no mail server, no address awaits a code, and the command prints a reset code', async () => {
  const [universityId] = (await addUniversity('Fourth University')).stdout.split('\t')
  await tandem(['coordinator', 'add', '--university', universityId, '--name', 'Sam', '--email', 'sam@uni.example'])
  const email = 'ana@uni.example'
  const { account } = await api().signUp(profileFields({ universityId, email, password: PASSWORD }))
  expect(account.emailUnconfirmed).toBe(false)
  await expect(api().requestResetCode({ email })).rejects.toThrow('This server sends no e-mail')

  const [, code] = (await tandem(['learner', 'reset-code', 'Ana@uni.example'])).stdout.match(/Code: +(\S+)/)
  expect((await api().resetPassword({ email, code, password: 'a brand new password' })).account.email).toBe(email)
  expect((await tandem(['learner', 'reset-code', `no${email}`])).stderr).toBe(
    `error: There is no account no${email}.\n`,
  )
})

test('a mistake is named in one line', async () => {
  expect(await addUniversity('Elsewhere', 'Paris')).toMatchObject({
    code: 1,
    stderr: 'error: Use an IANA time zone, such as Europe/Paris.\n',
  })
  expect((await tandem(['coordinator', 'reset', 'nobody@uni.example'])).stderr).toBe(
    'error: There is no coordinator nobody@uni.example.\n',
  )
  expect(await tandem(['serve'], { PORT: 'eighty' })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: PORT: .*\n$/),
  })
})

test('--help lists the commands', async () => {
  const { stdout } = await tandem(['--help'])

  for (const command of ['serve', 'demo', 'university', 'coordinator', 'backup', 'match'])
    expect(stdout).toMatch(new RegExp(`^  ${command} `, 'm'))
})
