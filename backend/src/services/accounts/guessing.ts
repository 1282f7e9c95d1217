import { rateLimit } from '../../lib/rate-limit'

// A whole campus may share one address, so the tight limits count an account and the address has a loose one.
const message = 'Too many attempts.'
const attemptsFromAddress = rateLimit({ name: 'attempts', uses: 3000, seconds: 600, message })
const guessesFromAddress = rateLimit({ name: 'guesses', uses: 10, seconds: 60, message })
const guessesAtAccount = rateLimit({ name: 'account-guesses', uses: 100, seconds: 3600, message })

export const limitAttemptsFrom = (address: string) => attemptsFromAddress.spend(address)

/** Runs a check of someone's secret within the limits. Only wrong guesses add up. */
export async function limitGuesses(
  secretOf: string,
  address: string,
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  const key = `${secretOf} ${address}`
  await guessesFromAddress.spend(key)
  await guessesAtAccount.spend(secretOf)
  await limitAttemptsFrom(address)
  if (!(await isRight())) return false
  await Promise.all([guessesFromAddress.forget(key), guessesAtAccount.forget(secretOf)])
  return true
}
