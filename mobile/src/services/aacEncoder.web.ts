import { registerAacEncoder } from '@mediabunny/aac-encoder'
import { VOICE_BITRATE, VOICE_LIMIT_MS, VOICE_SAMPLE_RATE } from '@tandem/domain/media/media'
import { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny'

registerAacEncoder()

/** Mixed to one channel, and cut at the limit: a tab in the background may have stopped recording late. */
async function decode(recording: Uint8Array): Promise<AudioBuffer> {
  const buffer = await new OfflineAudioContext(1, 1, VOICE_SAMPLE_RATE).decodeAudioData(recording.slice().buffer)
  const length = Math.min(buffer.length, (VOICE_LIMIT_MS / 1000) * VOICE_SAMPLE_RATE)
  const mixer = new OfflineAudioContext(1, length, VOICE_SAMPLE_RATE)
  const source = new AudioBufferSourceNode(mixer, { buffer })
  source.connect(mixer.destination)
  source.start()
  return mixer.startRendering()
}

/** Turns whatever this browser recorded into the stored format. */
export async function encodeAsM4a(recording: Uint8Array): Promise<Uint8Array> {
  const sound = await decode(recording)
  const source = new AudioBufferSource({ codec: 'aac', bitrate: VOICE_BITRATE })
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  output.addAudioTrack(source)
  await output.start()
  await source.add(sound)
  await output.finalize()
  return new Uint8Array(output.target.buffer!)
}
