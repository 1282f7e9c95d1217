import { z } from 'zod'
import { route } from '../api/declare'
import { FileBytes, FileReply } from '../api/files'
import { Id } from '../common/values'
import { Media, mediaFormats, MediaKind } from './media'

export const mediaRoutes = {
  uploadMedia: route({
    summary: 'Store a voice note or photo under a new random id, for message:send. A repeated id gets the stored one.',
    method: 'put',
    path: '/media/:mediaId',
    access: 'activeLearner',
    topics: [],
    receipt: 'none',
    takesFile: true,
    input: z.object({ mediaId: Id, tandemId: Id, kind: MediaKind, file: FileBytes }),
    output: Media,
  }),
  getMedia: route({
    summary: 'The file of a voice note or photo, for the two partners and the coordinators of a report that holds it',
    method: 'get',
    path: '/media/:mediaId',
    access: 'activeLearnerOrCoordinator',
    topics: [],
    givesFile: [mediaFormats.voice.type, mediaFormats.photo.type],
    input: z.object({ mediaId: Id }),
    output: FileReply,
  }),
}
