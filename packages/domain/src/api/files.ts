import { z } from 'zod'
import { Refusal } from '../common/refusal'

// For routes that take or give a file in place of JSON.

export const UPLOAD_LIMIT_MB = 5

export const fileTooLarge = () =>
  new Refusal('too_large', { key: 'rules.device.fileTooLarge', facts: { megabytes: UPLOAD_LIMIT_MB } })

export const FileBytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array)

/** The output of a route with `givesFile`. `type` is its Content-Type. */
export const FileReply = z.object({ type: z.string(), bytes: FileBytes })
export type FileReply = z.infer<typeof FileReply>

/** For a file too large to hold. The handler gives a stream, and the client its bytes. */
export const StreamedFileReply = FileReply.extend({ bytes: z.custom<Uint8Array | AsyncIterable<Uint8Array>>() })
export type StreamedFileReply = z.infer<typeof StreamedFileReply>
