/** The database stores instants as milliseconds since 1970, which compare alike in every dialect. The API sends ISO text. */
export function toInstant(ms: number): string
export function toInstant(ms: number | null): string | null
export function toInstant(ms: number | null): string | null {
  return ms === null ? null : new Date(ms).toISOString()
}
