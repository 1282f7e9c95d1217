import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { copiesFolder } from '@/storage/mediaFiles'
import { useSessionStore } from '@/stores/session'

/** The app that a file is shared with may read it later, so it stays among the account's copies until sign-out. */
function fileToShare(name: string): File {
  const folder = copiesFolder(useSessionStore.getState().session!.account.id)
  folder.create({ intermediates: true, idempotent: true })
  return new File(folder, name)
}

/** Hands a file to the user: on a phone through the share sheet, in a browser as a download. */
export async function saveFile(name: string, { type, bytes }: { type: string; bytes: Uint8Array }): Promise<void> {
  const file = fileToShare(name)
  file.create({ overwrite: true })
  file.write(bytes)
  await shareAsync(file.uri, { mimeType: type.split(';')[0] })
}

export interface Download {
  url: string
  headers: Record<string, string>
  type: string
}

/** Like `saveFile`, for a file that may not fit in memory. */
export async function saveDownload(name: string, { url, headers, type }: Download): Promise<void> {
  const file = await File.downloadFileAsync(url, fileToShare(name), { headers, idempotent: true })
  await shareAsync(file.uri, { mimeType: type })
}
