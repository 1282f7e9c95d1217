import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer, type SMTPServerOptions } from 'smtp-server'

const LONGEST_WAIT_MS = 20_000

export const smtpRefusal = (responseCode: number) => Object.assign(new Error('Refused'), { responseCode })

function toReceived(to: string, parsed: ParsedMail) {
  const { subject = '', text = '', messageId, headerLines } = parsed
  const header = (name: string) => headerLines.find(({ key }) => key === name)?.line.slice(name.length + 2)
  const unsubscribeUrl = header('list-unsubscribe')?.slice(1, -1)
  return {
    to,
    subject,
    text,
    html: String(parsed.html),
    messageId,
    header,
    unsubscribeUrl,
    /** The screens that it links to. */
    paths: (text.match(/^http\S+/gm) ?? [])
      .filter((url) => url !== unsubscribeUrl)
      .map((url) => url.replace(/^.*?\/\/[^/]+/, '')),
    /** In a mail with a code, that is the paragraph under the heading. */
    code: text.split('\n\n')[1],
  }
}
export type ReceivedMail = ReturnType<typeof toReceived>

/** A real SMTP server on loopback. Give its `settings` to the server under test. */
export async function startMailServer(options: SMTPServerOptions = {}) {
  const received: ReceivedMail[] = []
  const taken = new Set<ReceivedMail>()
  /** Each may wait, or throw an `smtpRefusal`. A mail is kept before `afterData` is asked. */
  const hooks: Partial<Record<'onRecipient' | 'afterData', (to: string) => unknown>> = {}
  let smtp: SMTPServer
  let port = 0

  async function start(): Promise<void> {
    smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) =>
        void (async () => hooks.onRecipient?.(address))().then(() => done(), done),
      onData(stream, { envelope }, done) {
        const to = envelope.rcptTo.map(({ address }) => address).join()
        simpleParser(stream)
          .then((parsed) => received.push(toReceived(to, parsed)))
          .then(() => hooks.afterData?.(to))
          .then(() => done(), done)
      },
      ...options,
    })
    // A client that is killed resets its connection.
    smtp.on('error', () => undefined)
    await once(smtp.listen(port, '127.0.0.1'), 'listening')
    port = (smtp.server.address() as AddressInfo).port
  }

  /** Waits for the first mail to this address that no earlier call has given. */
  async function next(email: string): Promise<ReceivedMail> {
    for (const startedAt = performance.now(); performance.now() - startedAt < LONGEST_WAIT_MS; await sleep(20)) {
      const mail = received.find((mail) => mail.to === email && !taken.has(mail))
      if (!mail) continue
      taken.add(mail)
      return mail
    }
    throw new Error(`No mail came for ${email}`)
  }

  await start()
  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Language Centre <tandem@uni.example>',
      PUBLIC_URL: 'https://tandem.uni.example',
      MAILS_PER_MINUTE: '60000',
    },
    port,
    hooks,
    received,
    next,
    subjectsTo: (email: string) => received.filter(({ to }) => to === email).map(({ subject }) => subject),
    /** After `stop`, listens on the same port again. */
    start,
    stop: () => new Promise<void>((closed) => smtp.close(closed)),
  }
}
