import { setImmediate } from 'node:timers/promises'
import type { RouteInput } from '@tandem/domain/api/routes'
import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import type { Media } from '@tandem/domain/media/media'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { limitConcurrency } from '../../lib/concurrency'
import { transaction } from '../../lib/database/transaction'
import { settings } from '../../lib/settings'
import { MediaChunkRow, MediaRow } from '../../models/media'
import { requireOwnTandem } from '../partners/find-tandems'
import { lockUsers } from '../users/users'
import { cleanPhoto } from './clean-photo'
import { cleanVoice } from './clean-voice'

type Upload = RouteInput<'uploadMedia'>

const CHUNK_BYTES = 256 * 1024
const QUOTA_DAYS = 30

// Photos share the thread pool with password hashing.
const inTurn = limitConcurrency(2)

async function refusePastQuota(senderId: string, addedBytes: number): Promise<void> {
  const recent = { senderId, createdAt: { [Op.gt]: Date.now() - QUOTA_DAYS * DAY_MS } }
  const megabytes = settings.MEDIA_QUOTA_MB
  if (((await MediaRow.sum('size', { where: recent })) ?? 0) + addedBytes > megabytes * 1e6)
    throw new Refusal('too_large', { key: 'refusals.media.quota', facts: { megabytes, days: QUOTA_DAYS } })
}

/** Gives what an earlier try stored, even if the tandem has ended since. Otherwise checks that it may be stored now. */
async function findStoredOrCheck(senderId: string, { mediaId, tandemId }: Upload, addedBytes: number) {
  const stored = await MediaRow.findByPk(mediaId)
  if (stored?.senderId === senderId && stored.tandemId === tandemId) return stored.description
  const tandem = await requireOwnTandem(senderId, tandemId)
  if (tandem.status !== 'active') throw new Refusal('tandem_ended', 'refusals.chat.readOnly')
  if (stored) throw new Refusal('conflict', 'refusals.media.idTaken')
  await refusePastQuota(senderId, addedBytes)
  return undefined
}

async function storeChunks(mediaId: string, bytes: Uint8Array): Promise<void> {
  for (let position = 0; position * CHUNK_BYTES < bytes.length; position++) {
    const chunk = bytes.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES)
    await MediaChunkRow.create({ mediaId, position, bytes: Buffer.from(chunk) })
    // SQLite answers on this thread, so other requests get their turn here.
    await setImmediate()
  }
}

export async function uploadMedia({ id: senderId }: Actor, upload: Upload): Promise<Media> {
  const { mediaId: id, tandemId, kind, file } = upload
  const repeated = await findStoredOrCheck(senderId, upload, 1)
  if (repeated) return repeated

  const { bytes, ...measures } = await inTurn(async () => (kind === 'photo' ? cleanPhoto(file) : cleanVoice(file)))
  return transaction(async () => {
    await lockUsers([senderId])
    const overtaking = await findStoredOrCheck(senderId, upload, bytes.length)
    if (overtaking) return overtaking
    const description = { id, ...measures }
    await MediaRow.create({ id, senderId, tandemId, description, size: bytes.length })
    await storeChunks(id, bytes)
    return description
  })
}

/** Opens the sender's own upload to the partner. It runs in the commit of the message. */
export async function attachMedia(senderId: string, tandemId: string, id: string): Promise<Media | Refusal> {
  const media = await MediaRow.findOne({ where: { id, senderId, tandemId }, lock: true })
  if (!media) return new Refusal('invalid', 'refusals.media.notUploaded', { field: 'mediaId' })
  await media.update({ state: 'sent' })
  return media.description
}
