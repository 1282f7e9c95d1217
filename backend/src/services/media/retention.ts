import { setImmediate } from 'node:timers/promises'
import { DAY_MS } from '@tandem/domain/common/values'
import type { Message } from '@tandem/domain/conversations/message'
import { literal, Op } from 'sequelize'
import { MediaRow, ReportMediaRow } from '../../models/media'

const ERASED_PER_RUN = 200

/** Keeps the files of a report's messages for as long as the report. Both learners must be locked. */
export async function keepMediaWithReport(reportId: string, messages: Message[]): Promise<void> {
  const sent = messages.flatMap(({ senderId, media }) => (media ? { id: media.id, senderId } : []))
  const kept = await MediaRow.findAll({ where: { state: 'sent', [Op.or]: sent } })
  await ReportMediaRow.bulkCreate(kept.map(({ id }) => ({ mediaId: id, reportId })))
}

/** Hides a deleted account's files at once. Erasing hundreds of megabytes in that commit would stall every chat. */
export async function withdrawMediaOf(senderId: string): Promise<void> {
  await MediaRow.update({ state: 'withdrawn' }, { where: { senderId } })
}

/** Erases the withdrawn files that no report holds, and uploads that no message followed within a day. */
export async function eraseUnusedMedia(): Promise<void> {
  const unused = {
    [Op.or]: [
      { state: 'uploaded', createdAt: { [Op.lt]: Date.now() - DAY_MS } },
      { state: 'withdrawn', [Op.and]: literal('NOT EXISTS (SELECT 1 FROM reportMedia WHERE mediaId = media.id)') },
    ],
  }
  for (const { id, state } of await MediaRow.findAll({ where: unused, limit: ERASED_PER_RUN })) {
    await MediaRow.destroy({ where: { id, state } })
    await setImmediate()
  }
}
