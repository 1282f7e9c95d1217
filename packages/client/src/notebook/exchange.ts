import { CHANGES_PER_REQUEST } from '@tandem/domain/notebook/contract'
import { unreachable, type Api } from '../api'
import type { Copy } from './copy'
import type { Queue, QueuedChange } from './queue'

const PAGE_SIZE = 200
// At three bytes a character, this keeps a request under the server's 1 MB.
const REQUEST_CHARACTERS = 250_000

function firstBatch(waiting: QueuedChange[]): QueuedChange[] {
  let characters = 0
  return waiting.slice(0, CHANGES_PER_REQUEST).filter(({ change }, index) => {
    characters += JSON.stringify(change).length
    return index === 0 || characters <= REQUEST_CHARACTERS
  })
}

interface ExchangeOptions {
  api: Api
  copy: Copy
  queue: Queue
  /** False once the session has ended, when a request would carry the next account's token. */
  isRunning: () => boolean
}

/**
 * Sends the oldest changes and fetches what is new. A change leaves the queue last, so it is on the device throughout.
 * Gives whether more is waiting.
 */
export async function exchange({ api, copy, queue, isRunning }: ExchangeOptions): Promise<boolean> {
  function server() {
    if (!isRunning()) throw unreachable()
    return api
  }

  const waiting = (await queue.read()).filter(({ refusal }) => !refusal)
  const batch = firstBatch(waiting)
  const changes = batch.map(({ change }) => change)
  const refused = changes.length > 0 ? (await server().changeNotebook({ changes })).refused : []

  for (let hasMore = true; hasMore;) {
    const afterRevision = copy.revision()
    const page = await server().readNotebook({ afterRevision, limit: PAGE_SIZE })
    if (page.revision < afterRevision) copy.reset()
    else copy.add(page)
    hasMore = page.hasMore || page.revision < afterRevision
  }
  await copy.save()

  for (const queued of batch) {
    const refusal = refused.find(({ id }) => id === queued.change.id)?.message
    await (refusal ? queue.put({ ...queued, refusal }) : queue.remove(queued))
  }
  return waiting.length > batch.length
}
