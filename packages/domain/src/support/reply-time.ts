/** The usual reply time is the median of the latest first replies, if there are enough recent ones. */
export const replySample = { fewest: 5, most: 50, days: 90 } as const

export function usualReplyMs(waits: readonly number[]): number | null {
  if (waits.length < replySample.fewest) return null
  const sorted = [...waits].sort((a, b) => a - b)
  const middle = (sorted.length - 1) / 2
  return Math.round((sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2)
}
