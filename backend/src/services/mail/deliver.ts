import { HOUR_MS } from '@tandem/domain/common/values'
import type { NodemailerError } from 'nodemailer'
import { transaction } from '../../lib/database/transaction'
import { log, logFailure } from '../../lib/log'
import { kindOfFailure, type OutgoingMail } from '../../lib/mail/transport'
import { MailRefusalRow, type QueuedMailRow } from '../../models/mail'
import { lockUsers } from '../users/users'
import { composeMail } from './compose'
import { announceMailStatus } from './status'

const FIRST_RETRY_MS = 30_000

export type Outcome = 'sent' | 'skipped' | ReturnType<typeof kindOfFailure>

function putOff(queued: QueuedMailRow): Promise<unknown> {
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** queued.deferrals, HOUR_MS)
  return queued.update({ dueAt: Date.now() + waitMs, deferrals: queued.deferrals + 1 })
}

function noteFailure(error: NodemailerError): Outcome {
  const outcome = kindOfFailure(error)
  // The server's own words are left out, since they often quote the address.
  log.warn('a mail was not sent', { outcome, code: error.code, command: error.command, reply: error.responseCode })
  return outcome
}

async function noteRefusal(userId: string, to: string): Promise<void> {
  const [user] = await lockUsers([userId])
  if (user?.email === to) await MailRefusalRow.upsert({ userId, refusedAt: Date.now() })
}

/** Tries one queued mail, and stores what came of it. */
export async function deliver(queued: QueuedMailRow, send: (mail: OutgoingMail) => Promise<unknown>): Promise<Outcome> {
  let composed
  try {
    composed = await composeMail(queued)
    if (!composed) await queued.destroy()
  } catch (error) {
    // It must not hold up those behind it.
    logFailure('writing a mail', error)
    await putOff(queued)
  }
  if (!composed) return 'skipped'

  const { reader, mail, afterSending } = composed
  const outcome = await send(mail).then((): Outcome => 'sent', noteFailure)
  if (outcome === 'unavailable') return outcome
  await transaction(async () => {
    if (outcome === 'refused') await noteRefusal(reader.id, mail.to)
    await (outcome === 'deferred' ? putOff(queued) : queued.destroy())
    if (outcome === 'sent') await afterSending?.()
    const wasRefused = outcome === 'sent' && (await MailRefusalRow.destroy({ where: { userId: reader.id } })) > 0
    if (outcome !== 'sent' || wasRefused || queued.deferrals > 0) announceMailStatus([{ id: reader.universityId }])
  })
  return outcome
}
