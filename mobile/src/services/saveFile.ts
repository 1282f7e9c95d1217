import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Hands a file to the user: on a phone through the share sheet, in a browser as a download. */
export async function saveFile(name: string, { type, bytes }: { type: string; bytes: Uint8Array }): Promise<void> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(bytes)
  await shareAsync(file.uri, { mimeType: type.split(';')[0] })
}
