import { Refusal } from '@tandem/domain/common/refusal'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible'
import { settings } from './settings'

export interface RateLimit {
  /** Counts one use, or refuses and says how long to wait. */
  spend(key: string): Promise<void>
  forget(key: string): Promise<void>
}

export function rateLimit(options: { name: string; uses: number; seconds: number; message: string }): RateLimit {
  let counter: RateLimiterMemory | undefined
  // Made on first use, when the settings have been read.
  const counts = () =>
    (counter ??= new RateLimiterMemory({
      keyPrefix: options.name,
      points: options.uses * settings.RATE_LIMIT_SCALE,
      duration: options.seconds,
    }))

  function refuse(rejection: unknown): never {
    if (!(rejection instanceof RateLimiterRes)) throw rejection
    const wait = formatDistanceStrict(0, rejection.msBeforeNext, { roundingMethod: 'ceil' })
    throw new Refusal('rate_limited', `${options.message} Try again in ${wait}.`, {
      retryAfterMs: rejection.msBeforeNext,
    })
  }

  return {
    spend: (key) =>
      counts()
        .consume(key)
        .then(() => undefined, refuse),
    forget: async (key) => void (await counts().delete(key)),
  }
}
