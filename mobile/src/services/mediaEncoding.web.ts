import type { UploadOptions } from '@tandem/client/conversations/uploads'

/** Browsers record in formats that an iPhone may not play. The encoder is large, so the first voice note loads it. */
export const encodeForUpload: UploadOptions['encode'] = async ({ kind }, bytes) =>
  kind === 'voice' ? (await import('./aacEncoder.web')).encodeAsM4a(bytes) : bytes
