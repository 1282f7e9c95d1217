import { expect, test } from 'vitest'
import { announceChange, userRoom } from '../../src/lib/live'
import { callingDevice, connectedCall } from '../helpers/calls'
import { writeHistory } from '../helpers/history'
import { freeAt, PASSWORD } from '../helpers/people'
import { everythingReadBy } from '../helpers/reads'
import { refusalOf, useServer } from '../helpers/server'
import { publishSheet } from '../helpers/sheets'
import { file } from './helpers'

const server = useServer()
const TAUNT = 'I know where you live'

/** Both have written, called and reported, and each has read the first two of four messages. Then Ana blocks Ben. */
async function blockedPair() {
  const world = await server.pair()
  const { ana, ben, tandem } = world
  await writeHistory(tandem, [ana, ben], ['One', 'Two', 'Three', 'Four'])
  const { caller, callee, call } = await connectedCall(world)
  await caller.hangUp(call)
  for (const device of [caller, callee]) await device.send('conversation:read', { conversationId: tandem.id, seq: 2 })
  for (const reporter of [ana, ben]) await file({ ana: reporter, tandem })
  await ana.api.blockPartner({ tandemId: tandem.id })
  return world
}

async function expectNoFrame(learner, socket) {
  announceChange([userRoom(learner.id)], 'savedReplies')
  await expect.poll(() => socket.frames).toEqual([{ name: 'data:changed', payload: { topics: ['savedReplies'] } }])
}

test.each([
  ['the blocked learner', 'ben', 'coordinatorB', 'ana', 'coordinatorA'],
  ['the blocker', 'ana', 'coordinatorA', 'ben', 'coordinatorB'],
])('nothing that %s does afterwards changes any read or frame of the other', async (_, ...names) => {
  const world = await blockedPair()
  const [doer, doersCoordinator, other, othersCoordinator] = names.map((name) => world[name])
  const { tandem } = world
  const conversationId = tandem.id
  const reads = () => everythingReadBy(other, { tandemId: tandem.id, conversationId })
  const before = await reads()
  const [device, watching] = [await callingDevice(doer), await other.connect()]

  await doer.api.editProfile({ displayName: TAUNT, bio: TAUNT, availability: freeAt(0), interests: ['art'] })
  await device.send('conversation:read', { conversationId, seq: 4 })
  await device.send('conversation:typing', { conversationId })
  await refusalOf(device.say(tandem, TAUNT))
  await refusalOf(device.ring(tandem))
  await file({ ana: doer, tandem }, { description: TAUNT })
  await doer.api.blockPartner({ tandemId: tandem.id })
  const { language } = other.profile.targets[0]
  const sheet = await publishSheet(doer, doersCoordinator, { title: TAUNT, language })

  expect(await reads()).toBe(before)
  await expectNoFrame(other, watching)
  expect(await refusalOf(other.api.getSheet({ sheetId: sheet.id }))).toMatchObject({ code: 'not_found' })
  expect(await other.api.getAttachment({ kind: 'sheet', id: sheet.id })).toEqual({ state: 'gone' })
  // Nor does it get through by way of a coordinator's draft or suggestion.
  const about = { learnerId: other.id }
  const advice = [othersCoordinator.api.getSupportThread(about), othersCoordinator.api.suggestAttachments(about)]
  expect(JSON.stringify(await Promise.all(advice))).not.toContain(TAUNT)

  expect((await doer.api.listMessages({ conversationId })).conversation).toMatchObject({ unread: 0, otherReadSeq: 2 })
  const bystander = await server.learner(world.uniA)
  expect(await bystander.api.getSheet({ sheetId: sheet.id })).toMatchObject({ authorName: TAUNT })
})

test('a former partner keeps the name they had, so that a block looks like any other end', async () => {
  const { ana, ben, tandem } = await server.pair()
  await ben.api.editProfile({ displayName: 'Benoît' })
  await ana.api.leaveTandem({ tandemId: tandem.id })
  await ben.api.editProfile({ displayName: TAUNT })
  expect((await ana.api.getMyTandem({ tandemId: tandem.id })).partner.displayName).toBe('Benoît')
})

test('a block needs no report, and only its maker sees it', async () => {
  const { ana, ben, coordinatorA, tandem } = await server.pair()
  const about = { tandemId: tandem.id }
  await ana.api.blockPartner(about)
  expect(await ana.api.getMyTandem(about)).toMatchObject({ status: 'ended', ownBlock: 'made' })
  expect(await ben.api.getMyTandem(about)).toMatchObject({ status: 'ended', ownBlock: 'possible' })
  expect((await coordinatorA.api.listReports({})).items).toEqual([])
})

test('a deletion removes the name across a block too, without a signal', async () => {
  const { ana, ben, tandem } = await blockedPair()
  const watching = await ana.connect()
  await ben.api.deleteAccount({ password: PASSWORD })
  await expectNoFrame(ana, watching)
  expect(await everythingReadBy(ana, { tandemId: tandem.id })).not.toContain('"Ben"')
})
