import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import { createApi } from '@tandem/client/api'
import { createConversations } from '@tandem/client/conversations/conversations'
import { hasOlder } from '@tandem/client/conversations/timeline'
import { connectRealtime } from '@tandem/client/realtime'
import { withCacheEviction, type DeviceStorage } from '@tandem/client/storage'
import type { Media, MediaKind } from '@tandem/domain/media/media'
import { expect, vi } from 'vitest'
import { openLink } from './link'

/** What a device has stored. Two tabs share one. */
export class Disk extends Map<string, string> {
  capacity = Infinity
  /** Unsent voice notes and photos, by id. */
  files = new Map<string, Uint8Array>()

  get used() {
    return [...this.values()].reduce((sum, value) => sum + value.length, 0)
  }
}

/** Each call takes a turn of the event loop, so that tabs interleave. A run that has ended changes nothing more. */
export function storageOn(disk: Disk, isRunning: () => boolean): DeviceStorage {
  const later = <Result>(task: () => Result) => setImmediate().then(task)
  return withCacheEviction({
    getItem: (key) => later(() => disk.get(key) ?? null),
    listKeys: (prefix) => later(() => [...disk.keys()].filter((key) => key.startsWith(prefix))),
    removeItem: (key) => later(() => void (isRunning() && disk.delete(key))),
    setItem: (key, value) =>
      later(() => {
        const growth = value.length - (disk.get(key)?.length ?? 0)
        if (disk.capacity < Infinity && disk.used + growth > disk.capacity) throw new Error('The disk is full.')
        if (isRunning()) disk.set(key, value)
      }),
  })
}

export const eventually = <Result>(check: () => Result, timeout = 30_000) =>
  vi.waitFor(check, { timeout, interval: 20 })

/** The app's conversation client without its screens, behind a link of its own. */
export async function openDevice(serverUrl: string, person, { disk = new Disk(), ackTimeoutMs = 10_000 } = {}) {
  const link = await openLink(serverUrl)

  function launch(token: string) {
    let isRunning = true
    const realtime = connectRealtime({ serverUrl: link.url, token, ackTimeoutMs, reconnectDelayMs: 20 })
    const api = createApi({ serverUrl: link.url, getToken: () => token })
    const storage = storageOn(disk, () => isRunning)
    const files = {
      read: async ({ id }) => disk.files.get(id),
      remove: async ({ id }) => void (isRunning && disk.files.delete(id)),
    }
    const client = createConversations({
      account: person,
      api,
      realtime,
      storage,
      files,
      newId: randomUUID,
      retryMs: 50,
    })
    const stop = client.start()
    function kill() {
      isRunning = false
      stop()
      realtime.close()
    }
    return { client, realtime, kill }
  }

  let run = launch(person.token)
  await run.client.ready
  const state = () => run.client.store.getState()

  return {
    link,
    disk,
    state,
    get client() {
      return run.client
    },
    bodies: ({ id }) => state().timelines[id]?.messages.map(({ body }) => body) ?? [],
    unread: ({ id }) => state().conversations[id]?.unread,
    online: () => eventually(() => expect(run.realtime.connected).toBe(true)),

    sendFile(to, kind: MediaKind, bytes: Uint8Array, body = '') {
      const media = { kind, id: randomUUID() } as Media
      disk.files.set(media.id, bytes)
      return run.client.send(to, { body, media })
    },

    async goOffline() {
      link.goDown()
      await eventually(() => expect(run.realtime.connected).toBe(false))
    },

    /** As when the app is killed: nothing gets the time to finish. */
    async restart(token = person.token) {
      run.kill()
      run = launch(token)
      await run.client.ready
    },

    async loadAll({ id }) {
      while (hasOlder(state().timelines[id])) await run.client.loadOlder(id)
    },

    close() {
      run.kill()
      link.close()
    },
  }
}
