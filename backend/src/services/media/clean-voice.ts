import { once } from 'node:events'
import { Refusal } from '@tandem/domain/common/refusal'
import { VOICE_LIMIT_MS } from '@tandem/domain/media/media'
import { startWorker } from '../../lib/workers'
import type { VoiceReply, VoiceRequest } from './voice.worker'

/** A recorder stops a moment after it is told to. */
const OVERRUN_MS = 5000
const LONGEST_CHECK_MS = 30_000

/** Checks a voice note and drops its metadata. A thread does it, so that no file can stall the server. */
export async function cleanVoice(file: Uint8Array) {
  const worker = startWorker('voice', { file, longestMs: VOICE_LIMIT_MS + OVERRUN_MS } satisfies VoiceRequest)
  const signal = AbortSignal.timeout(LONGEST_CHECK_MS)
  const [reply] = (await once(worker, 'message', { signal })
    .catch((error) => Promise.reject(signal.aborted ? new Refusal('unavailable', 'refusals.server.busy') : error))
    .finally(() => void worker.terminate())) as [VoiceReply]

  if (reply === 'notVoice') throw new Refusal('invalid', 'refusals.media.notVoice')
  if (reply === 'tooLong')
    throw new Refusal('too_large', { key: 'refusals.media.tooLong', facts: { longest: VOICE_LIMIT_MS } })
  return { ...reply, kind: 'voice' as const }
}
