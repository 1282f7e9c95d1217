import { randomUUID } from 'node:crypto'
import { createApi } from '@tandem/client/api'
import { createNotebook } from '@tandem/client/notebook/notebook'
import { connectRealtime } from '@tandem/client/realtime'
import { expect, onTestFinished } from 'vitest'
import { Disk, eventually, storageOn } from '../helpers/device'
import { openLink } from '../helpers/link'

/** The app's notebook without its screens, behind a link of its own. It closes with its test. */
export async function openNotebook(serverUrl: string, { token }, disk = new Disk()) {
  const link = await openLink(serverUrl)
  let losesNextReply = false
  /** The size of each page that was read. */
  const pageBytes: number[] = []

  function launch() {
    let isRunning = true
    const realtime = connectRealtime({ serverUrl: link.url, token, reconnectDelayMs: 10 })
    const api = createApi({ serverUrl: link.url, getToken: () => token })
    async function changeNotebook(input) {
      const reply = await api.changeNotebook(input)
      if (!losesNextReply) return reply
      losesNextReply = false
      link.goDown()
      throw new Error('The reply was lost.')
    }
    async function readNotebook(input) {
      const page = await api.readNotebook(input)
      pageBytes.push(Buffer.byteLength(JSON.stringify(page)))
      return page
    }
    const storage = storageOn(disk, () => isRunning)
    const client = createNotebook({
      api: { ...api, changeNotebook, readNotebook },
      realtime,
      storage,
      newId: randomUUID,
      retryMs: 20,
    })
    const stop = client.start()
    function kill() {
      isRunning = false
      stop()
      realtime.close()
    }
    return { client, kill }
  }

  let run = launch()
  await run.client.ready
  const state = () => run.client.store.getState()
  function close() {
    run.kill()
    link.close()
  }
  onTestFinished(close)

  return {
    link,
    disk,
    pageBytes,
    state,
    close,
    get client() {
      return run.client
    },
    items: () => [...state().lists, ...state().words, ...state().journal],

    /** The next changes reach the server, and the link goes down before it answers. */
    loseNextReply: () => void (losesNextReply = true),

    /** Brings the link up, and resolves once nothing is left to send. */
    settle: () =>
      eventually(() => {
        link.comeUp()
        run.client.sync()
        expect(state()).toMatchObject({ isKnown: true, error: null })
        expect(state().unsynced.size).toBe(0)
      }),

    async restart() {
      run.kill()
      run = launch()
      await run.client.ready
    },
  }
}
