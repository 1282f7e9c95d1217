import { randomBytes, randomUUID } from 'node:crypto'
import { DAY_MS } from '@tandem/domain/common/values'
import sharp from 'sharp'
import { expect, onTestFinished, test } from 'vitest'
import { settings } from '../../src/lib/settings'
import { MediaChunkRow, MediaRow } from '../../src/models/media'
import { eraseUnusedMedia } from '../../src/services/media/retention'
import { makePhoto, makeVoice, PLACE, sendMedia, upload } from '../helpers/media'
import { PASSWORD } from '../helpers/people'
import { useServer } from '../helpers/server'

const server = useServer()

const fetchAs = (person, { id }) => person.api.getMedia({ mediaId: id })
const holdsPlace = (bytes) => Buffer.from(bytes).includes(PLACE)
const countChunks = ({ id }) => MediaChunkRow.count({ where: { mediaId: id } })
const refusal = (code, words) => ({ code, message: expect.stringContaining(words) })
const GONE = refusal('not_found', 'no longer available')

test('a photo is stored upright, scaled down and without its metadata', async () => {
  const { ana, tandem } = await server.pair()
  const original = await makePhoto({ width: 4000, height: 3000 })
  const media = await upload(ana, tandem, 'photo', original)
  expect(media).toMatchObject({ kind: 'photo', width: 1200, height: 1600 })

  const { type, bytes } = await fetchAs(ana, media)
  const { exif, xmp, iptc, orientation, width } = await sharp(bytes).metadata()
  expect({ type, width, exif, xmp, iptc, orientation }).toEqual({ type: 'image/jpeg', width: 1200 })
  expect([original, bytes].map(holdsPlace)).toEqual([true, false])
  const [red, , blue] = await sharp(bytes).extract({ left: 1100, top: 100, width: 1, height: 1 }).raw().toBuffer()
  expect(red - blue).toBeGreaterThan(200)
})

test('a photo of several chunks comes back whole', async () => {
  const { ana, tandem } = await server.pair()
  const noise = sharp(randomBytes(1200 * 1200 * 3), { raw: { width: 1200, height: 1200, channels: 3 } })
  const media = await upload(ana, tandem, 'photo', await noise.jpeg().toBuffer())
  expect(await countChunks(media)).toBeGreaterThan(2)
  const { bytes } = await fetchAs(ana, media)
  expect(await sharp(bytes).raw().toBuffer()).toHaveLength(1200 * 1200 * 3)
})

test('a voice note is measured by the server, and loses its metadata', async () => {
  const { ana, tandem } = await server.pair()
  const original = await makeVoice({ seconds: 4 })
  const media = await upload(ana, tandem, 'voice', original)
  expect(Math.abs(media['durationMs'] - 4000)).toBeLessThan(200)
  const { type, bytes } = await fetchAs(ana, media)
  expect(type).toBe('audio/mp4')
  expect([original, bytes].map(holdsPlace)).toEqual([true, false])
})

test('a file that is too large, too long or not what it claims is refused, and nothing is stored', async () => {
  const { ana, tandem } = await server.pair()
  const [photo, voice] = [await makePhoto({ width: 400, height: 300 }), await makeVoice()]
  const huge = sharp({ create: { width: 8000, height: 7000, channels: 3, background: 'white' } })
  const refused = [
    ['photo', new Uint8Array(5_000_001), refusal('too_large', '5 MB')],
    ['photo', await huge.jpeg().toBuffer(), refusal('too_large', '50 megapixels')],
    [
      'photo',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      refusal('invalid', 'JPEG'),
    ],
    ['photo', photo.subarray(0, photo.length - 300), refusal('invalid', 'JPEG')],
    ['photo', new Uint8Array(), refusal('invalid', 'JPEG')],
    ['photo', voice, refusal('invalid', 'JPEG')],
    ['voice', photo, refusal('invalid', 'AAC')],
    ['voice', voice.subarray(0, 200), refusal('invalid', 'AAC')],
    ['voice', await makeVoice({ seconds: 190, sampleRate: 8000, bitrate: 8000 }), refusal('too_large', '3 minutes')],
  ] as const
  for (const [kind, file, expected] of refused)
    await expect(upload(ana, tandem, kind, file)).rejects.toMatchObject(expected)
  expect(await MediaRow.count({ where: { senderId: ana.id } })).toBe(0)
})

test('an account past its quota is refused until older files stop counting', async () => {
  const { ana, ben, tandem } = await server.pair()
  const { size } = await MediaRow.findByPk((await upload(ana, tandem, 'photo')).id)
  const usual = settings.MEDIA_QUOTA_MB
  onTestFinished(() => void (settings.MEDIA_QUOTA_MB = usual))
  settings.MEDIA_QUOTA_MB = (2.5 * size) / 1e6

  const atOnce = await Promise.allSettled([1, 2, 3].map(() => upload(ana, tandem, 'photo')))
  expect(atOnce.filter(({ status }) => status === 'fulfilled')).toHaveLength(1)
  await expect(upload(ana, tandem, 'photo')).rejects.toMatchObject(refusal('too_large', 'in 30 days'))
  await upload(ben, tandem, 'photo')
  await MediaRow.update({ createdAt: Date.now() - 31 * DAY_MS }, { where: { senderId: ana.id } })
  await upload(ana, tandem, 'photo')
})

test("a message takes only its sender's upload, and needs no text then", async () => {
  const { ana, ben, tandem } = await server.pair()
  const media = await upload(ana, tandem, 'photo')
  const send = async (person, fields) =>
    (await person.connect()).send('message:send', { tandemId: tandem.id, clientId: randomUUID(), body: '', ...fields })

  await expect(fetchAs(ben, media)).rejects.toMatchObject(GONE)
  await expect(send(ben, { mediaId: media.id })).rejects.toMatchObject({ code: 'invalid' })
  await expect(send(ana, {})).rejects.toMatchObject(refusal('invalid', 'cannot be empty'))
  const sameId = { mediaId: media.id, tandemId: tandem.id, kind: 'photo', file: await makePhoto() } as const
  await expect(ben.api.uploadMedia(sameId)).rejects.toMatchObject({ code: 'conflict' })
  expect(await send(ana, { mediaId: media.id })).toMatchObject({ body: '', media })

  await ben.api.leaveTandem({ tandemId: tandem.id })
  expect((await fetchAs(ben, media)).type).toBe('image/jpeg')
  expect(await ana.api.uploadMedia(sameId)).toEqual(media)
  await expect(upload(ana, tandem, 'photo')).rejects.toMatchObject({ code: 'tandem_ended' })
})

test('an upload that no message follows is erased after a day', async () => {
  const { ana, tandem } = await server.pair()
  const [unsent, { media: sent }] = [await upload(ana, tandem, 'photo'), await sendMedia(ana, tandem, 'photo')]
  await MediaRow.update({ createdAt: Date.now() - 2 * DAY_MS }, { where: { senderId: ana.id } })
  const fresh = await upload(ana, tandem, 'photo')
  await eraseUnusedMedia()
  expect(await Promise.all([unsent, sent, fresh].map(countChunks))).toEqual([0, 1, 1])
})

test("deleting an account erases its files, except a report's, which only its coordinators can fetch", async () => {
  const { ana, ben, tandem, coordinatorA, coordinatorB } = await server.pair()
  const [reported, other] = [await sendMedia(ben, tandem, 'voice'), await sendMedia(ben, tandem, 'photo')]
  const anas = await sendMedia(ana, tandem, 'photo')
  await expect(fetchAs(coordinatorA, reported.media)).rejects.toMatchObject(GONE)
  const filed = { tandemId: tandem.id, reason: 'harassment', description: 'Listen', messageSeqs: [reported.seq] }
  const report = await ana.api.fileReport(filed)
  const original = await fetchAs(ana, reported.media)

  await ben.api.deleteAccount({ password: PASSWORD })
  for (const { media } of [reported, other]) await expect(fetchAs(ana, media)).rejects.toMatchObject(GONE)
  await eraseUnusedMedia()
  expect(await Promise.all([reported, other, anas].map(({ media }) => countChunks(media)))).toEqual([1, 0, 1])

  for (const coordinator of [coordinatorA, coordinatorB]) {
    const { messages } = await coordinator.api.getReport({ reportId: report.id })
    expect(await fetchAs(coordinator, messages[0].media)).toEqual(original)
    await expect(fetchAs(coordinator, anas.media)).rejects.toMatchObject(GONE)
  }
  const elsewhere = await server.coordinator(await server.university())
  await expect(fetchAs(elsewhere, reported.media)).rejects.toMatchObject(GONE)
})
