import { createHmac } from 'node:crypto'
import type { IceServer } from '@tandem/domain/calls/call'
import { HOUR_MS } from '@tandem/domain/common/values'
import { settings } from '../../lib/settings'

const CREDENTIAL_LASTS_MS = 12 * HOUR_MS

/** The installation's own servers. A TURN server gets a password that expires, in the form of coturn's `use-auth-secret`. */
export function iceServersFor(callId: string): IceServer[] {
  const username = `${Math.floor((Date.now() + CREDENTIAL_LASTS_MS) / 1000)}:${callId}`
  return settings.ICE_SERVERS.map((urls) =>
    urls.startsWith('turn')
      ? { urls, username, credential: createHmac('sha1', settings.TURN_SECRET!).update(username).digest('base64') }
      : { urls },
  )
}
