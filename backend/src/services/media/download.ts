import type { FileReply } from '@tandem/domain/api/files'
import { Refusal } from '@tandem/domain/common/refusal'
import { fileNameOf, mediaFormats } from '@tandem/domain/media/media'
import type { Actor } from '../../lib/actor'
import { MediaChunkRow, MediaRow, ReportMediaRow } from '../../models/media'
import { ReportHandlingRow } from '../../models/report'
import { TandemRow } from '../../models/tandem'

async function readBytes(mediaId: string): Promise<Buffer> {
  const chunks = await MediaChunkRow.findAll({ where: { mediaId }, order: ['position'], raw: true })
  return Buffer.concat(chunks.map(({ bytes }) => bytes))
}

async function mayFetch(actor: Actor, media: MediaRow): Promise<boolean> {
  if (actor.role === 'coordinator') {
    const reportId = (await ReportMediaRow.findAll({ where: { mediaId: media.id } })).map((held) => held.reportId)
    return (await ReportHandlingRow.count({ where: { reportId, universityId: actor.universityId } })) > 0
  }
  if (media.state !== 'sent') return media.senderId === actor.id
  const tandem = await TandemRow.findByPk(media.tandemId)
  return actor.id === tandem?.learnerAId || actor.id === tandem?.learnerBId
}

/** Someone else's file is refused just like one that does not exist. */
export async function getMedia(actor: Actor, id: string): Promise<FileReply> {
  const media = await MediaRow.findByPk(id)
  if (!media || !(await mayFetch(actor, media))) throw new Refusal('not_found', 'refusals.media.gone')
  return { type: mediaFormats[media.description.kind].type, bytes: await readBytes(id) }
}

/** The voice notes and photos that a learner has sent, read one at a time. */
export async function* ownMediaFiles(senderId: string): AsyncGenerator<{ name: string; bytes: Buffer }> {
  for (const { id, description } of await MediaRow.findAll({ where: { senderId }, order: ['createdAt'] }))
    yield { name: fileNameOf(description), bytes: await readBytes(id) }
}
