import { createTransport, type NodemailerError } from 'nodemailer'
import { encodeWord } from 'nodemailer/lib/mime-funcs'
import { settings } from '../settings'

export interface OutgoingMail {
  /** The same on every try, so that a mailbox can drop a second copy. */
  id: string
  to: string
  subject: string
  text: string
  html?: string
  unsubscribeUrl?: string
}

export interface MailTransport {
  send(mail: OutgoingMail, signal?: AbortSignal): Promise<unknown>
  close(): void
}

/** Many campus servers allow an account no more. */
export const MOST_CONNECTIONS = 3
const CONNECTING_MS = 15_000
/** A server that scans a mail before it answers may have kept it, so giving up early would send it twice. */
const SILENCE_MS = 120_000

let diverted: MailTransport | undefined

/** Switches mail on, and hands every mail to `keep` in place of a mail server. */
export function divertMail(keep: (mail: OutgoingMail) => void): void {
  diverted = { send: async (mail) => keep(mail), close() {} }
}

export const isMailOn = () => diverted !== undefined || settings.SMTP_URL !== undefined

/** Connects on first use, and keeps its connections until it is closed. */
export function openMailTransport(): MailTransport {
  if (diverted) return diverted
  const server = settings.SMTP_URL!
  const from = settings.MAIL_FROM!
  const pool = createTransport({
    ...server,
    requireTLS: server.auth !== undefined,
    // Where plain text is accepted, TLS with a relay's self-signed certificate is no worse.
    tls: { rejectUnauthorized: server.secure || server.auth !== undefined },
    pool: true,
    maxConnections: MOST_CONNECTIONS,
    maxRequeues: 0,
    dnsTimeout: CONNECTING_MS,
    connectionTimeout: CONNECTING_MS,
    greetingTimeout: 2 * CONNECTING_MS,
    socketTimeout: SILENCE_MS,
  })
  return {
    send: ({ id, to, subject, unsubscribeUrl, ...content }, signal) =>
      pool.sendMail({
        ...content,
        from,
        // A name that looks like an encoded word would otherwise be decoded by the reader's program.
        subject: subject.includes('=?') ? encodeWord(subject, 'B', 52) : subject,
        to: { name: '', address: to },
        messageId: `<${id}@${from.address.split('@')[1]}>`,
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(unsubscribeUrl && {
            // Kept on one line, since some mailboxes miss a folded URL.
            'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }),
        },
        // A bounce must not bring a code to whoever reads the sender's mailbox.
        dsn: { ret: 'HDRS' },
        signal,
      }),
    close: () => pool.close(),
  }
}

/**
 * `refused` and `deferred` are about one mail, for good or for now. `unavailable` would befall any other as well: the
 * server is away, or does not accept our password or sender.
 */
export function kindOfFailure({ command, responseCode }: NodemailerError): 'refused' | 'deferred' | 'unavailable' {
  const isAboutMail = command === 'RCPT TO' || command === 'DATA'
  // 421 closes the service, and 530 asks for a password or TLS.
  if (!isAboutMail || !responseCode || responseCode === 421 || responseCode === 530) return 'unavailable'
  return responseCode >= 500 ? 'refused' : 'deferred'
}
