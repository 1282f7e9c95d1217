/**
 * Runs at most one refresh a key. Asking during a run brings one more run, as the reply under way may be older than
 * the cause. A run that returns false is tried again later.
 */
export function createRefresher(refresh: (key: string) => Promise<boolean>, retryMs: number) {
  const running = new Set<string>()
  const askedAgain = new Set<string>()
  const retries = new Map<string, ReturnType<typeof setTimeout>>()
  let stopped = false

  async function run(key: string) {
    running.add(key)
    clearTimeout(retries.get(key))
    retries.delete(key)
    const done = await refresh(key).finally(() => running.delete(key))
    if (askedAgain.delete(key)) request(key)
    else if (!done && !stopped)
      retries.set(
        key,
        setTimeout(() => request(key), retryMs),
      )
  }

  function request(key = '') {
    if (stopped) return
    if (running.has(key)) askedAgain.add(key)
    else void run(key)
  }

  return {
    request,
    stop() {
      stopped = true
      retries.forEach((timer) => clearTimeout(timer))
    },
  }
}
