import { Refusal } from '@tandem/domain/common/refusal'
import { HOUR_MS, MINUTE_MS } from '@tandem/domain/common/values'
import type { PhraseKey } from '@tandem/i18n/phrase'
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible'
import { redis, redisKey } from './cluster/redis'
import { digest } from './secrets'
import { settings } from './settings'

export interface RateLimit {
  /** Counts one use, or refuses and says how long to wait. */
  spend(key: string): Promise<void>
  reset(key: string): Promise<void>
}

interface Allowance {
  name: string
  uses: number
  seconds: number
}

interface Counter {
  consume(key: string): Promise<unknown>
  delete(key: string): Promise<unknown>
}

/** Counts in Redis for all servers, and in this process when there is none or it is away. */
function createCounter({ name, uses, seconds }: Allowance): Counter {
  const limit = { points: uses * settings.RATE_LIMIT_SCALE, duration: seconds }
  const local = new RateLimiterMemory({ ...limit, keyPrefix: name })
  if (!redis) return local
  const keyPrefix = redisKey(`limits:${name}`)
  const shared = new RateLimiterRedis({ ...limit, keyPrefix, storeClient: redis, insuranceLimiter: local })
  // A key may be an e-mail or IP address, which Redis need not hold in the clear.
  return { consume: (key) => shared.consume(digest(key)), delete: (key) => shared.delete(digest(key)) }
}

export function rateLimit(options: Allowance & { message: PhraseKey<'refusals.tooOften.'> }): RateLimit {
  let counter: Counter | undefined
  // Made on first use, when the settings have been read.
  const counts = () => (counter ??= createCounter(options))

  function refuse(rejection: unknown): never {
    if (!(rejection instanceof RateLimiterRes)) throw rejection
    // A count is dropped by a timer, but its time left is read from the clock, which may have stepped back.
    const retryAfterMs = Math.min(rejection.msBeforeNext, options.seconds * 1000)
    const unit = [HOUR_MS, MINUTE_MS].find((each) => retryAfterMs >= each) ?? 1000
    const wait = Math.ceil(retryAfterMs / unit) * unit
    throw new Refusal('rate_limited', { key: options.message, facts: { wait } }, { retryAfterMs })
  }

  return {
    spend: (key) =>
      counts()
        .consume(key)
        .then(() => undefined, refuse),
    reset: async (key) => void (await counts().delete(key)),
  }
}
