import type { Media } from '@tandem/domain/media/media'
import { column, defineTable } from '../lib/database/table'

/** A voice note or photo. The bytes are in the database, so that a backup and every server have them. */
export const MediaRow = defineTable('media', {
  id: column.text().key(),
  senderId: column.text(),
  tandemId: column.text(),
  description: column.json<Media>(),
  size: column.number(),
  /** `withdrawn`: its sender's account is gone, and it is erased unless a report holds it. */
  state: column.text<'uploaded' | 'sent' | 'withdrawn'>().default('uploaded'),
  createdAt: column.createdAt(),
})
export type MediaRow = InstanceType<typeof MediaRow>

export const MediaChunkRow = defineTable('mediaChunks', {
  mediaId: column.text().key(),
  position: column.number().key(),
  bytes: column.bytes(),
})

export const ReportMediaRow = defineTable('reportMedia', {
  mediaId: column.text().key(),
  reportId: column.text().key(),
})
