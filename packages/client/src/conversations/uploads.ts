import { Refusal } from '@tandem/domain/common/refusal'
import type { Media } from '@tandem/domain/media/media'
import { unreachable, type Api } from '../api'
import { ignore } from '../serial-queue'
import { without, type ConversationsStore } from './state'

/** Where the device keeps the files of voice notes and photos until they are sent. */
export interface UnsentFiles {
  read(media: Media): Promise<Uint8Array | undefined>
  remove(media: Media): Promise<void>
}

export interface UploadOptions {
  api: Api
  files: UnsentFiles
  /** Turns a file into what the server takes. It runs only with a connection, so it may load an encoder. */
  encode?: (media: Media, bytes: Uint8Array) => Promise<Uint8Array>
}

/** A file that cannot be read or encoded fails after so many tries, so that it holds up no other message. */
const PREPARING_TRIES = 3

export type Uploads = ReturnType<typeof createUploads>

/** Sends the file of a queued message ahead of it, and lets the file go when the message leaves the outbox. */
export function createUploads(store: ConversationsStore, { api, files, encode }: UploadOptions) {
  const running = new Map<string, AbortController>()
  const failedTries = new Map<string, number>()
  const showProgress = (id: string, fraction: number) =>
    store.setState(({ uploads }) => ({ uploads: { ...uploads, [id]: fraction } }))

  store.subscribe(({ outbox }, before) => {
    if (outbox === before.outbox) return
    for (const { media } of before.outbox) {
      if (!media || outbox.some((entry) => entry.media?.id === media.id)) continue
      running.get(media.id)?.abort()
      files.remove(media).catch(ignore)
    }
  })

  async function prepare(media: Media): Promise<Uint8Array | undefined> {
    try {
      const bytes = await files.read(media)
      return bytes && encode ? await encode(media, bytes) : bytes
    } catch (error) {
      const tries = (failedTries.get(media.id) ?? 0) + 1
      failedTries.set(media.id, tries)
      throw tries < PREPARING_TRIES ? error : new Refusal('invalid', 'rules.device.fileUnreadable')
    }
  }

  return {
    /** Rejects if the message is discarded meanwhile. */
    async upload(tandemId: string, media: Media): Promise<void> {
      const { id, kind } = media
      const controller = new AbortController()
      const { signal } = controller
      running.set(id, controller)
      showProgress(id, 0)
      try {
        const file = await prepare(media)
        const onProgress = (fraction: number) => running.has(id) && showProgress(id, fraction)
        // With no file, another tab has sent it or the device has lost it. The server knows which.
        if (file) await api.uploadMedia({ mediaId: id, tandemId, kind, file }, { signal, onProgress })
        if (signal.aborted) throw unreachable()
      } finally {
        running.delete(id)
        store.setState(({ uploads }) => ({ uploads: without(uploads, id) }))
      }
    },

    /** An upload on a connection that has died would wait minutes for its timeout. */
    stop: () => running.forEach((controller) => controller.abort()),
  }
}
