import { setTimeout as pause } from 'node:timers/promises'
import fc from 'fast-check'
import sharp from 'sharp'
import { expect, onTestFinished, test } from 'vitest'
import { closeDatabase, openDatabase } from '../../src/database'
import { loadSettings } from '../../src/lib/settings'
import { MediaRow } from '../../src/models/media'
import { scratchInstallation } from '../helpers/database'
import { eventually, openDevice } from '../helpers/device'
import { storedMessages } from '../helpers/history'
import { makePhoto, makeVoice } from '../helpers/media'
import { createPeople } from '../helpers/people'
import { spawnServer } from '../helpers/process'

const SEED = Number(process.env.FAULT_SEED ?? 1)
const MESSAGES = 10_000
const PAIRS = 6
const SERVER_KILLS = 3
/** Sending waits while this many are unsent, so that faults strike messages under way and not a long queue. */
const MOST_UNSENT = 150
const SLOW_MACHINE_MS = 240_000

const mediaKindAt = (index: number) => (index % 2000 === 0 ? 'voice' : index % 50 === 0 ? 'photo' : undefined)
/** Tells one photo from another. */
const photoWidthAt = (index: number) => index / 50

const faults = {
  cut: (client) => client.link.cut(),
  loseAcks: (client, ms) => outage(client.link.loseReplies, ms, client.link.cut),
  loseSends: (client, ms) => outage(client.link.loseRequests, ms, client.link.cut),
  offline: (client, ms) => outage(client.link.goDown, ms, client.link.comeUp),
  async restart(client) {
    await client.restart()
    client.client.open(client.chat.id)
  },
  read: (client) => client.client.markRead(client.chat.id),
}

function outage(begin, ms, end) {
  begin()
  setTimeout(end, ms)
}

async function startKillableServer() {
  const installation = await scratchInstallation()
  const environment = { ...installation.environment, RATE_LIMIT_SCALE: '100' }
  loadSettings(environment)
  await openDatabase()
  let running = await spawnServer(environment)
  const { url } = running
  onTestFinished(async () => {
    await running.stop('SIGKILL')
    await closeDatabase()
    await installation.remove()
  })
  async function killAndRestart() {
    await running.stop('SIGKILL')
    running = await spawnServer({ ...environment, PORT: new URL(url).port })
  }
  return { url, killAndRestart }
}

/** Each learner has a phone, and a laptop with two tabs. */
async function openClients(url: string) {
  const people = createPeople(() => url)
  const clients = []
  for (let made = 0; made < PAIRS; made++) {
    const { ana, ben, tandem } = await people.pair()
    for (const person of [ana, ben]) {
      const [phone, tab] = [await openDevice(url, person), await openDevice(url, person)]
      const otherTab = await openDevice(url, person, { disk: tab.disk })
      for (const client of [phone, tab, otherTab]) {
        client.client.open(tandem.id)
        onTestFinished(client.close)
        clients.push(Object.assign(client, { person, chat: { kind: 'tandem', id: tandem.id } }))
      }
    }
  }
  return clients
}

test(
  `of ${MESSAGES} messages, photos and voice notes none is lost, doubled or out of order (seed ${SEED})`,
  { timeout: 600_000 },
  async () => {
    const server = await startKillableServer()
    const clients = await openClients(server.url)
    const anyClient = fc.nat(clients.length - 1)
    const fault = fc.record({ name: fc.constantFrom(...Object.keys(faults)), at: anyClient, ms: fc.nat(300) })
    const step = fc.record({ sender: anyClient, fault: fc.option(fault, { freq: 2 }), roll: fc.nat(5) })
    const plan = fc.sample(fc.noBias(step), { seed: SEED, numRuns: MESSAGES })

    const disks = [...new Set(clients.map(({ disk }) => disk))]
    const written = new Map(disks.map((disk) => [disk, []]))
    const countUnsent = () =>
      disks.flatMap((disk) => [...disk.keys()]).filter((key) => key.startsWith('outbox:')).length
    const killEvery = Math.ceil(MESSAGES / (SERVER_KILLS + 1))
    const voice = await makeVoice()
    let serverBack = Promise.resolve()

    for (const [index, { sender, fault, roll }] of plan.entries()) {
      const { client, chat, disk } = clients[sender]
      const kind = mediaKindAt(index)
      const file = kind === 'photo' ? await makePhoto({ height: photoWidthAt(index) }) : voice
      if (kind) await clients[sender].sendFile(chat, kind, file, `#${index}`)
      else await client.send(chat, { body: `#${index}` })
      written.get(disk).push(`#${index}`)
      if (fault && roll === 0) await faults[fault.name](clients[fault.at], fault.ms)
      if (index % killEvery === killEvery - 1 && index < MESSAGES - 1)
        serverBack = serverBack.then(server.killAndRestart)
      while (index % 20 === 0 && countUnsent() > MOST_UNSENT) await pause(10)
    }
    await serverBack
    await eventually(() => expect(countUnsent()).toBe(0), SLOW_MACHINE_MS)

    const histories = new Map()
    for (const { person, chat } of clients) {
      if (!histories.has(chat.id)) histories.set(chat.id, await storedMessages(person, chat))
    }
    expect([...histories.values()].flat()).toHaveLength(MESSAGES)

    const withMedia = [...histories.values()].flat().filter(({ body }) => mediaKindAt(Number(body.slice(1))))
    expect(await MediaRow.count()).toBe(withMedia.length)
    for (const { body, media, conversationId, senderId } of withMedia) {
      const index = Number(body.slice(1))
      const partner = clients.find(({ chat, person }) => chat.id === conversationId && person.id !== senderId).person
      const { bytes } = await partner.api.getMedia({ mediaId: media.id })
      expect(media.kind).toBe(mediaKindAt(index))
      if (media.kind === 'photo') expect((await sharp(bytes).metadata()).width).toBe(photoWidthAt(index))
    }

    for (const client of clients) {
      const history = histories.get(client.chat.id)
      const bodies = history.map(({ body }) => body)
      const own = new Set(written.get(client.disk))
      expect(history.map(({ seq }) => seq)).toEqual(history.map((_, index) => index + 1))
      expect(bodies.filter((body) => own.has(body))).toEqual([...own])

      await eventually(() => expect(client.bodies(client.chat).at(-1)).toBe(bodies.at(-1)), SLOW_MACHINE_MS)
      await client.loadAll(client.chat)
      expect(client.bodies(client.chat)).toEqual(bodies)
      await eventually(async () => {
        const { conversation } = await client.person.api.listMessages({ conversationId: client.chat.id, limit: 1 })
        expect([client.state().outbox, client.unread(client.chat)]).toEqual([[], conversation.unread])
      })
    }
  },
)
