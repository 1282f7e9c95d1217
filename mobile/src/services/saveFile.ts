import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { useSessionStore } from '@/stores/session'

/** Hands a file to the user: on a phone through the share sheet, in a browser as a download. */
export async function saveFile(name: string, { type, bytes }: { type: string; bytes: Uint8Array }): Promise<void> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(bytes)
  await shareAsync(file.uri, { mimeType: type.split(';')[0] })
}

export interface Download {
  url: string
  headers: Record<string, string>
  type: string
}

const downloads = () => new Directory(Paths.cache, 'downloads')

// The app that a file was shared with may read it later, so it stays until its user signs out.
useSessionStore.subscribe(({ session }) => {
  if (!session && downloads().exists) downloads().delete()
})

/** Like `saveFile`, for a file that may not fit in memory. */
export async function saveDownload(name: string, { url, headers, type }: Download): Promise<void> {
  downloads().create({ idempotent: true })
  const file = await File.downloadFileAsync(url, new File(downloads(), name), { headers, idempotent: true })
  await shareAsync(file.uri, { mimeType: type })
}
