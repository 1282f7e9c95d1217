import { fileNameOf, type Media } from '@tandem/domain/media/media'
import { Directory, File, Paths } from 'expo-file-system'

// The system may purge the cache, so only copies go there. Paths are made anew each time: an update moves both folders.
const unsentFolder = (accountId: string) => new Directory(Paths.document, 'media', accountId)
export const copiesFolder = (accountId: string) => new Directory(Paths.cache, 'media', accountId)

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

/** Renamed once it is whole, so that a kill leaves no half of a file. */
function write(folder: Directory, media: Media, bytes: Uint8Array): string {
  folder.create({ intermediates: true, idempotent: true })
  const [partial, whole] = [new File(folder, 'partial'), new File(folder, fileNameOf(media))]
  partial.create({ overwrite: true })
  partial.write(bytes)
  partial.moveSync(whole, { overwrite: true })
  return whole.uri
}

function find(folder: Directory, media: Media): File | undefined {
  const file = new File(folder, fileNameOf(media))
  return file.exists ? file : undefined
}

/** An account's voice notes and photos on this device. `copies` are for showing and playing, and are given as URIs. */
export const openMediaFiles = (accountId: string) => ({
  unsent: {
    save: async (media: Media, bytes: Uint8Array): Promise<void> => void write(unsentFolder(accountId), media, bytes),
    read: async (media: Media): Promise<Uint8Array | undefined> => find(unsentFolder(accountId), media)?.bytes(),
    remove: async (media: Media) => find(unsentFolder(accountId), media)?.delete(),
  },
  copies: {
    add: (media: Media, bytes: Uint8Array) => write(copiesFolder(accountId), media, bytes),
    find: (media: Media) => find(copiesFolder(accountId), media)?.uri,
    remove: (media: Media) => find(copiesFolder(accountId), media)?.delete(),
  },
})

export async function deleteMediaFiles(accountId: string): Promise<void> {
  deleteIfThere(unsentFolder(accountId))
  deleteIfThere(copiesFolder(accountId))
}

/** Reads and deletes what a recorder or picker has left in the cache, where it would outlive a sign-out. */
export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri)
  return file.bytes().finally(() => deleteIfThere(file))
}
