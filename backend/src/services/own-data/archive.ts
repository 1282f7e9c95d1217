import { makeZip } from 'client-zip'
import { rateLimit } from '../../lib/rate-limit'
import { getAccount } from '../accounts/sessions'
import { mutedCategoriesOf } from '../mail/choices'
import { ownMediaFiles } from '../media/download'
import { getNotificationChoices } from '../notifications/choices'
import { parts } from './parts'

const downloads = rateLimit({ name: 'downloads', uses: 10, seconds: 3600, message: 'refusals.tooOften.requests' })

const asJson = (value: unknown) => JSON.stringify(value, null, 2)

async function* asJsonList(items: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = ''
  yield '['
  for await (const item of items) {
    yield `${separator}\n${asJson(item)}`
    separator = ','
  }
  yield '\n]\n'
}

async function* filesOf(learnerId: string) {
  const account = {
    ...(await getAccount(learnerId)),
    mutedNotifications: (await getNotificationChoices(learnerId)).muted,
    mutedMail: [...(await mutedCategoriesOf(learnerId))],
  }
  yield { name: 'account.json', input: asJson(account) }
  for (const [name, read] of Object.entries(parts)) yield { name: `${name}.json`, input: asJsonList(read(learnerId)) }
  for await (const { name, bytes } of ownMediaFiles(learnerId)) yield { name: `media/${name}`, input: bytes }
}

/** A ZIP file of all that a learner has stored. The database is read only as fast as the file is. */
export async function archiveOwnData(learnerId: string) {
  await downloads.spend(learnerId)
  // When its stream is cancelled, client-zip leaves a rejection unhandled, which would stop the server.
  return { type: 'application/zip', bytes: makeZip(filesOf(learnerId)).values({ preventCancel: true }) }
}
