import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { useServer } from '../helpers/server'
import { publishSheet } from '../helpers/sheets'

const server = useServer()

async function chattingPair() {
  const world = await server.pair()
  const [anas, bens] = [await world.ana.connect(), await world.ben.connect()]
  const send = (fields) =>
    anas.send('message:send', { tandemId: world.tandem.id, clientId: randomUUID(), body: '', ...fields })
  return { ...world, bens, send }
}

test('a reply quotes the stored original, whatever its sender claims', async () => {
  const { ben, tandem, bens, send } = await chattingPair()
  await bens.say(tandem, `Tu viens ?\n${'a'.repeat(500)}`)
  const { replyTo } = await send({ body: 'Oui', replyTo: { seq: 1, body: 'Made up' } })
  expect(replyTo).toEqual({ seq: 1, senderId: ben.id, body: `Tu viens ? ${'a'.repeat(109)}…` })
  await expect(send({ body: 'Oui', replyTo: { seq: 9 } })).rejects.toThrow('not in this chat')
  await expect(send({ replyTo: { seq: 1 } })).rejects.toMatchObject({ code: 'invalid' })
})

test('a learner sends a published sheet, which needs no text', async () => {
  const { ana, ben, coordinatorA, send } = await chattingPair()
  const attachment = { kind: 'sheet', id: (await publishSheet(ana, coordinatorA)).id }
  expect(await send({ attachment })).toMatchObject({ body: '', attachment: { ...attachment, title: '' } })
  expect(await ben.api.getAttachment(attachment)).toMatchObject({ state: 'available' })
  await ana.api.deleteSheet({ sheetId: attachment.id })
  await expect(send({ attachment })).rejects.toMatchObject({ code: 'not_found' })
})
