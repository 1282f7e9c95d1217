import type { mediaRoutes } from '@tandem/domain/media/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { getMedia } from '../../services/media/download'
import { uploadMedia } from '../../services/media/upload'

export const mediaHandlers: RouteHandlers<typeof mediaRoutes> = {
  uploadMedia: ({ actor, input }) => uploadMedia(actor, input),
  getMedia: ({ actor, input }) => getMedia(actor, input.mediaId),
}
