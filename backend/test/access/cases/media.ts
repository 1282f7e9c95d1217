import { randomUUID } from 'node:crypto'
import { makePhoto, sendMedia } from '../../helpers/media'

export default {
  uploadMedia: {
    owner: 'ana',
    input: async ({ tandem }) => ({
      mediaId: randomUUID(),
      tandemId: tandem.id,
      kind: 'photo',
      file: await makePhoto(),
    }),
  },
  getMedia: {
    owner: 'ana',
    input: async ({ ben, tandem }) => ({ mediaId: (await sendMedia(ben, tandem, 'photo')).media.id }),
  },
}
