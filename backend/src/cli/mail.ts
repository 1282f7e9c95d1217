import { randomUUID } from 'node:crypto'
import { Email } from '@tandem/domain/accounts/account'
import { parseOrRefuse, Refusal } from '@tandem/domain/common/refusal'
import type { Command } from 'commander'
import type { NodemailerError } from 'nodemailer'
import { isMailOn, openMailTransport } from '../lib/mail/transport'
import { settings } from '../lib/settings'

function causeOf({ code, command, responseCode, message }: NodemailerError, to: string): string {
  const { host, port, secure } = settings.SMTP_URL!
  const server = `${host}:${port}`
  if (/certificate/i.test(message))
    return `SMTP_URL: The certificate of ${server} is not trusted. For a campus authority, set NODE_EXTRA_CA_CERTS.`
  if (secure && /wrong version number|packet length/.test(message))
    return `SMTP_URL: ${server} does not begin with TLS. Try smtp:// in place of smtps://.`
  if (code === 'ETLS' || /required STARTTLS/.test(message))
    return `SMTP_URL: ${server} would not start TLS, and a password is never sent without it.`
  if (code === 'EAUTH') return `SMTP_URL: ${server} refused the user name or password.`
  if (responseCode === 530) return `SMTP_URL: ${server} wants a user name and password.`
  if (command === 'MAIL FROM') return `MAIL_FROM: ${server} refused this sender.`
  if (command === 'RCPT TO') return `${server} refused the address ${to}.`
  if (responseCode) return `${server} refused the mail.`
  if (code === 'ETIMEDOUT') return `SMTP_URL: ${server} did not answer in time. Check the port; 465 needs smtps://.`
  return `SMTP_URL: Cannot reach ${server}.`
}

async function sendTestMail(to: string): Promise<void> {
  if (!isMailOn()) throw Refusal.inWords('invalid', 'Mail is off. Set SMTP_URL, MAIL_FROM and PUBLIC_URL.')
  const transport = openMailTransport()
  const text = `Tandem can send mail. Its links will lead to ${settings.PUBLIC_URL}\n`
  await transport
    .send({ id: randomUUID(), to, subject: 'A test mail from Tandem', text })
    .catch((error: NodemailerError) => {
      throw Refusal.inWords('unavailable', `${causeOf(error, to)}\n${error.response ?? error.message}`)
    })
    .finally(transport.close)
  console.log(`The mail server took a test mail for ${to}. If it does not arrive, look in the spam folder.`)
}

export function registerMail(program: Command): void {
  program
    .command('mail')
    .description('check the mail settings')
    .command('test')
    .description('send one mail now, or say why that fails')
    .argument('<address>', 'where to send it', (typed) => parseOrRefuse(Email, typed))
    .action((address: string) => sendTestMail(address))
}
