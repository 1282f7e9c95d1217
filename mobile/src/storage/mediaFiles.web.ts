import { accountPrefix } from '@tandem/client/storage'
import { mediaFormats, type Media } from '@tandem/domain/media/media'
import { createStore, del, delMany, get, keys, set } from 'idb-keyval'
import type * as native from './mediaFiles'

const unsent = createStore('media', 'unsent')

/** Object URLs, the least recently used first. They last only as long as the page. */
const copies = new Map<string, string>()
const MOST_COPIES = 300

function dropCopy(key: string): void {
  const url = copies.get(key)
  if (url) URL.revokeObjectURL(url)
  copies.delete(key)
}

function touchCopy(key: string, url: string): string {
  copies.delete(key)
  copies.set(key, url)
  if (copies.size > MOST_COPIES) dropCopy(copies.keys().next().value!)
  return url
}

/** A recording that waits to be encoded is WebM, whose first byte is this. Safari goes by a blob's stated type. */
const WEBM_START = 0x1a
const typeOf = ({ kind }: Media, bytes: Uint8Array) =>
  bytes[0] === WEBM_START ? 'audio/webm' : mediaFormats[kind].type

export const openMediaFiles: typeof native.openMediaFiles = (accountId) => {
  const keyOf = ({ id }: Media) => accountPrefix(accountId) + id
  return {
    unsent: {
      save: (media, bytes) => set(keyOf(media), bytes, unsent),
      read: (media) => get(keyOf(media), unsent),
      remove: (media) => del(keyOf(media), unsent),
    },
    copies: {
      add(media, bytes) {
        const blob = new Blob([bytes as BlobPart], { type: typeOf(media, bytes) })
        return touchCopy(keyOf(media), copies.get(keyOf(media)) ?? URL.createObjectURL(blob))
      },
      find(media) {
        const url = copies.get(keyOf(media))
        return url && touchCopy(keyOf(media), url)
      },
      remove: (media) => dropCopy(keyOf(media)),
    },
  }
}

export async function deleteMediaFiles(accountId: string): Promise<void> {
  const isOwn = (key: string) => key.startsWith(accountPrefix(accountId))
  for (const key of copies.keys()) if (isOwn(key)) dropCopy(key)
  await delMany((await keys<string>(unsent)).filter(isOwn), unsent)
}
