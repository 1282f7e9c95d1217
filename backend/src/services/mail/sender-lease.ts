import { randomUUID } from 'node:crypto'
import { MINUTE_MS } from '@tandem/domain/common/values'
import { loadMailState, MailStateRow } from '../../models/mail'

const LEASE_MS = 10_000
const RENEW_EVERY_MS = 2500
/** Longer than any lease or pause. One that ends later was set before the clock went back. */
const LONGEST_HOLD_MS = 2 * MINUTE_MS

export interface SenderLease {
  isHeld(): boolean
  /** Lets any server send again, after this pause. */
  release(pauseMs: number): Promise<unknown>
}

/** One server sends at a time, so each mail goes once and the rate holds for all. A dead server's lease runs out. */
export async function takeSenderLease(): Promise<SenderLease | undefined> {
  const { id, leaseEndsAt } = await loadMailState()
  const leftMs = leaseEndsAt - Date.now()
  if (leftMs > 0 && leftMs < LONGEST_HOLD_MS) return undefined

  const senderId = randomUUID()
  let heldUntil = 0
  async function hold(condition: object): Promise<void> {
    const until = Date.now() + LEASE_MS
    const [updated] = await MailStateRow.update({ senderId, leaseEndsAt: until }, { where: { id, ...condition } })
    heldUntil = updated > 0 ? until : 0
  }
  await hold({ leaseEndsAt })
  if (heldUntil === 0) return undefined

  // A renewal that fails lets the lease run out, which stops the sending.
  const renewing = setInterval(() => void hold({ senderId }).catch(() => undefined), RENEW_EVERY_MS)
  return {
    isHeld: () => Date.now() < heldUntil,
    release(pauseMs) {
      clearInterval(renewing)
      return MailStateRow.update({ senderId: null, leaseEndsAt: Date.now() + pauseMs }, { where: { id, senderId } })
    },
  }
}
