import { isRestore } from '@tandem/domain/common/bookmark'
import { firstThatFit } from '@tandem/domain/common/bytes'
import { CHANGED_ELSEWHERE, type Change } from '@tandem/domain/notebook/changes'
import { CHANGES_PER_REQUEST, IDS_PER_REQUEST, type NotebookPage } from '@tandem/domain/notebook/contract'
import { unreachable, type Api } from '../api'
import type { ServerCopy } from './server-copy'
import { findLostChanges } from './lost-changes'
import type { ChangeQueue, QueuedChange } from './queue'
import { toRefused } from './refused'

const PAGE_SIZE = 200
const REQUEST_BYTES = 250_000

const firstBatch = (changes: Change[]) => firstThatFit(changes.slice(0, CHANGES_PER_REQUEST), REQUEST_BYTES)

/** The same creation without its linked call or meeting, if it has one. */
function unlinked(change: Change): Change | undefined {
  if (change.action !== 'create' || change.item.kind !== 'journal') return undefined
  if (!change.item.callSessionId && !change.item.meetingId) return undefined
  return { ...change, item: { ...change.item, callSessionId: null, meetingId: undefined } }
}

interface ExchangeOptions {
  api: Api
  copy: ServerCopy
  queue: ChangeQueue
  newId: () => string
  /** False once the session has ended, when a request would carry the next account's token. */
  isRunning: () => boolean
  /** The copy has grown, and more is to come. */
  onProgress: () => void
}

export type Sync = ReturnType<typeof createSync>

/** The notebook's requests. One runs at a time. */
export function createSync({ api, copy, queue, newId, isRunning, onProgress }: ExchangeOptions) {
  /** The server's notebook while it is being compared. After a failure the fetching goes on where it stopped. */
  let compared: NotebookPage[] = []

  function server() {
    if (!isRunning()) throw unreachable()
    return api
  }

  const readAfter = ({ revision, bookmark }: ReturnType<ServerCopy['position']> = { revision: 0 }) =>
    server().readNotebook({ afterRevision: revision, bookmark, limit: PAGE_SIZE })

  /** Gives those that were refused. */
  async function send(changes: Change[], bookmark: string | undefined) {
    const allRefused: ReturnType<typeof toRefused>[] = []
    for (let sent = 0; sent < changes.length;) {
      const batch = firstBatch(changes.slice(sent, sent + CHANGES_PER_REQUEST))
      const { refused } = await server().changeNotebook({ changes: batch, bookmark })
      for (const change of batch) {
        const refusal = refused.find(({ id }) => id === change.id)
        if (refusal) allRefused.push(toRefused(change, refusal, copy))
      }
      sent += batch.length
    }
    return allRefused
  }

  async function fetchForComparing() {
    do compared.push(await readAfter(compared.at(-1)))
    while (compared.at(-1)!.hasMore)
    return compared.at(-1)!.bookmark
  }

  /** The old copy stays on the device until the server has it all, so an interrupted recovery starts again. */
  async function recover() {
    try {
      const bookmark = await fetchForComparing()
      const { lost, contested } = findLostChanges(copy, compared, newId)
      const refused = await send(lost, bookmark)
      // The backup may lack an entry's call as well.
      const refusedAgain = await send(
        refused.flatMap(({ change }) => unlinked(change) ?? []),
        bookmark,
      )
      if (lost.length > 0) await fetchForComparing()
      const undecided = [
        ...refused.filter(({ change }) => !unlinked(change)),
        ...refusedAgain,
        ...contested.map((change) => toRefused(change, { message: CHANGED_ELSEWHERE }, copy)),
      ]
      for (const entry of undecided) await queue.add(entry)
      copy.replaceWith(compared.splice(0))
      await copy.save()
    } catch (error) {
      if (isRestore(error)) compared = []
      throw isRestore(error) ? unreachable() : error
    }
  }

  async function catchUp() {
    let page = await readAfter(copy.position())
    try {
      copy.add(page)
      while (page.hasMore) {
        onProgress()
        page = await readAfter(copy.position())
        copy.add(page)
      }
    } finally {
      await copy.save()
    }
  }

  async function fetchLeftOut(wanted: ReadonlySet<string>) {
    const ids = [...wanted].filter((id) => copy.leftOut.has(id)).slice(0, IDS_PER_REQUEST)
    if (ids.length === 0) return
    const page = await server().readNotebook({ ids: ids.join(), bookmark: copy.position().bookmark })
    copy.fill(page)
    if (page.items.length > 0) await fetchLeftOut(wanted)
  }

  /** A change leaves the queue last, so it is on the device throughout. */
  async function sendAndFetch(wanted: ReadonlySet<string>): Promise<boolean> {
    const waiting = (await queue.read()).filter(({ refusal }) => !refusal)
    const changes = firstBatch(waiting.map(({ change }) => change))
    const refused = await send(changes, copy.position().bookmark)
    const taken = []
    for (const queued of waiting.slice(0, changes.length)) {
      const refusal = refused.find(({ change }) => change.id === queued.change.id)
      if (!refusal) taken.push(queued)
      else if (await isStillWaiting(queued)) await queue.put({ ...queued, ...refusal })
    }
    await catchUp()
    for (const queued of taken) await queue.remove(queued)
    await fetchLeftOut(wanted)
    return waiting.length > changes.length
  }

  /** Another tab may have been refused first, and the learner may have answered there. */
  async function isStillWaiting(queued: QueuedChange) {
    const stored = await queue.reread(queued)
    return stored !== null && !stored.refusal
  }

  /** Sends the oldest changes, and fetches what is new and the `wanted` entries. Gives whether more changes wait. */
  return async function exchange(wanted: ReadonlySet<string>): Promise<boolean> {
    if (copy.lacksBookmark()) await recover()
    try {
      return await sendAndFetch(wanted)
    } catch (error) {
      if (!isRestore(error)) throw error
      await recover()
      return sendAndFetch(wanted)
    }
  }
}
