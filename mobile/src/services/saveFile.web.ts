import { MINUTE_MS } from '@tandem/domain/common/values'
import type { Download } from './saveFile'

function saveBlob(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob)
  Object.assign(document.createElement('a'), { href, download: name }).click()
  // Safari reads the file only after it has asked the user.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS)
}

export async function saveFile(name: string, { type, bytes }: { type: string; bytes: Uint8Array }): Promise<void> {
  saveBlob(name, new Blob([bytes as Uint8Array<ArrayBuffer>], { type }))
}

/** A link cannot carry the token's header, so the file comes as a blob, which the browser may keep on disk. */
export async function saveDownload(name: string, { url, headers, type }: Download): Promise<void> {
  const blob = await (await fetch(url, { headers })).blob()
  if (blob.type !== type) throw new Error('The server did not send the file.')
  saveBlob(name, blob)
}
