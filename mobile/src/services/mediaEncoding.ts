import type { UploadOptions } from '@tandem/client/conversations/uploads'

/** A phone records the stored format itself. */
export const encodeForUpload: UploadOptions['encode'] = undefined
