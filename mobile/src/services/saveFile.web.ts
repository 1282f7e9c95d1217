import { MINUTE_MS } from '@tandem/domain/common/values'

export async function saveFile(name: string, { type, bytes }: { type: string; bytes: Uint8Array }): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  // Safari reads the file only after it has asked the user.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS)
}
