import { randomUUID } from 'node:crypto'
import { registerAacEncoder } from '@mediabunny/aac-encoder'
import type { Api } from '@tandem/client/api'
import type { Realtime } from '@tandem/client/realtime'
import type { MediaKind } from '@tandem/domain/media/media'
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny'
import sharp from 'sharp'

registerAacEncoder()

/** Both helpers write this into the file's metadata. */
export const PLACE = '12 rue du Secret'

/** An M4A file of a steady tone. */
export async function makeVoice({ seconds = 1, sampleRate = 16_000, bitrate = 24_000 } = {}): Promise<Uint8Array> {
  const source = new AudioSampleSource({ codec: 'aac', bitrate })
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  output.addAudioTrack(source)
  output.setMetadataTags({ comment: PLACE })
  await output.start()
  const data = new Float32Array(seconds * sampleRate).map(
    (_, at) => Math.sin((2 * Math.PI * 440 * at) / sampleRate) / 2,
  )
  const sample = new AudioSample({ data, format: 'f32', numberOfChannels: 1, sampleRate, timestamp: 0 })
  await source.add(sample)
  sample.close()
  await output.finalize()
  return new Uint8Array(output.target.buffer!)
}

/** A JPEG as from a phone held upright: stored on its side, with a place. Shown upright, its top is red and the rest blue. */
export function makePhoto({ width = 40, height = 30 } = {}): Promise<Buffer> {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } })
    .extend({ right: width / 2, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { ImageDescription: PLACE }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
    .jpeg()
    .toBuffer()
}

interface Sender {
  api: Api
  connect(): Promise<Realtime>
}

export async function upload(person: Sender, tandem: { id: string }, kind: MediaKind, file?: Uint8Array) {
  file ??= await (kind === 'photo' ? makePhoto() : makeVoice())
  return person.api.uploadMedia({ mediaId: randomUUID(), tandemId: tandem.id, kind, file })
}

/** Gives the stored message. */
export async function sendMedia(person: Sender, tandem: { id: string }, kind: MediaKind, body = '') {
  const { id } = await upload(person, tandem, kind)
  const socket = await person.connect()
  return socket.send('message:send', { tandemId: tandem.id, clientId: randomUUID(), body, mediaId: id })
}
