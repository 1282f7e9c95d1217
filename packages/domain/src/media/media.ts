import { z } from 'zod'
import { Id, MINUTE_MS } from '../common/values'

export const VOICE_LIMIT_MS = 3 * MINUTE_MS
export const VOICE_SAMPLE_RATE = 44_100
export const VOICE_BITRATE = 48_000
/** The longer side of a stored photo, in pixels. */
export const PHOTO_SIDE = 1600

export const MediaKind = z.enum(['voice', 'photo'])
export type MediaKind = z.infer<typeof MediaKind>

/** Each kind has one stored format, which phones and browsers all open. */
export const mediaFormats = {
  voice: { type: 'audio/mp4', extension: 'm4a' },
  photo: { type: 'image/jpeg', extension: 'jpg' },
} as const

export const VoiceNote = z.object({ kind: z.literal('voice'), id: Id, durationMs: z.number() })
export type VoiceNote = z.infer<typeof VoiceNote>

export const Photo = z.object({ kind: z.literal('photo'), id: Id, width: z.number(), height: z.number() })
export type Photo = z.infer<typeof Photo>

export const Media = z.discriminatedUnion('kind', [VoiceNote, Photo])
export type Media = z.infer<typeof Media>

export const fileNameOf = ({ id, kind }: Pick<Media, 'id' | 'kind'>) => `${id}.${mediaFormats[kind].extension}`

type Size = Pick<Photo, 'width' | 'height'>

/** Scales down, never up, until the picture fits the box. */
export function fitInside({ width, height }: Size, box: Size = { width: PHOTO_SIDE, height: PHOTO_SIDE }): Size {
  const scale = Math.min(1, box.width / width, box.height / height)
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}
