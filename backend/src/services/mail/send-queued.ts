import { addAbortListener } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE_MS } from '@tandem/domain/common/values'
import { Op } from 'sequelize'
import { stopSignal } from '../../lib/drain'
import { MOST_CONNECTIONS, openMailTransport, type MailTransport } from '../../lib/mail/transport'
import { settings } from '../../lib/settings'
import { QueuedMailRow } from '../../models/mail'
import { lanes } from '../notifications/mail-queue'
import { deliver } from './deliver'
import { takeSenderLease, type SenderLease } from './sender-lease'
import { noteMailServerAway, noteMailServerBack } from './status'

/** While the mail server is away the whole queue waits, for as long as it has been away, within these bounds. */
const PAUSE_MS = { least: 2000, most: 25_000 }
/** How long a stopping server waits for the mail server's answer. */
const LAST_ANSWER_MS = 5000

const dueMails = (limit: number) =>
  QueuedMailRow.findAll({
    where: { lane: Object.values(lanes), dueAt: { [Op.lte]: Date.now() } },
    order: ['lane', 'dueAt'],
    limit,
  })

async function pauseFor(failed: QueuedMailRow[]): Promise<number> {
  const pauseMs = Math.min(Math.max(Date.now() - (await noteMailServerAway()), PAUSE_MS.least), PAUSE_MS.most)
  // Others are tried first, in case it is these mails that break the connection.
  const dueAt = Date.now() + pauseMs + PAUSE_MS.least
  await QueuedMailRow.update({ dueAt }, { where: { id: failed.map(({ id }) => id) } })
  return pauseMs
}

/** Gives how long the queue should then rest. */
async function sendWhileDue(lease: SenderLease, transport: MailTransport, cutOff: AbortSignal): Promise<number> {
  const stopping = stopSignal()
  const gapMs = MINUTE_MS / settings.MAILS_PER_MINUTE
  const atOnce = Math.min(Math.ceil(1000 / gapMs), MOST_CONNECTIONS)
  while (lease.isHeld() && !stopping.aborted) {
    const startedAt = performance.now()
    const due = await dueMails(atOnce)
    if (due.length === 0) break
    const outcomes = await Promise.all(due.map((queued) => deliver(queued, (mail) => transport.send(mail, cutOff))))
    if (cutOff.aborted) break
    const failed = due.filter((_, n) => outcomes[n] === 'unavailable')
    if (failed.length > 0) return pauseFor(failed)
    const tried = outcomes.filter((outcome) => outcome !== 'skipped').length
    if (tried > 0) await noteMailServerBack()
    const restMs = Math.max(startedAt + tried * gapMs - performance.now(), 0)
    await sleep(restMs, undefined, { signal: stopping }).catch(() => undefined)
  }
  return 0
}

/** Sends all that is due, at the rate of the settings, unless another server is doing so. */
export async function sendQueuedMails(): Promise<void> {
  const lease = (await dueMails(1)).length > 0 && (await takeSenderLease())
  if (!lease) return
  const transport = openMailTransport()
  const cutOff = new AbortController()
  const onStop = addAbortListener(stopSignal(), () => setTimeout(() => cutOff.abort(), LAST_ANSWER_MS).unref())
  let pauseMs = PAUSE_MS.most
  try {
    pauseMs = await sendWhileDue(lease, transport, cutOff.signal)
  } finally {
    onStop[Symbol.dispose]()
    transport.close()
    await lease.release(pauseMs)
  }
}
