import { rateLimit, type RateLimit } from '../../lib/rate-limit'
import { digest, isRightPassword } from '../../lib/secrets'

// A whole campus may share one IP address, so the tight limits are per account, and the limit per IP is loose.
const message = 'refusals.tooOften.attempts'
const attemptsFromIp = rateLimit({ name: 'attempts', uses: 3000, seconds: 600, message })
const guessesInAMinute = rateLimit({ name: 'guesses', uses: 10, seconds: 60, message })
const guessesInAnHour = rateLimit({ name: 'account-guesses', uses: 100, seconds: 3600, message })

export const limitAttemptsFrom = (ip: string) => attemptsFromIp.spend(ip)

export interface AttemptSource {
  ip: string
  /** Names a device that has signed in to the account. It is counted apart, so that strangers cannot lock it out. */
  knownDevice?: string
}

interface Secret {
  kind: 'password' | 'code'
  email: string
  hash: string | null | undefined
}

/** Checks a password or a code within the limits. Only wrong guesses add up. */
export async function verifySecret(
  typed: string,
  secret: Secret,
  { ip, knownDevice }: AttemptSource,
): Promise<boolean> {
  // With the hash in the key, a new password starts a new count, even one that the command line has set. A new code
  // must not: anyone can ask for one, and would learn from the count whether the address has an account.
  const target = `${secret.email} ${secret.kind === 'password' ? digest(secret.hash ?? '') : 'code'}`
  const counts: [RateLimit, string][] = [[guessesInAMinute, `${target} ${knownDevice ?? ip}`]]
  // A code is too long to guess from any number of IPs, and is the way back in for an owner who is locked out.
  if (secret.kind === 'password') counts.push([guessesInAnHour, `${target} ${knownDevice ?? 'strangers'}`])

  for (const [limit, key] of counts) await limit.spend(key)
  if (!knownDevice) await limitAttemptsFrom(ip)
  if (!(await isRightPassword(typed, secret.hash))) return false
  await Promise.all(counts.map(([limit, key]) => limit.reset(key)))
  return true
}
