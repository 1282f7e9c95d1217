import { z } from 'zod'

const SMTP_HINT = 'Write it as smtp://host:587 or smtps://user:password@host:465, with the password percent-encoded.'
const FROM_HINT = 'Write it as tandem@uni.example or Language Centre <tandem@uni.example>.'
const PUBLIC_HINT = 'Write it as https://tandem.uni.example, with no path.'

const endsAtPort = ({ pathname, search, hash }: URL) => pathname.length <= 1 && !search && !hash

/** Read here and not by nodemailer, whose URLs take options that could send the password in the clear. */
const SmtpUrl = z.url({ protocol: /^smtps?$/, error: SMTP_HINT }).transform((text, context) => {
  const url = new URL(text)
  const secure = url.protocol === 'smtps:'
  try {
    const auth = url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined
    const host = url.hostname.replace(/^\[|\]$/g, '')
    if (host && endsAtPort(url) && !url.username === !url.password)
      return { host, port: Number(url.port) || (secure ? 465 : 587), secure, auth }
  } catch {
    // A bare % sign, which gets the same hint.
  }
  context.addIssue(SMTP_HINT)
  return z.NEVER
})

const MailFrom = z
  .string()
  .transform((text) => {
    const [, name = '', address = text] = text.match(/^"?(.*?)"?\s*<(.*)>$/) ?? []
    return { name, address }
  })
  .refine(({ address }) => z.regexes.html5Email.test(address), FROM_HINT)

const PublicUrl = z
  .url({ protocol: /^https?$/, error: PUBLIC_HINT, abort: true })
  .refine((text) => endsAtPort(new URL(text)), PUBLIC_HINT)
  .transform((text) => new URL(text).origin)

export const mailSettings = {
  SMTP_URL: SmtpUrl.optional(),
  MAIL_FROM: MailFrom.optional(),
  PUBLIC_URL: PublicUrl.optional(),
  MAILS_PER_MINUTE: z.coerce.number().int().positive().default(120),
}

const NEEDED_TOGETHER = ['SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL'] as const

export function refusePartialMailSettings(given: Record<string, unknown>, context: z.RefinementCtx): void {
  const missing = NEEDED_TOGETHER.filter((name) => !given[name])
  if (missing.length === NEEDED_TOGETHER.length) return
  for (const name of missing)
    context.addIssue({
      code: 'custom',
      path: [name],
      message: 'Mail needs this too. Set it, or unset the other mail settings.',
    })
}
