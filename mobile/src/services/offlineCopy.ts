/** A phone has the whole app on it already. */
export async function cacheAppForOffline(): Promise<void> {}
