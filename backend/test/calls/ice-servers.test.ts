import { createHmac } from 'node:crypto'
import { expect, test } from 'vitest'
import { Settings } from '../../src/lib/settings'
import { connectedCall } from '../helpers/calls'
import { useServer } from '../helpers/server'

// These addresses are only handed out: nothing here connects to them.
const server = useServer({ ICE_SERVERS: 'stun:127.0.0.1:3478, turn:127.0.0.1:3478', TURN_SECRET: 'shared secret' })

test("a connected call gets the installation's servers, with a TURN password that expires", async () => {
  const { call } = await connectedCall(await server.pair())
  const [stun, turn] = call.iceServers
  expect(stun).toEqual({ urls: 'stun:127.0.0.1:3478' })
  expect(parseInt(turn.username) * 1000).toBeGreaterThan(Date.now())
  expect(turn.credential).toBe(createHmac('sha1', 'shared secret').update(turn.username).digest('base64'))
})

test('there are none by default, and a bad address or a missing secret is refused by name', () => {
  const faultIn = (environment) => Settings.safeParse(environment).error.issues[0].path[0]
  expect(Settings.parse({}).ICE_SERVERS).toEqual([])
  expect(faultIn({ ICE_SERVERS: 'turn.uni.example' })).toBe('ICE_SERVERS')
  expect(faultIn({ ICE_SERVERS: 'turn:turn.uni.example' })).toBe('TURN_SECRET')
})
