import { Refusal } from '@tandem/domain/common/refusal'

// A server that stops finishes what it has begun, and turns the rest away with a refusal that clients retry.
let stopping = new AbortController()
let underWay = 0
let onIdle: (() => void) | undefined

/** Aborted once the server begins to stop. Long work hands itself back then. */
export const stopSignal = () => stopping.signal

export const stoppingRefusal = () => new Refusal('unavailable', 'refusals.server.restarting')

/** Call this before a request or event is handled, and its result once the answer is written. */
export function beginWork(): () => void {
  underWay++
  return () => {
    if (--underWay === 0) onIdle?.()
  }
}

export function acceptWork(): void {
  stopping = new AbortController()
}

/** Resolves when all that was begun has been answered. */
export function drain(): Promise<void> {
  stopping.abort()
  return underWay === 0 ? Promise.resolve() : new Promise((idle) => (onIdle = idle))
}
