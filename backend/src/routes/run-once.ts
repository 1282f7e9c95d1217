import { takesReceipt, type Route } from '@tandem/domain/api/declare'
import { fault } from '@tandem/domain/common/faults'
import { parseOrRefuse } from '@tandem/domain/common/refusal'
import { z } from 'zod'
import type { Actor } from '../lib/actor'
import { extendNextTransaction, transaction } from '../lib/database/transaction'
import { authorise, DONE } from '../lib/dispatch'
import { receiptFor } from '../lib/write-receipts'
import { refuseIfDeleted } from '../services/users/owned-rows'

export const IdempotencyKey = z
  .uuidv4(fault('refusals.request.keyNotRandom'))
  .toLowerCase()
  .optional()
  .describe('A repeat with the same key, within a day, changes nothing and gets the first reply.')

interface RouteCall {
  actor: Actor | undefined
  token: string | undefined
  idempotencyKey: string | undefined
  readInput: () => unknown
}

type Work = () => Promise<unknown>

/** Puts a write and its receipt in one commit. */
async function commit(route: Route, handle: Work, withReceipt: (work: Work) => Promise<unknown>): Promise<unknown> {
  if (route.receipt === 'inOwnTransaction') return extendNextTransaction(withReceipt, handle)
  if (route.receipt !== 'afterwards') return transaction(() => withReceipt(handle))
  const output = await handle()
  return transaction(() => withReceipt(async () => output))
}

/** Authorises a call and gives its reply. A write that was made before under the same key gets its first reply again. */
export async function runOnce(
  route: Route,
  { actor, token, idempotencyKey, readInput }: RouteCall,
  handle: (input: unknown) => Promise<unknown>,
) {
  // Parsing drops every field that the contract does not declare, so none leaks by accident.
  const toReply = (output: unknown) => route.output.parse(output ?? DONE)
  const describe = (input: unknown) => JSON.stringify([route.method, route.path, input])
  const key = takesReceipt(route) ? parseOrRefuse(IdempotencyKey, idempotencyKey) : undefined
  const receipt = key ? receiptFor({ key, token, actorId: actor?.id }) : undefined

  // Before authorising, since the write may have ended the session that made it.
  const earlier = await receipt?.find()
  if (earlier) return earlier.replyTo(describe(readInput()))
  authorise(route, actor)
  const input = readInput()
  if (!takesReceipt(route)) return toReply(await handle(input))

  async function write() {
    const output = await handle(input)
    if (actor && !route.receipt) await refuseIfDeleted(actor.id)
    return output
  }
  const withReceipt = (work: Work) => receipt?.storeWith(describe(input), () => work().then(toReply)) ?? work()
  try {
    return toReply(await commit(route, write, withReceipt))
  } catch (error) {
    const overtaking = await receipt?.find()
    if (overtaking) return overtaking.replyTo(describe(input))
    throw error
  }
}
