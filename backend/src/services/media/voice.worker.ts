import { parentPort, workerData } from 'node:worker_threads'
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny'

export interface VoiceRequest {
  file: Uint8Array
  longestMs: number
}
export type VoiceReply = { bytes: Uint8Array; durationMs: number } | 'notVoice' | 'tooLong'

const AAC_LC = 'mp4a.40.2'
const SAMPLES_PER_PACKET = 1024

/** Copies the sound into a new container. Its length is counted from the packets, whatever the header claims. */
async function repack({ file, longestMs }: VoiceRequest): Promise<VoiceReply> {
  const [track, ...others] = await new Input({ source: new BufferSource(file), formats: [MP4] }).getTracks()
  const decoderConfig = track?.isAudioTrack() ? await track.getDecoderConfig() : null
  if (!track || others.length > 0 || decoderConfig?.codec !== AAC_LC) return 'notVoice'

  const source = new EncodedAudioPacketSource('aac')
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() })
  output.addAudioTrack(source)
  await output.start()

  const duration = SAMPLES_PER_PACKET / decoderConfig.sampleRate
  let count = 0
  for await (const packet of new EncodedPacketSink(track).packets()) {
    if (count * duration * 1000 > longestMs) return 'tooLong'
    await source.add(packet.clone({ timestamp: count++ * duration, duration }), { decoderConfig })
  }
  if (count === 0) return 'notVoice'
  await output.finalize()
  return { bytes: new Uint8Array(output.target.buffer!), durationMs: Math.round(count * duration * 1000) }
}

parentPort!.postMessage(await repack(workerData).catch((): VoiceReply => 'notVoice'))
